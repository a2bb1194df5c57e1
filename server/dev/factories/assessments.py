from collections.abc import Collection, Mapping
from functools import cache

from sqlalchemy import select

from bandstep.assessments.group_runs import finish_group, save_answer
from bandstep.assessments.measuring import list_responses
from bandstep.assessments.models import Assessment
from bandstep.assessments.service import open_assessment
from bandstep.assessments.submission import submit_assessment
from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.marking import mark_items
from bandstep.attempts.models import Attempt
from bandstep.content.format.groups import FormSection, ItemGroup
from bandstep.content.format.items import KeyedItem
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.bands import FIRST_PRIOR, estimate_band
from bandstep.scoring.criteria import Skill
from dev.factories.answers import SAMPLE_ESSAY, build_item_answers, create_recording

DEFAULT_ABILITY = 5.5

# The student's true band in every skill, or by skill. A remeasure moves only part of the way to it.
Abilities = float | Mapping[Skill, float]


def answer_assessment(
    student: User,
    abilities: Abilities = DEFAULT_ABILITY,
    skills: Collection[Skill] = tuple(Skill),
    has_productive_answers: bool = True,
) -> Assessment:
    """Open student's next assessment and finish the sections of skills, without submitting."""
    assessment = open_assessment(student)
    for section in assessment.sections:
        if section.skill in skills:
            _answer_section(assessment, section, abilities, has_productive_answers)
    db.session.commit()
    return assessment


def complete_assessment(
    student: User,
    abilities: Abilities = DEFAULT_ABILITY,
    has_productive_answers: bool = True,
    has_ai_consent: bool = False,
) -> Assessment:
    """Answer and submit student's diagnostic or open remeasure."""
    assessment = answer_assessment(
        student, abilities, has_productive_answers=has_productive_answers
    )
    submit_assessment(student, assessment.id, list(Skill) if has_ai_consent else [])
    db.session.commit()
    return assessment


def get_productive_attempt(assessment: Assessment, skill: Skill) -> Attempt:
    """Return the attempt that a scored assessment's essay or recording became."""
    return db.session.scalars(
        select(Attempt).where(Attempt.assessment_id == assessment.id, Attempt.skill == skill)
    ).one()


def _answer_section(
    assessment: Assessment, section: FormSection, abilities: Abilities, has_productive_answer: bool
) -> None:
    student = assessment.user
    answers = _build_keyed_answers(section, abilities)
    for group in section.groups:
        answer = GroupAnswer({item.id: answers[item.id] for item in group.keyed_items})
        if group.productive_item and has_productive_answer:
            answer = _build_productive_answer(student, group)
        save_answer(student, assessment.id, group.id, answer)
        finish_group(student, assessment.id, group.id)


def _build_productive_answer(student: User, group: ItemGroup) -> GroupAnswer:
    if group.skill is Skill.WRITING:
        return GroupAnswer(text=SAMPLE_ESSAY)
    return GroupAnswer(recording_id=create_recording(student).id)


def _build_keyed_answers(section: FormSection, abilities: Abilities) -> dict[str, list[str]]:
    """Get the easiest items right: as many as make a diagnostic's estimate nearest the ability."""
    ability = (
        abilities.get(section.skill, DEFAULT_ABILITY)
        if isinstance(abilities, Mapping)
        else abilities
    )
    means = _list_means_by_correct_count(section.keyed_items)
    correct_count = min(range(len(means)), key=lambda count: abs(means[count] - ability))
    return build_item_answers(section.keyed_items, correct_count)


@cache
def _list_means_by_correct_count(items: tuple[KeyedItem, ...]) -> list[float]:
    answer_sets = (build_item_answers(items, count) for count in range(len(items) + 1))
    return [
        estimate_band(list_responses(mark_items(items, answers)), FIRST_PRIOR).mean
        for answers in answer_sets
    ]
