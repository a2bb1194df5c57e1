from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from bandstep.consents.models import ConsentChange, ConsentKind
from bandstep.errors import ConflictError
from bandstep.extensions import db
from bandstep.schools.locking import lock_user
from bandstep.schools.models import User
from bandstep.scoring.criteria import Skill

# The version of the consent text that the app shows. Changing it ends every earlier grant.
CURRENT_TEXT_VERSION = "1"

_KIND_BY_SKILL = {Skill.WRITING: ConsentKind.WRITING_AI, Skill.SPEAKING: ConsentKind.SPEAKING_AI}


@dataclass(frozen=True)
class Consent:
    """The current state. text_version and changed_at are None until the student first decides."""

    user_id: UUID
    kind: ConsentKind
    granted: bool = False
    text_version: str | None = None
    changed_at: datetime | None = None

    @property
    def current_text_version(self) -> str:
        return CURRENT_TEXT_VERSION


def is_analysis_allowed(user_id: UUID, skill: Skill, submitted_at: datetime) -> bool:
    """Return whether consent for skill held at submitted_at and has held ever since.

    This is the guard of every analysis and AI call. It reads the database each time.
    """
    consent = get_consent(user_id, _KIND_BY_SKILL[skill])
    return consent.granted and consent.changed_at is not None and consent.changed_at <= submitted_at


def get_consent(user_id: UUID, kind: ConsentKind) -> Consent:
    """Return the state after the latest change. A grant of an older text does not count."""
    change = db.session.scalar(
        select(ConsentChange)
        .where(ConsentChange.user_id == user_id, ConsentChange.kind == kind)
        .order_by(ConsentChange.id.desc())
        .limit(1)
    )
    if change is None:
        return Consent(user_id, kind)
    granted = change.granted and change.text_version == CURRENT_TEXT_VERSION
    return Consent(user_id, kind, granted, change.text_version, change.changed_at)


def record_consent(
    student: User, kind: ConsentKind, granted: bool, text_version: str | None
) -> Consent:
    """Append a change, unless it repeats the current state. Only a grant needs text_version."""
    if granted and text_version != CURRENT_TEXT_VERSION:
        message = f"A grant must have textVersion {CURRENT_TEXT_VERSION!r}."
        raise ConflictError("consent_text_outdated", message)
    lock_user(student.id)
    consent = get_consent(student.id, kind)
    if (consent.granted, consent.text_version) == (granted, CURRENT_TEXT_VERSION):
        return consent
    db.session.add(
        ConsentChange(
            user_id=student.id, kind=kind, granted=granted, text_version=CURRENT_TEXT_VERSION
        )
    )
    return get_consent(student.id, kind)
