"""A mentor's reusable comments."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from bandstep.errors import ConflictError, InvalidFieldError, NotFoundError
from bandstep.extensions import db
from bandstep.reviews.models import ReusableComment
from bandstep.schools.locking import lock_user
from bandstep.schools.models import User

MAX_COMMENT_COUNT = 100


def list_comments(mentor: User) -> Sequence[ReusableComment]:
    """Return mentor's comments, newest first."""
    return db.session.scalars(
        select(ReusableComment)
        .where(ReusableComment.mentor_id == mentor.id)
        .order_by(ReusableComment.created_at.desc(), ReusableComment.id)
    ).all()


def add_comment(mentor: User, text: str) -> ReusableComment:
    """Save text without its outer spaces. If mentor has that text already, return its comment."""
    text = text.strip()
    if not text:
        raise InvalidFieldError("text", "validation_failed", "text is blank.")
    lock_user(mentor.id)
    comments_by_text = {comment.text: comment for comment in list_comments(mentor)}
    if text in comments_by_text:
        return comments_by_text[text]
    if len(comments_by_text) >= MAX_COMMENT_COUNT:
        message = f"A mentor can keep at most {MAX_COMMENT_COUNT} reusable comments."
        raise ConflictError("too_many_comments", message)
    comment = ReusableComment(mentor_id=mentor.id, text=text)
    db.session.add(comment)
    return comment


def delete_comment(mentor: User, comment_id: UUID) -> None:
    """Delete one of mentor's comments, or raise NotFoundError."""
    deleted_id = db.session.scalar(
        delete(ReusableComment)
        .where(ReusableComment.id == comment_id, ReusableComment.mentor_id == mentor.id)
        .returning(ReusableComment.id)
    )
    if deleted_id is None:
        raise NotFoundError("reusable comment", comment_id)
