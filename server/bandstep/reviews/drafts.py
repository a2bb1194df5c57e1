"""Unsent reviews."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from bandstep.attempts.models import Attempt
from bandstep.extensions import db
from bandstep.reviews.content import ReviewContent, validate_review_content
from bandstep.reviews.models import ReviewDraft
from bandstep.reviews.schemas import ReviewContentSchema
from bandstep.schools.models import User

_CONTENT_SCHEMA = ReviewContentSchema()


def save_draft(mentor: User, attempt: Attempt, content: ReviewContent) -> None:
    """Create or replace mentor's draft for attempt. It may be incomplete."""
    validate_review_content(content, attempt)
    columns = {"content": _CONTENT_SCHEMA.dump(content)}
    db.session.execute(
        insert(ReviewDraft)
        .values(attempt_id=attempt.id, mentor_id=mentor.id, **columns)
        .on_conflict_do_update(
            index_elements=[ReviewDraft.attempt_id, ReviewDraft.mentor_id], set_=columns
        )
    )


def get_draft(mentor: User, attempt: Attempt) -> ReviewContent | None:
    """Return mentor's own draft for attempt."""
    draft = db.session.get(ReviewDraft, (attempt.id, mentor.id))
    return _CONTENT_SCHEMA.load(draft.content) if draft else None


def delete_drafts(attempt: Attempt) -> None:
    """Delete attempt's drafts, a former mentor's included."""
    db.session.execute(delete(ReviewDraft).where(ReviewDraft.attempt_id == attempt.id))
