"""The sample students' assessments. variant selects a student's essay and weak points."""

from collections.abc import Sequence
from typing import TypeVar

from bandstep.assessments.group_runs import save_answer
from bandstep.assessments.models import Assessment
from bandstep.assessments.submission import submit_assessment
from bandstep.attempts.answers import GroupAnswer
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill
from dev.factories.answers import SAMPLE_DIRECTORY, SAMPLE_RECORDING_PATH, create_recording
from dev.factories.assessments import answer_assessment, get_productive_attempt
from dev.factories.attempts import rate_attempt

T = TypeVar("T")

# Essays are named <form id>-<number>.txt, and recordings <form id>.m4a.
ANSWER_DIRECTORY = SAMPLE_DIRECTORY / "assessments"

# The Listening, Reading, Writing and Speaking bands, relative to the student's level.
_SKILL_OFFSETS = (
    (0.5, 0.5, -0.5, 0.0),
    (-0.5, 0.5, 0.5, 0.0),
    (0.0, 1.0, 0.0, -0.5),
    (0.5, 0.5, 0.0, -0.5),
    (0.5, -0.5, 0.0, 0.5),
)
# A mentor's four criterion bands, relative to the skill's band, and a comment on the lowest.
_RATINGS = {
    Skill.WRITING: (
        ((0.5, 0.5, -0.5, 0.0), "Your position is clear. Next, choose more precise words."),
        ((0.5, 0.0, 0.5, -0.5), "Good examples. Check that each verb agrees with its subject."),
        ((0.0, -0.5, 0.5, 0.5), "Your ideas are relevant. Link them with fewer stock phrases."),
    ),
    Skill.SPEAKING: (
        ((-0.5, 0.0, 0.0, 0.5), "You are easy to understand. Try not to stop in mid-sentence."),
        ((0.5, 0.5, 0.0, -0.5), "A well-organised answer. Stress the key word of each sentence."),
    ),
}


def seed_assessment(student: User, level: float, variant: int) -> Assessment:
    """Answer and submit student's next assessment, for an overall band near level."""
    abilities = _get_skill_bands(level, variant)
    assessment = answer_assessment(student, abilities, has_productive_answers=False)
    for section in assessment.sections:
        if item := section.productive_item:
            answer = _build_productive_answer(assessment, section.skill, variant)
            save_answer(student, assessment.id, item.group_id, answer)
    submit_assessment(student, assessment.id, [])
    db.session.commit()
    return assessment


def review_assessment(assessment: Assessment, level: float, variant: int) -> None:
    """Rate assessment's essay and recording as the student's mentor."""
    skill_bands = _get_skill_bands(level, variant)
    for skill in (section.skill for section in assessment.sections if section.productive_item):
        offsets, comment = _select_variant(_RATINGS[skill], variant)
        bands = [skill_bands[skill] + offset for offset in offsets]
        rate_attempt(get_productive_attempt(assessment, skill), bands, comment=comment)


def _get_skill_bands(level: float, variant: int) -> dict[Skill, float]:
    offsets = _select_variant(_SKILL_OFFSETS, variant)
    return {skill: level + offset for skill, offset in zip(Skill, offsets, strict=True)}


def _build_productive_answer(assessment: Assessment, skill: Skill, variant: int) -> GroupAnswer:
    if skill is Skill.WRITING:
        paths = sorted(ANSWER_DIRECTORY.glob(f"{assessment.form_id}-*.txt"))
        return GroupAnswer(text=_select_variant(paths, variant).read_text(encoding="utf-8").strip())
    path = ANSWER_DIRECTORY / f"{assessment.form_id}.m4a"
    recording = create_recording(assessment.user, path if path.exists() else SAMPLE_RECORDING_PATH)
    return GroupAnswer(recording_id=recording.id)


def _select_variant(options: Sequence[T], variant: int) -> T:
    return options[variant % len(options)]
