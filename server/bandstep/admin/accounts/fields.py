"""The rules for an account's fields, shared by forms, rosters and commands.

Each function takes normalised text, and raises ValueError with a message for the administrator.
"""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email

from bandstep.admin.text import quote_text
from bandstep.schools.identifiers import normalize_username
from bandstep.schools.models import MIN_TARGET_BAND, Role
from bandstep.scoring.bands import BANDS, MAX_BAND

MAX_NAME_LENGTH = 100
MAX_USERNAME_LENGTH = 64
TARGET_BANDS = [band for band in BANDS if band >= MIN_TARGET_BAND]

_USERNAME_PATTERN = re.compile(rf"\w[\w.@-]{{0,{MAX_USERNAME_LENGTH - 1}}}")
_BAND_PATTERN = re.compile(r"(?:band |ielts )?(\d{1,2}(?:[.,]\d+)?(?:e\+0+)?)", re.IGNORECASE)
_ROLE_BY_WORD = {
    **dict.fromkeys(["student", "mentee", "learner", "pupil"], Role.STUDENT),
    **dict.fromkeys(["mentor", "teacher", "tutor", "coach", "instructor"], Role.MENTOR),
}


def is_valid_username(text: str) -> bool:
    return bool(_USERNAME_PATTERN.fullmatch(normalize_username(text)))


def parse_username(text: str) -> str:
    if not is_valid_username(text):
        raise ValueError(
            f"{quote_text(text)} cannot be a username. Use up to {MAX_USERNAME_LENGTH} letters "
            "and digits with no spaces. Dots, hyphens and @ can go between them."
        )
    return normalize_username(text)


def parse_name(text: str) -> str:
    """Check the name of a person, a school, a course or a lesson."""
    if not 1 <= len(text) <= MAX_NAME_LENGTH:
        raise ValueError(f"Use 1 to {MAX_NAME_LENGTH} characters. This has {len(text):,}.")
    return text


def parse_email(text: str) -> str:
    """Refuse a local part that is not ASCII, because send_mail cannot deliver to it."""
    try:
        return validate_email(text, allow_smtputf8=False, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise ValueError(f"{quote_text(text)} is not an email address.") from error


def parse_role(text: str) -> Role:
    role = _ROLE_BY_WORD.get(unicodedata.normalize("NFKC", text).lower().removesuffix("s"))
    if role is None:
        raise ValueError(f"{quote_text(text)} is not a role. Write student or mentor.")
    return role


def parse_target_band(text: str) -> float:
    match = _BAND_PATTERN.fullmatch(unicodedata.normalize("NFKC", text))
    if match and (band := float(match[1].replace(",", "."))) in TARGET_BANDS:
        return band
    raise ValueError(
        f"{quote_text(text)} is not a half band from {MIN_TARGET_BAND} to {MAX_BAND}. "
        "Write a band such as 6.0 or 6.5."
    )
