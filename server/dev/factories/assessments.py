from collections.abc import Collection, Mapping

from sqlalchemy import select

from bandstep.assessments.group_runs import finish_group, save_answer
from bandstep.assessments.models import Assessment
from bandstep.assessments.service import open_assessment
from bandstep.assessments.submission import submit_assessment
from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.models import Attempt
from bandstep.content.format.groups import FormSection, ItemGroup
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.bands import calculate_success_probability
from bandstep.scoring.criteria import Criterion, Skill
from dev.factories.answers import SAMPLE_ESSAY, build_item_answers, create_recording

DEFAULT_ABILITY = 5.5

# One true band for everything, or bands by Skill and by Criterion, which takes precedence.
Abilities = float | Mapping[str, float]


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
    answers = _build_expected_answers(section, abilities)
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


def _build_expected_answers(section: FormSection, abilities: Abilities) -> dict[str, list[str]]:
    """Get as many items right as the band model expects, carrying each rounding error forward."""
    answers: dict[str, list[str]] = {}
    expected_count = 0.0
    for criterion in section.skill.criteria:
        items = [item for item in section.keyed_items if item.criterion is criterion]
        ability = _get_ability(abilities, criterion)
        expected_count += sum(
            calculate_success_probability(ability, item.difficulty_band, item.option_count)
            for item in items
        )
        correct_count = round(expected_count)
        answers |= build_item_answers(items, correct_count)
        expected_count -= correct_count
    return answers


def _get_ability(abilities: Abilities, criterion: Criterion) -> float:
    if not isinstance(abilities, Mapping):
        return abilities
    return abilities.get(criterion, abilities.get(criterion.skill, DEFAULT_ABILITY))
