from flask_wtf import FlaskForm
from wtforms import Field, ValidationError

from bandstep.admin.forms import LineField
from bandstep.schools.identifiers import normalize_username
from bandstep.schools.models import User


class ErasureForm(FlaskForm):
    confirmation = LineField("Type the username to confirm")

    def __init__(self, student: User) -> None:
        super().__init__()
        self._username = student.username

    def validate_confirmation(self, field: Field) -> None:
        if field.data and normalize_username(field.data) != self._username:
            raise ValidationError(f"Type {self._username} to erase this student.")
