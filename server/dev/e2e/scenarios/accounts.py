from typing import Any
from uuid import UUID

from bandstep.auth.service import revoke_user_sessions
from bandstep.extensions import db
from bandstep.schools.models import User
from dev.factories.schools import create_mentor, create_school, create_student, get_credentials


def create_pair(has_mentor: bool = True) -> dict[str, Any]:
    """Create a school with a new student and a mentor."""
    school = create_school()
    mentor = create_mentor(school)
    student = create_student(school, mentor=mentor if has_mentor else None)
    return {"student": describe_account(student), "mentor": describe_account(mentor)}


def disable_user(user_id: str) -> None:
    get_user(user_id).is_disabled = True
    db.session.commit()


def revoke_sessions(user_id: str) -> None:
    revoke_user_sessions(get_user(user_id))
    db.session.commit()


def describe_account(user: User) -> dict[str, str]:
    """Return the Account that e2e/support/fixtures.ts signs in with."""
    return {"id": str(user.id), **get_credentials(user)}


def get_user(user_id: str) -> User:
    return db.session.get_one(User, UUID(user_id))
