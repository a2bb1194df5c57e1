from collections.abc import Sequence
from uuid import uuid4

from bandstep.attempts.answers import GroupAnswer
from bandstep.attempts.models import Annotation, Attempt
from bandstep.attempts.ratings import save_rating
from bandstep.content.format.groups import DrillContent
from bandstep.content.models import Drill
from bandstep.content.service import get_drill_content
from bandstep.drills.service import DrillUpload, submit_drill
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.criteria import CRITERIA_PER_SKILL, BandSource, Skill
from dev.factories.answers import SAMPLE_ESSAY, build_item_answers, create_recording

KEYED_DRILL_ID = "reading-the-walking-bus"
ESSAY_DRILL_ID = "writing-state-a-clear-opinion"
RECORDING_DRILL_ID = "speaking-keep-going-for-two-minutes"


def get_current_drill(drill_id: str) -> DrillContent:
    """Return the current version of a drill, with its keys."""
    return get_drill_content(db.session.get_one(Drill, drill_id).version_id)


def complete_drill(student: User, drill_id: str, correct_count: int | None = None) -> Attempt:
    """Submit any drill with a sample answer of its kind."""
    drill = get_current_drill(drill_id)
    if drill.group.productive_item is None:
        return submit_keyed_drill(student, drill_id, correct_count)
    if drill.skill is Skill.WRITING:
        return submit_essay(student, drill_id=drill_id)
    return submit_recording(student, drill_id)


def submit_keyed_drill(
    student: User, drill_id: str = KEYED_DRILL_ID, correct_count: int | None = None
) -> Attempt:
    """Submit a drill with its easiest correct_count items right, by default all."""
    answers = build_item_answers(get_current_drill(drill_id).group.keyed_items, correct_count)
    return _submit_answer(student, drill_id, GroupAnswer(answers))


def submit_essay(
    student: User,
    text: str = SAMPLE_ESSAY,
    drill_id: str = ESSAY_DRILL_ID,
    has_ai_consent: bool = False,
) -> Attempt:
    """Submit text to a productive Writing drill."""
    return _submit_answer(student, drill_id, GroupAnswer(text=text), has_ai_consent)


def submit_recording(
    student: User, drill_id: str = RECORDING_DRILL_ID, has_ai_consent: bool = False
) -> Attempt:
    """Submit the sample recording to a productive Speaking drill."""
    answer = GroupAnswer(recording_id=create_recording(student).id)
    return _submit_answer(student, drill_id, answer, has_ai_consent)


def rate_attempt(
    attempt: Attempt,
    bands: float | Sequence[float],
    source: BandSource = BandSource.MENTOR,
    comment: str = "A clear position. Next, replace each general word with a precise one.",
    annotations: Sequence[Annotation] = (),
) -> None:
    """Rate attempt with one band for every criterion, or with four in definition order."""
    band_list = bands if isinstance(bands, Sequence) else [bands] * CRITERIA_PER_SKILL
    criterion_bands = dict(zip(attempt.skill.criteria, band_list, strict=True))
    rater = attempt.user.mentor if source is BandSource.MENTOR else None
    save_rating(attempt, source, criterion_bands, comment, annotations, rater=rater)
    db.session.commit()


def _submit_answer(
    student: User, drill_id: str, answer: GroupAnswer, has_ai_consent: bool = False
) -> Attempt:
    version_id = get_current_drill(drill_id).version_id
    upload = DrillUpload(uuid4(), drill_id, version_id, answer, has_ai_consent=has_ai_consent)
    attempt = submit_drill(student, upload)
    db.session.commit()
    return attempt
