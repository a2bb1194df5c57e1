from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from bandstep.api import ApiBlueprint
from bandstep.attempts.schemas import StudentQuerySchema
from bandstep.auth.guards import require_mentor
from bandstep.extensions import db
from bandstep.feedback.details import get_productive_attempt
from bandstep.pagination import Page, PageQuerySchema
from bandstep.reviews import comments, queue, schemas, service
from bandstep.reviews.content import ReviewContent
from bandstep.reviews.details import ReviewDetail, build_review_detail
from bandstep.reviews.drafts import save_draft
from bandstep.reviews.models import ReusableComment
from bandstep.reviews.summaries import SentReview, fetch_sent_reviews
from bandstep.schools.models import User

blueprint = ApiBlueprint("reviews", __name__)


@blueprint.get("/review-queue")
@require_mentor
@blueprint.arguments(schemas.ReviewQueueQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReviewQueuePageSchema)
def get_review_queue(
    mentor: User, limit: int, cursor: str | None = None, student_id: UUID | None = None
) -> queue.QueuePage:
    """Return the waiting assessments, tasks, requests and other practice, each oldest first."""
    return queue.fetch_queue_page(queue.build_mentee_filter(mentor, student_id), limit, cursor)


@blueprint.get("/reviews")
@require_mentor
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SentReviewPageSchema)
def list_sent_reviews(mentor: User, limit: int, cursor: str | None = None) -> Page[SentReview]:
    """Return the mentor's reviews for current mentees, newest first."""
    return fetch_sent_reviews(mentor, limit, cursor)


@blueprint.post("/reviews")
@require_mentor
@blueprint.arguments(schemas.BatchCommentSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def close_practice_attempts(mentor: User, attempt_ids: list[UUID], comment: str) -> None:
    """Review several attempts of other practice with one comment and no bands."""
    service.close_with_comment(mentor, attempt_ids, comment)
    db.session.commit()


@blueprint.get("/reviews/<uuid:attempt_id>")
@require_mentor
@blueprint.arguments(StudentQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReviewDetailSchema)
def get_review(mentor: User, attempt_id: UUID, student_id: UUID | None = None) -> ReviewDetail:
    """Return the review screen. studentId limits the queue that position refers to."""
    return build_review_detail(mentor, get_productive_attempt(mentor, attempt_id), student_id)


@blueprint.put("/reviews/<uuid:attempt_id>")
@require_mentor
@blueprint.arguments(schemas.ReviewContentSchema)
@blueprint.arguments(StudentQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReviewQueuePositionSchema)
def send_review(
    mentor: User, content: ReviewContent, attempt_id: UUID, student_id: UUID | None = None
) -> queue.QueuePosition:
    """Send or correct a review, and return the next attempt. studentId limits the queue."""
    service.save_review(mentor, get_productive_attempt(mentor, attempt_id), content)
    db.session.commit()
    return queue.get_queue_position(queue.build_mentee_filter(mentor, student_id), attempt_id)


@blueprint.put("/reviews/<uuid:attempt_id>/draft")
@require_mentor
@blueprint.arguments(schemas.ReviewContentSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_review_draft(mentor: User, content: ReviewContent, attempt_id: UUID) -> None:
    """Save an unfinished review, which the student does not see."""
    save_draft(mentor, get_productive_attempt(mentor, attempt_id), content)
    db.session.commit()


@blueprint.get("/reusable-comments")
@require_mentor
@blueprint.response(HTTPStatus.OK, schemas.ReusableCommentSchema(many=True))
def list_reusable_comments(mentor: User) -> Sequence[ReusableComment]:
    """Return the mentor's reusable comments, newest first."""
    return comments.list_comments(mentor)


@blueprint.post("/reusable-comments")
@require_mentor
@blueprint.arguments(schemas.NewReusableCommentSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ReusableCommentSchema)
def add_reusable_comment(mentor: User, text: str) -> ReusableComment:
    """Save a comment for reuse. A text that is saved already returns its comment."""
    comment = comments.add_comment(mentor, text)
    db.session.commit()
    return comment


@blueprint.delete("/reusable-comments/<uuid:comment_id>")
@require_mentor
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_reusable_comment(mentor: User, comment_id: UUID) -> None:
    """Delete a reusable comment. Reviews that used it keep its text."""
    comments.delete_comment(mentor, comment_id)
    db.session.commit()
