"""Calendar dates in a school's time zone."""

from datetime import date, timedelta

from bandstep.clock import get_current_time
from bandstep.errors import InvalidFieldError
from bandstep.schools.models import School

MAX_DAYS_AHEAD = 730


def get_school_date(school: School) -> date:
    """Return today's date in school's time zone."""
    return get_current_time().astimezone(school.zone_info).date()


def validate_upcoming_date(school: School, field_name: str, value: date) -> None:
    """Raise InvalidFieldError unless value is from today to MAX_DAYS_AHEAD days later."""
    first_date = get_school_date(school)
    last_date = first_date + timedelta(days=MAX_DAYS_AHEAD)
    if not first_date <= value <= last_date:
        message = f"{field_name} must be from {first_date} to {last_date}, not {value}."
        raise InvalidFieldError(field_name, "date_out_of_range", message)
