from collections.abc import Iterable

from bandstep.consents.models import ConsentKind
from bandstep.consents.service import CURRENT_TEXT_VERSION, record_consent
from bandstep.extensions import db
from bandstep.schools.models import User


def grant_consent(student: User, kinds: Iterable[ConsentKind] = ConsentKind) -> None:
    """Grant each of kinds: both, by default."""
    _record_consents(student, kinds, granted=True)


def withdraw_consent(student: User, kinds: Iterable[ConsentKind] = ConsentKind) -> None:
    """Withdraw each of kinds: both, by default."""
    _record_consents(student, kinds, granted=False)


def _record_consents(student: User, kinds: Iterable[ConsentKind], granted: bool) -> None:
    for kind in kinds:
        record_consent(student, kind, granted, CURRENT_TEXT_VERSION)
    db.session.commit()
