from uuid import UUID

from flask_wtf import FlaskForm
from wtforms import Field, SelectField, ValidationError
from wtforms.widgets import DateInput, EmailInput

from bandstep.admin.accounts.dates import parse_date
from bandstep.admin.accounts.fields import TARGET_BANDS, parse_email, parse_name, parse_username
from bandstep.admin.accounts.service import AccountDetails, find_account
from bandstep.admin.classes.service import list_class_choices
from bandstep.admin.forms import LineField, RecordSelectField, build_choices
from bandstep.admin.pairings.service import list_mentor_choices
from bandstep.schools.models import DEFAULT_TARGET_BAND, Role, User


class AccountForm(FlaskForm):
    display_name = LineField("Name", parse_name)
    username = LineField("Username", parse_username, description="Used to sign in to the app.")
    role = SelectField(
        "Role", choices=build_choices((role, role.title()) for role in Role), coerce=Role
    )
    email = LineField(
        "Email address (optional)",
        parse_email,
        is_required=False,
        description="For notifications only.",
        widget=EmailInput(),
    )
    mentor_id = RecordSelectField("Mentor", "No mentor")
    target_band = SelectField(
        "Target band",
        choices=build_choices((band, str(band)) for band in TARGET_BANDS),
        coerce=float,
        default=DEFAULT_TARGET_BAND,
    )
    test_date = LineField("Test date (optional)", parse_date, is_required=False, widget=DateInput())

    def __init__(self, school_id: UUID, user: User | None = None) -> None:
        super().__init__(obj=user)
        self._school_id = school_id
        self._user = user
        self.mentor_id.records = [
            choice for choice in list_mentor_choices(school_id) if not user or choice[0] != user.id
        ]

    def validate_username(self, field: Field) -> None:
        if field.data and find_account(self._school_id, field.data) not in (None, self._user):
            raise ValidationError("Another account has this username.")

    def build_details(self) -> AccountDetails:
        return AccountDetails(
            display_name=self.display_name.data,
            username=self.username.data,
            role=self.role.data,
            email=self.email.data,
            mentor_id=self.mentor_id.data if self.role.data is Role.STUDENT else None,
            target_band=self.target_band.data,
            test_date=self.test_date.data,
        )


class NewAccountForm(AccountForm):
    class_id = RecordSelectField("Class", "No class")

    def __init__(self, school_id: UUID) -> None:
        super().__init__(school_id)
        self.class_id.records = list_class_choices(school_id)
