from uuid import uuid4

from flask import current_app
from sqlalchemy import select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.pairings.service import pair_students
from bandstep.extensions import db
from bandstep.schools.models import Role, SchoolClass, User
from dev.factories.courses import assign_courses
from dev.factories.cycles import advance_to_cycle
from dev.factories.rosters import build_roster_csv, import_roster, start_hashing
from dev.factories.schools import PASSWORD

# The day of the current cycle, and the ability at each assessment so far.
_STUDENT_HISTORIES = [
    (2, [5.0, 7.5]),
    (3, [5.5, 6.5]),
    (9, [4.5, 7.5]),
    (5, [6.0, 7.0]),
    (16, [5.5]),
    (8, [6.0]),
    (1, [5.0]),
    (4, [6.5]),
    (2, [5.5]),
]


def create_school() -> dict[str, str]:
    """Run `flask school create`, and return the administrator's credentials."""
    code = uuid4().hex[:8].upper()
    answers = ["Harbour Academy", code, "Asia/Seoul", "grace", "Grace Okafor", PASSWORD, PASSWORD]
    result = current_app.test_cli_runner().invoke(
        args=["school", "create"], input="\n".join(answers)
    )
    if result.exit_code:
        raise RuntimeError(f"`flask school create` failed: {result.output}") from result.exception
    return {"schoolCode": code, "username": "grace", "password": PASSWORD}


def build_roster(row_count: int) -> str:
    return build_roster_csv(row_count)


def fill_school(school_code: str) -> None:
    """Give a school four classes with courses, students at several stages, and waiting slips."""
    administrator = _get_administrator(school_code)
    school = administrator.school
    import_roster(administrator, build_roster_csv(30))
    for school_class in db.session.scalars(
        select(SchoolClass).filter_by(school_id=school.id)
    ).all():
        assign_courses(school_class)
    statement = select(User).filter_by(school_id=school.id, role=Role.STUDENT)
    students = db.session.scalars(statement.order_by(User.username)).all()
    for student, (day, abilities) in zip(students, _STUDENT_HISTORIES, strict=False):
        advance_to_cycle(student, len(abilities), day, abilities)
    pair_students(administrator, [student.id for student in students[8:11]], mentor=None)
    db.session.commit()


def create_unfinished_import(school_code: str) -> str:
    """Return the id of an import that stays unfinished, because its next step is not enqueued."""
    return str(start_hashing(_get_administrator(school_code), build_roster_csv(60)).id)


def _get_administrator(school_code: str) -> Administrator:
    statement = select(Administrator).where(Administrator.school.has(code=school_code))
    return db.session.scalars(statement).one()
