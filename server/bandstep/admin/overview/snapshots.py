"""Counts a school's figures in PostgreSQL and stores them. Disabled students are left out."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert

from bandstep.admin.accounts.search import IS_ACTIVE_MENTOR, IS_ACTIVE_STUDENT
from bandstep.admin.audit.models import AuditEntry
from bandstep.admin.overview.models import OverviewSnapshot
from bandstep.admin.overview.progress import PROGRESS, Stage
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.reviews.queue import select_entries
from bandstep.schools.models import ClassMembership, User

REFRESH_INTERVAL = timedelta(minutes=2)
MAX_SNAPSHOT_AGE = timedelta(minutes=3)


def load_snapshot(school_id: UUID) -> OverviewSnapshot:
    """Return the school's figures. Count again if they are old or an administrator has acted."""
    last_entry_id = _select_last_audit_entry_id(school_id).scalar_subquery()
    snapshot = db.session.scalar(
        select(OverviewSnapshot).where(
            OverviewSnapshot.school_id == school_id,
            OverviewSnapshot.counted_at > get_current_time() - MAX_SNAPSHOT_AGE,
            OverviewSnapshot.audit_entry_id.is_not_distinct_from(last_entry_id),
        )
    )
    return snapshot or refresh_snapshot(school_id)


def refresh_snapshot(school_id: UUID) -> OverviewSnapshot:
    """Count the school's figures, and replace its snapshot with them."""
    # audit_entry_id is read first, so a change that commits during the count is counted again.
    columns = {
        "counted_at": get_current_time(),
        "audit_entry_id": db.session.scalar(_select_last_audit_entry_id(school_id)),
        **_count_accounts(school_id),
        **_count_waiting_reviews(school_id),
        **_aggregate_school_progress(school_id),
        "class_figures": _aggregate_class_progress(school_id),
    }
    return db.session.scalars(
        insert(OverviewSnapshot)
        .values(school_id=school_id, **columns)
        .on_conflict_do_update(index_elements=[OverviewSnapshot.school_id], set_=columns)
        .returning(OverviewSnapshot)
        .execution_options(populate_existing=True)
    ).one()


def _select_last_audit_entry_id(school_id: UUID) -> Select[int]:
    return select(func.max(AuditEntry.id)).where(AuditEntry.school_id == school_id)


def _count_accounts(school_id: UUID) -> dict[str, Any]:
    statement = select(
        func.count().filter(IS_ACTIVE_STUDENT).label("student_count"),
        func.count().filter(IS_ACTIVE_MENTOR).label("mentor_count"),
        func.count().filter(IS_ACTIVE_STUDENT, User.mentor_id.is_(None)).label("unpaired_count"),
    )
    return db.session.execute(statement.where(User.school_id == school_id)).one()._asdict()


def _count_waiting_reviews(school_id: UUID) -> dict[str, Any]:
    statement = select_entries((User.school_id == school_id) & IS_ACTIVE_STUDENT).with_only_columns(
        func.count().label("review_count"),
        func.count().filter(User.mentor_id.is_(None)).label("unpaired_review_count"),
    )
    return db.session.execute(statement).one()._asdict()


def _aggregate_school_progress(school_id: UUID) -> dict[str, Any]:
    stage_counts = [func.count().filter(PROGRESS.c.stage == stage.value) for stage in Stage]
    mean_band, mean_change, *counts = db.session.execute(
        select(
            func.avg(PROGRESS.c.overall_band), func.avg(PROGRESS.c.band_change), *stage_counts
        ).where(PROGRESS.c.school_id == school_id)
    ).one()
    return {
        "mean_band": mean_band,
        "mean_change": mean_change,
        "stage_counts": dict(zip(Stage, counts, strict=True)),
    }


def _aggregate_class_progress(school_id: UUID) -> dict[str, Any]:
    rows = db.session.execute(
        select(
            ClassMembership.class_id,
            func.count(),
            func.count(PROGRESS.c.band_change),
            func.avg(PROGRESS.c.overall_band),
            func.avg(PROGRESS.c.band_change),
        )
        .join(PROGRESS, PROGRESS.c.student_id == ClassMembership.user_id)
        .where(PROGRESS.c.school_id == school_id)
        .group_by(ClassMembership.class_id)
    )
    return {str(class_id): figures for class_id, *figures in rows}
