"""What the overview shows besides the figures of the whole school."""

from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import exists, select

from bandstep.admin.classes.service import select_class_names
from bandstep.admin.overview.models import OverviewSnapshot
from bandstep.admin.paging import TablePage, fetch_table_page
from bandstep.courses.models import ClassCourse
from bandstep.extensions import db
from bandstep.schools.models import SchoolClass


@dataclass(frozen=True)
class ClassProgress:
    id: UUID
    name: str
    student_count: int = 0
    remeasured_count: int = 0
    mean_band: float | None = None
    mean_change: float | None = None


def fetch_class_progress_page(snapshot: OverviewSnapshot) -> TablePage:
    """Return one page of ClassProgress."""
    page = fetch_table_page(select_class_names(snapshot.school_id))
    items = [
        ClassProgress(class_id, name, *snapshot.class_figures.get(str(class_id), []))
        for class_id, name in page.items
    ]
    return replace(page, items=items)


def has_assigned_course(school_id: UUID) -> bool:
    """Return whether any of the school's classes takes a course."""
    condition = exists().where(
        ClassCourse.class_id == SchoolClass.id, SchoolClass.school_id == school_id
    )
    return db.session.execute(select(condition)).scalar_one()
