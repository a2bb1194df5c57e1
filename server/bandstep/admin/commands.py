"""`flask school`: creates schools and administrators. Passwords are prompted for, never passed."""

import re
from collections.abc import Callable
from zoneinfo import available_timezones

import click
from flask.cli import AppGroup
from sqlalchemy import select

from bandstep.admin.accounts.fields import parse_name, parse_username
from bandstep.admin.administrators import service
from bandstep.admin.text import normalize_line
from bandstep.extensions import db
from bandstep.schools.identifiers import normalize_school_code
from bandstep.schools.models import School

school_commands = AppGroup("school", help="Create schools and their administrators.")


def _parse_school_code(text: str) -> str:
    code = normalize_school_code(text)
    if not re.fullmatch(r"[A-Z0-9-]{2,20}", code):
        raise ValueError("Use 2 to 20 letters, digits or hyphens.")
    return code


def _parse_time_zone(text: str) -> str:
    if text not in available_timezones():
        raise ValueError(f"{text!r} is not an IANA time zone such as Asia/Seoul.")
    return text


def _parse_typed_name(text: str) -> str:
    return parse_name(normalize_line(text))


def _build_option(
    name: str, prompt: str, parse: Callable[[str], str]
) -> Callable[[Callable[..., None]], Callable[..., None]]:
    return click.option(name, prompt=prompt, help=f"{prompt}.", type=parse, metavar="TEXT")


_code_option = _build_option("--code", "School code", _parse_school_code)
_username_option = _build_option("--username", "Administrator's username", parse_username)
_display_name_option = _build_option("--display-name", "Administrator's name", _parse_typed_name)


@school_commands.command("create")
@_build_option("--name", "School name", _parse_typed_name)
@_code_option
@_build_option("--time-zone", "Time zone, such as Asia/Seoul", _parse_time_zone)
@_username_option
@_display_name_option
def create_school(name: str, code: str, time_zone: str, username: str, display_name: str) -> None:
    """Create a school and its first administrator."""
    if _find_school(code):
        raise click.ClickException(f"A school with code {code} already exists.")
    school = School(name=name, code=code, time_zone=time_zone)
    service.create_administrator(school, username, display_name, _prompt_for_password())
    db.session.commit()
    click.echo(f"Created {name}. Sign in at /admin with school code {code} as {username}.")


@school_commands.command("add-administrator")
@_code_option
@_username_option
@_display_name_option
def add_administrator(code: str, username: str, display_name: str) -> None:
    """Add an administrator to a school."""
    school = _find_school(code)
    if school is None:
        raise click.ClickException(f"No school has code {code}.")
    if service.find_administrator(code, username):
        raise click.ClickException(f"School {code} already has the administrator {username}.")
    service.create_administrator(school, username, display_name, _prompt_for_password())
    db.session.commit()
    click.echo(f"Added the administrator {username} to {school.name}.")


@school_commands.command("reset-password")
@_code_option
@_username_option
def reset_password(code: str, username: str) -> None:
    """Set an administrator's password, and end their sessions."""
    administrator = service.find_administrator(code, username)
    if administrator is None:
        raise click.ClickException(f"School {code} has no administrator {username}.")
    service.reset_password(administrator, _prompt_for_password())
    db.session.commit()
    click.echo(f"Reset the password of {username}.")


def _prompt_for_password() -> str:
    password: str = click.prompt(
        f"Password (at least {service.MIN_PASSWORD_LENGTH} characters)",
        hide_input=True,
        confirmation_prompt=True,
        type=click.types.FuncParamType(service.parse_password),
    )
    return password


def _find_school(code: str) -> School | None:
    return db.session.scalar(select(School).filter_by(code=code))
