from uuid import UUID

from flask_wtf import FlaskForm
from wtforms import Field, ValidationError

from bandstep.admin.accounts.fields import parse_name
from bandstep.admin.classes.service import list_class_choices
from bandstep.admin.forms import LineField
from bandstep.admin.roster.columns import CLASS_SEPARATOR
from bandstep.schools.models import SchoolClass


class ClassForm(FlaskForm):
    name = LineField("Class name", parse_name)

    def __init__(self, school_id: UUID, school_class: SchoolClass | None = None) -> None:
        super().__init__(obj=school_class)
        self._school_id = school_id
        self._class_id = school_class.id if school_class else None

    def validate_name(self, field: Field) -> None:
        typed_name = field.data or ""
        if CLASS_SEPARATOR in typed_name:
            raise ValidationError("Leave out the semicolon. In a roster it separates classes.")
        for class_id, name in list_class_choices(self._school_id):
            if class_id != self._class_id and name.casefold() == typed_name.casefold():
                raise ValidationError("Another class has this name.")
