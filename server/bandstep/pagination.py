"""Cursor pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from marshmallow import fields, validate
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from bandstep.errors import InvalidFieldError
from bandstep.extensions import db
from bandstep.schemas import ApiSchema, TextField

ItemT = TypeVar("ItemT")


class InvalidCursorError(InvalidFieldError):
    def __init__(self) -> None:
        message = "cursor is not the nextCursor of an earlier page."
        super().__init__("cursor", "validation_failed", message)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


class PageQuerySchema(ApiSchema):
    cursor = TextField(max_length=200)
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class PageSchema(ApiSchema):
    """Base class of a page's response schema. A subclass adds `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


def fetch_page(
    statement: Select[ItemT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    limit: int,
    cursor: str | None = None,
) -> Page[ItemT]:
    """Return up to limit rows of statement that follow cursor, by descending time_column."""
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(limit + 1)
    rows = db.session.scalars(statement).all()
    if len(rows) <= limit:
        return Page(rows, None)
    last_row = rows[limit - 1]
    next_cursor = encode_cursor(
        getattr(last_row, time_column.key), getattr(last_row, id_column.key)
    )
    return Page(rows[:limit], next_cursor)


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    """Return the opaque cursor of a row."""
    return urlsafe_b64encode(f"{timestamp.isoformat()} {row_id}".encode()).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    """Return the arguments of encode_cursor, or raise InvalidCursorError."""
    try:
        timestamp, row_id = urlsafe_b64decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id)
    except (OverflowError, ValueError) as error:
        raise InvalidCursorError from error
