"""Filters accounts for the console's tables, and reads which of their rows are selected."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from flask import flash, request
from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import aliased

from bandstep.admin.guard import get_school_id
from bandstep.admin.paging import TablePage, fetch_search_page, fetch_table_page
from bandstep.admin.text import normalize_line
from bandstep.extensions import db
from bandstep.schools.identifiers import normalize_search_text, normalize_username
from bandstep.schools.models import ClassMembership, Role, SchoolClass, User

IS_ACTIVE_STUDENT = and_(User.role == Role.STUDENT, ~User.is_disabled)
IS_ACTIVE_MENTOR = and_(User.role == Role.MENTOR, ~User.is_disabled)

_MAX_SEARCH_WORD_COUNT = 8
_CONDITION_BY_STATUS = {"active": ~User.is_disabled, "disabled": User.is_disabled.is_(True)}


def select_joined_class_names(separator: str) -> Select[str]:
    """Return a subquery on User: the names of the user's classes in order, as one string."""
    names = func.aggregate_strings(SchoolClass.name, separator).aggregate_order_by(SchoolClass.name)
    return select(names).join(ClassMembership).where(ClassMembership.user_id == User.id)


_Mentor = aliased(User)
_MENTOR_NAME = select(_Mentor.display_name).where(_Mentor.id == User.mentor_id)
_ACCOUNT_STATEMENT = select(
    User.id,
    User.display_name,
    User.username,
    User.role,
    User.is_disabled,
    User.target_band,
    _MENTOR_NAME.label("mentor_name"),
    select_joined_class_names(", ").label("class_names"),
).order_by(User.search_name, User.id)


def select_accounts(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select the table rows of the accounts that match conditions, ordered by name."""
    return _ACCOUNT_STATEMENT.where(*conditions)


def fetch_account_page(*conditions: ColumnElement[bool]) -> TablePage:
    """Return a page of the accounts that match the request's filter and conditions."""
    # Paging by id first stops PostgreSQL from running the subqueries of every skipped row.
    id_statement = select_accounts(_read_account_filter(), *conditions).with_only_columns(User.id)
    fetch_page = fetch_search_page if request.args.get("q") else fetch_table_page
    page = fetch_page(id_statement)
    rows = db.session.execute(select_accounts(User.id.in_([row.id for row in page.items])))
    return replace(page, items=rows.all())


def build_member_filter(class_id: UUID) -> ColumnElement[bool]:
    """Return a condition on User: the members of a class."""
    return User.id.in_(select(ClassMembership.user_id).filter_by(class_id=class_id))


def _read_account_filter() -> ColumnElement[bool]:
    """Return a condition on User: the school's accounts that match the request's query string."""
    arguments = request.args
    words = normalize_line(arguments.get("q")).split()[:_MAX_SEARCH_WORD_COUNT]
    conditions = [User.school_id == get_school_id(), *map(_build_word_filter, words)]
    if role := arguments.get("role", type=Role):
        conditions.append(User.role == role)
    if class_id := arguments.get("class", type=UUID):
        conditions.append(build_member_filter(class_id))
    if mentor_id := arguments.get("mentor", type=UUID):
        conditions.append(User.mentor_id == mentor_id)
    if arguments.get("mentor") == "none":
        conditions.append(User.mentor_id.is_(None))
    if arguments.get("status") in _CONDITION_BY_STATUS:
        conditions.append(_CONDITION_BY_STATUS[arguments["status"]])
    return and_(*conditions)


def read_selected_ids(*conditions: ColumnElement[bool]) -> list[UUID]:
    """Return the ids of the ticked accounts that match the request's filter and conditions.

    The "all pages" box selects every match. An empty selection flashes an error.
    """
    statement = select(User.id).where(_read_account_filter(), *conditions)
    if "all_pages" not in request.form:
        statement = statement.where(User.id.in_(request.form.getlist("user_id", type=UUID)))
    user_ids = list(db.session.scalars(statement))
    if not user_ids:
        flash("Tick at least one account first.", "error")
    return user_ids


def _build_word_filter(word: str) -> ColumnElement[bool]:
    return or_(
        User.search_name.contains(normalize_search_text(word) or word, autoescape=True),
        User.username.contains(normalize_username(word), autoescape=True),
    )
