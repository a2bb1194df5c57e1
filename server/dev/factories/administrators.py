from typing import Any

from bandstep.admin.administrators.models import Administrator
from bandstep.auth.passwords import hash_password
from bandstep.extensions import db
from bandstep.schools.models import School
from dev.factories.schools import PASSWORD


def create_administrator(school: School, **columns: Any) -> Administrator:
    """Create an administrator whose password is PASSWORD. columns override the defaults."""
    defaults = {
        "username": "admin",
        "display_name": "Grace Okafor",
        "password_hash": hash_password(PASSWORD),
    }
    administrator = Administrator(school=school, **defaults | columns)
    db.session.add(administrator)
    db.session.commit()
    return administrator
