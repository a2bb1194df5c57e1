"""The overview's figures. PostgreSQL aggregates them, and disabled students are left out."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import exists, func, select

from bandstep.admin.accounts.search import IS_ACTIVE_MENTOR, IS_ACTIVE_STUDENT
from bandstep.admin.batches.service import has_waiting_slips
from bandstep.admin.classes.service import select_class_names
from bandstep.admin.overview.progress import PROGRESS, Stage
from bandstep.admin.paging import TablePage, fetch_table_page
from bandstep.courses.models import ClassCourse
from bandstep.extensions import db
from bandstep.reviews.queue import select_entries
from bandstep.schools.models import ClassMembership, SchoolClass, User


@dataclass(frozen=True)
class SchoolOverview:
    student_count: int
    mentor_count: int
    unpaired_count: int
    has_assigned_course: bool
    review_count: int
    unpaired_review_count: int
    has_waiting_slips: bool
    count_by_stage: dict[Stage, int]
    mean_band: float | None
    mean_change: float | None


@dataclass(frozen=True)
class ClassProgress:
    id: UUID
    name: str
    student_count: int = 0
    remeasured_count: int = 0
    mean_band: float | None = None
    mean_change: float | None = None


def load_overview(school_id: UUID) -> SchoolOverview:
    """Return the figures of the whole school."""
    stage_counts = [func.count().filter(PROGRESS.c.stage == stage.value) for stage in Stage]
    mean_band, mean_change, *counts = db.session.execute(
        select(
            func.avg(PROGRESS.c.overall_band), func.avg(PROGRESS.c.band_change), *stage_counts
        ).where(PROGRESS.c.school_id == school_id)
    ).one()
    return SchoolOverview(
        *_count_accounts(school_id),
        _has_assigned_course(school_id),
        *_count_waiting_reviews(school_id),
        has_waiting_slips=has_waiting_slips(school_id),
        count_by_stage=dict(zip(Stage, counts, strict=True)),
        mean_band=mean_band,
        mean_change=mean_change,
    )


def fetch_class_progress_page(school_id: UUID) -> TablePage:
    """Return one page of ClassProgress. Only the students of that page's classes are read."""
    page = fetch_table_page(select_class_names(school_id))
    is_on_page = ClassMembership.class_id.in_([row.id for row in page.items])
    rows = db.session.execute(
        select(
            ClassMembership.class_id,
            func.count(),
            func.count(PROGRESS.c.band_change),
            func.avg(PROGRESS.c.overall_band),
            func.avg(PROGRESS.c.band_change),
        )
        .join(PROGRESS, PROGRESS.c.student_id == ClassMembership.user_id)
        .where(is_on_page)
        .group_by(ClassMembership.class_id)
    )
    figures_by_id = {class_id: figures for class_id, *figures in rows}
    items = [ClassProgress(row.id, row.name, *figures_by_id.get(row.id, [])) for row in page.items]
    return replace(page, items=items)


def _count_accounts(school_id: UUID) -> tuple[int, int, int]:
    statement = select(
        func.count().filter(IS_ACTIVE_STUDENT),
        func.count().filter(IS_ACTIVE_MENTOR),
        func.count().filter(IS_ACTIVE_STUDENT, User.mentor_id.is_(None)),
    )
    return db.session.execute(statement.where(User.school_id == school_id)).one()


def _count_waiting_reviews(school_id: UUID) -> tuple[int, int]:
    entries = select_entries((User.school_id == school_id) & IS_ACTIVE_STUDENT)
    unpaired_count = func.count().filter(User.mentor_id.is_(None))
    return db.session.execute(entries.with_only_columns(func.count(), unpaired_count)).one()


def _has_assigned_course(school_id: UUID) -> bool:
    condition = exists().where(
        ClassCourse.class_id == SchoolClass.id, SchoolClass.school_id == school_id
    )
    return db.session.execute(select(condition)).scalar_one()
