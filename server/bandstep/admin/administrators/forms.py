from flask_wtf import FlaskForm
from wtforms import Field, PasswordField, ValidationError
from wtforms.form import BaseForm
from wtforms.validators import EqualTo, InputRequired, StopValidation

from bandstep.admin.administrators.service import MIN_PASSWORD_LENGTH, parse_password
from bandstep.admin.forms import LineField
from bandstep.admin.guard import get_administrator
from bandstep.auth.passwords import MAX_PASSWORD_LENGTH, verify_password
from bandstep.schemas import UNSTORABLE_CHARACTER_PATTERN


def _validate_hashable(_form: BaseForm, field: Field) -> None:
    if len(field.data) > MAX_PASSWORD_LENGTH or UNSTORABLE_CHARACTER_PATTERN.search(field.data):
        raise StopValidation(f"Use at most {MAX_PASSWORD_LENGTH} printable characters.")


_PASSWORD_VALIDATORS = (InputRequired("Fill in this field."), _validate_hashable)


class SignInForm(FlaskForm):
    school_code = LineField("School code")
    username = LineField("Username")
    password = PasswordField("Password", _PASSWORD_VALIDATORS)


class PasswordChangeForm(FlaskForm):
    current_password = PasswordField("Current password", _PASSWORD_VALIDATORS)
    new_password = PasswordField(
        "New password",
        _PASSWORD_VALIDATORS,
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
    )
    repeated_password = PasswordField(
        "Repeat the new password", [EqualTo("new_password", "The two passwords are different.")]
    )

    def validate_current_password(self, field: Field) -> None:
        if not verify_password(field.data, get_administrator().password_hash):
            raise ValidationError("This is not your current password.")

    def validate_new_password(self, field: Field) -> None:
        try:
            parse_password(field.data)
        except ValueError as error:
            raise ValidationError(str(error)) from error
