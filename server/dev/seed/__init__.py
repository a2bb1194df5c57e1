"""The sample school of `npm run dev`. Its logins are listed in dev/README.md."""

import shutil

from sqlalchemy import delete, select

from bandstep.extensions import db
from bandstep.schools.models import School, User
from bandstep.storage import get_recording_directory
from dev.factories.administrators import create_administrator
from dev.factories.schools import create_school
from dev.seed.classroom import seed_classes, seed_conversations, seed_feedback
from dev.seed.users import seed_users

SCHOOL_CODE = "HARBOUR"
# The factories commit as they go, so the school has this code until it is complete.
UNFINISHED_SCHOOL_CODE = "HARBOUR-UNFINISHED"


def seed_school() -> None:
    """Create the sample school, unless it exists. It replaces what an interrupted run left."""
    if db.session.scalar(select(School).where(School.code == SCHOOL_CODE)):
        return
    _delete_unfinished_school()
    school = create_school(code=UNFINISHED_SCHOOL_CODE)
    create_administrator(school)
    users = seed_users(school)
    seed_feedback(users)
    seed_classes(school, users)
    seed_conversations(users)
    school.code = SCHOOL_CODE
    db.session.commit()


def _delete_unfinished_school() -> None:
    is_unfinished = School.code == UNFINISHED_SCHOOL_CODE
    for user_id in db.session.scalars(select(User.id).join(User.school).where(is_unfinished)):
        shutil.rmtree(get_recording_directory(user_id), ignore_errors=True)
    db.session.execute(delete(School).where(is_unfinished))
    db.session.commit()
