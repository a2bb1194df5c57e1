from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from bandstep.admin.accounts.search import IS_ACTIVE_STUDENT, build_member_filter
from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.text import format_count
from bandstep.content.models import Course
from bandstep.courses.models import ClassCourse
from bandstep.extensions import db
from bandstep.schools.models import ClassMembership, SchoolClass, User


def select_classes(school_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the school's classes by name, with their numbers of members and courses."""
    member_count = select(func.count()).where(ClassMembership.class_id == SchoolClass.id)
    course_count = (
        select(func.count())
        .join_from(ClassCourse, Course)
        .where(ClassCourse.class_id == SchoolClass.id, ~Course.is_retired)
    )
    return select_class_names(school_id).add_columns(
        member_count.label("member_count"), course_count.label("course_count")
    )


def list_class_choices(school_id: UUID) -> Sequence[tuple[UUID, str]]:
    """Return the id and name of each of the school's classes."""
    return db.session.execute(select_class_names(school_id)).all()


def list_active_student_ids(school_class: SchoolClass) -> Sequence[UUID]:
    statement = select(User.id).where(build_member_filter(school_class.id), IS_ACTIVE_STUDENT)
    return db.session.scalars(statement).all()


def create_class(administrator: Administrator, name: str) -> SchoolClass:
    school_class = SchoolClass(school_id=administrator.school_id, name=name)
    db.session.add(school_class)
    record_change(administrator, f"Created the class “{name}”")
    return school_class


def rename_class(administrator: Administrator, school_class: SchoolClass, name: str) -> None:
    if name != school_class.name:
        record_change(administrator, f"Renamed the class “{school_class.name}” to “{name}”")
        school_class.name = name


def delete_class(administrator: Administrator, school_class: SchoolClass) -> None:
    """Delete school_class with its memberships and course assignments. The accounts remain."""
    db.session.delete(school_class)
    record_change(administrator, f"Deleted the class “{school_class.name}”")


def add_members(
    administrator: Administrator, school_class: SchoolClass, user_ids: Sequence[UUID]
) -> None:
    insert_memberships((school_class.id, user_id) for user_id in user_ids)
    members = format_count(len(user_ids), "member")
    record_change(administrator, f"Added {members} to “{school_class.name}”", user_ids)


def remove_members(
    administrator: Administrator, school_class: SchoolClass, user_ids: Sequence[UUID]
) -> None:
    db.session.execute(
        delete(ClassMembership).where(
            ClassMembership.class_id == school_class.id, ClassMembership.user_id.in_(user_ids)
        )
    )
    members = format_count(len(user_ids), "member")
    record_change(administrator, f"Removed {members} from “{school_class.name}”", user_ids)


def insert_memberships(memberships: Iterable[tuple[UUID, UUID]]) -> None:
    """Insert each (class_id, user_id) that does not exist yet."""
    rows = [{"class_id": class_id, "user_id": user_id} for class_id, user_id in memberships]
    if rows:
        db.session.execute(insert(ClassMembership).on_conflict_do_nothing(), rows)


def select_class_names(school_id: UUID) -> Select[UUID, str]:
    statement = select(SchoolClass.id, SchoolClass.name).where(SchoolClass.school_id == school_id)
    return statement.order_by(SchoolClass.name)
