"""Numbered pages for the console's tables."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Any

from flask import request
from sqlalchemy import Select, func

from bandstep.extensions import db

PAGE_SIZE = 25


@dataclass(frozen=True)
class TablePage:
    items: Sequence[Any]
    offset: int
    total_count: int

    @property
    def number(self) -> int:
        return self.offset // PAGE_SIZE + 1

    @property
    def page_count(self) -> int:
        return _count_pages(self.total_count)


def fetch_table_page(statement: Select[*tuple[Any, ...]]) -> TablePage:
    """Return the rows of statement on the page that the request asks for."""
    count_statement = statement.with_only_columns(func.count(), maintain_column_froms=True)
    total_count = db.session.execute(count_statement.order_by(None)).scalar_one()
    offset = _read_offset(total_count)
    rows = db.session.execute(statement.offset(offset).limit(PAGE_SIZE)).all()
    return TablePage(rows, offset, total_count)


def fetch_search_page(statement: Select[*tuple[Any, ...]]) -> TablePage:
    """Like fetch_table_page, but the first page evaluates a slow filter once instead of twice."""
    if "page" in request.args:
        return fetch_table_page(statement)
    total_count = func.count().over().label("total_count")
    rows = db.session.execute(statement.add_columns(total_count).limit(PAGE_SIZE)).all()
    return TablePage(rows, 0, rows[0].total_count if rows else 0)


def slice_table_page(items: Sequence[Any]) -> TablePage:
    """Return the items on the page that the request asks for."""
    offset = _read_offset(len(items))
    return TablePage(items[offset : offset + PAGE_SIZE], offset, len(items))


def _read_offset(total_count: int) -> int:
    """A page number that is out of range gives the nearest page."""
    page_number = request.args.get("page", default=1, type=int)
    return (min(max(page_number, 1), _count_pages(total_count)) - 1) * PAGE_SIZE


def _count_pages(total_count: int) -> int:
    return max(1, ceil(total_count / PAGE_SIZE))
