"""Saves the AI's and mentors' ratings."""

from collections.abc import Mapping, Sequence
from dataclasses import asdict

from blinker import Signal
from sqlalchemy.dialects.postgresql import insert

from bandstep.attempts.models import Annotation, Attempt, Rating
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.criteria import BandSource, Criterion

rating_saved = Signal("Sent with the attempt, inside the transaction that saves its rating.")


def save_rating(
    attempt: Attempt,
    source: BandSource,
    bands: Mapping[Criterion, float],
    comment: str,
    annotations: Sequence[Annotation] = (),
    transcript: str | None = None,
    rater: User | None = None,
) -> None:
    """Create or replace attempt's rating from source. The other source's rating is untouched."""
    columns = {
        "bands": _filter_ratable_bands(bands, source),
        "comment": comment,
        "annotations": [asdict(annotation) for annotation in annotations],
        "transcript": transcript,
        "rater_id": rater.id if rater else None,
        "rated_at": get_current_time(),
    }
    db.session.scalars(
        insert(Rating)
        .values(attempt_id=attempt.id, source=source, **columns)
        .on_conflict_do_update(index_elements=[Rating.attempt_id, Rating.source], set_=columns)
        .returning(Rating)
        .execution_options(populate_existing=True)
    ).one()
    db.session.expire(attempt, ["ratings"])
    rating_saved.send(attempt)


def _filter_ratable_bands(
    bands: Mapping[Criterion, float], source: BandSource
) -> dict[Criterion, float]:
    """Drop an AI band for Pronunciation, which a transcript cannot show."""
    return {
        criterion: float(band)
        for criterion, band in bands.items()
        if source is BandSource.MENTOR or criterion is not Criterion.SPEAKING_PRONUNCIATION
    }
