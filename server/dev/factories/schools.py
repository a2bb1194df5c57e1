from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from bandstep.auth.passwords import hash_password
from bandstep.extensions import db
from bandstep.schools.models import ClassMembership, Role, School, SchoolClass, User

PASSWORD = "bandstep-dev"


def create_school(**columns: Any) -> School:
    """Create a school with a unique code. columns override the defaults."""
    defaults = {"name": "Harbour Academy", "code": uuid4().hex[:8], "time_zone": "Asia/Seoul"}
    school = School(**defaults | columns)
    db.session.add(school)
    db.session.commit()
    return school


def create_student(school: School, display_name: str = "Linh Tran", **columns: Any) -> User:
    """Create a student whose target band is 7.0 and whose password is PASSWORD."""
    return _create_user(school, Role.STUDENT, display_name, {"target_band": 7.0} | columns)


def create_mentor(school: School, display_name: str = "Emma Walsh", **columns: Any) -> User:
    """Create a mentor whose password is PASSWORD."""
    return _create_user(school, Role.MENTOR, display_name, columns)


def create_class(school: School, members: Iterable[User], name: str = "Evening") -> SchoolClass:
    """Create a class with members in it."""
    school_class = SchoolClass(school_id=school.id, name=name)
    db.session.add(school_class)
    db.session.flush()
    db.session.add_all(
        ClassMembership(class_id=school_class.id, user_id=member.id) for member in members
    )
    db.session.commit()
    return school_class


def get_credentials(user: User) -> dict[str, str]:
    """Return the body of the sign-in request for a user that this module created."""
    return {"schoolCode": user.school.code, "username": user.username, "password": PASSWORD}


def _create_user(school: School, role: Role, display_name: str, columns: dict[str, Any]) -> User:
    defaults = {
        "username": display_name.replace(" ", "."),
        "password_hash": hash_password(PASSWORD),
    }
    user = User(school=school, role=role, display_name=display_name, **defaults | columns)
    db.session.add(user)
    db.session.commit()
    return user
