"""Reads a test date as people and spreadsheets write it, and never guesses between two readings."""

import re
import unicodedata
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, timedelta
from enum import StrEnum

from babel.dates import get_month_names

from bandstep.admin.text import format_date, quote_text

_FIRST_YEAR, _LAST_YEAR = 2000, 2099
_MAX_TEXT_LENGTH = 60
_EXCEL_EPOCH = date(1899, 12, 30)
# In a Japanese era, year 10 is not 2010.
_ERA_YEAR_PATTERN = re.compile(r"令和|R\d")
_TIME_PATTERN = re.compile(r"[t\s]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?(\s?[+-]\d{2}:?\d{2})?")
_MONTH_BY_NAME = {"sept": 9, "sep": 9} | {
    name.lower().rstrip("."): number
    for locale in ("en", "es")
    for names in (
        get_month_names("wide", locale=locale),
        get_month_names("abbreviated", locale=locale),
    )
    for number, name in names.items()
}


class DateOrder(StrEnum):
    """The order of the day, month and year in a date that is written with numbers only."""

    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"
    YEAR_FIRST = "ymd"


def parse_date(text: str, order: DateOrder | None = None) -> date:
    """Return the date in text. order settles an ambiguous one; without it, raise ValueError."""
    readings = _find_readings(text)
    dates = sorted(set(readings.values()))
    if not dates:
        raise ValueError(f"{quote_text(text)} is not a date. Write it like 2027-03-20.")
    if len(dates) == 1:
        return dates[0]
    if order in readings:
        return readings[order]
    raise ValueError(
        f"{quote_text(text)} is ambiguous: it could be {' or '.join(map(format_date, dates))}. "
        f"Write it as {' or '.join(map(date.isoformat, dates))}."
    )


def infer_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the only order in which all the dates in texts can be read, if there is one."""
    orders = set(DateOrder)
    for text in texts:
        orders &= set(_find_readings(text)) or orders
    return orders.pop() if len(orders) == 1 else None


def _find_readings(text: str) -> dict[DateOrder, date]:
    """Return what text means in each order. A self-evident date means the same in all of them."""
    if len(text) > _MAX_TEXT_LENGTH or _ERA_YEAR_PATTERN.match(text):
        return {}
    text = _TIME_PATTERN.sub(" ", unicodedata.normalize("NFKC", text).lower()).strip()
    numbers = re.findall(r"\d+", text)
    words = re.findall(r"[^\W\d]+", text)
    months = [_MONTH_BY_NAME[word] for word in words if word in _MONTH_BY_NAME]
    if len(numbers) == 3 and not months:
        stated_order = _find_stated_order(numbers, words)
        readings = {order: _read_numbers(numbers, stated_order or order) for order in DateOrder}
    elif len(numbers) == 2 and len(months) == 1:
        readings = dict.fromkeys(DateOrder, _read_named_month(numbers, months[0]))
    else:
        readings = dict.fromkeys(DateOrder, _read_single_number(text))
    return {
        order: value
        for order, value in readings.items()
        if value and _FIRST_YEAR <= value.year <= _LAST_YEAR
    }


def _find_stated_order(numbers: list[str], words: list[str]) -> DateOrder | None:
    if len(numbers[0]) == 4 or words[:1] in (["年"], ["년"]):
        return DateOrder.YEAR_FIRST
    return DateOrder.DAY_FIRST if {"tháng", "thg"} & set(words) else None


def _read_named_month(numbers: list[str], month: int) -> date | None:
    order = DateOrder.YEAR_FIRST if len(numbers[0]) == 4 else DateOrder.DAY_FIRST
    return _read_numbers([numbers[0], str(month), numbers[1]], order)


def _read_single_number(text: str) -> date | None:
    """Read 20270320, or the serial number of a date cell that has lost its format."""
    if re.fullmatch(r"\d{8}", text):
        return _read_numbers([text[:4], text[4:6], text[6:]], DateOrder.YEAR_FIRST)
    return _EXCEL_EPOCH + timedelta(days=int(text)) if re.fullmatch(r"\d{5}", text) else None


def _read_numbers(numbers: list[str], order: DateOrder) -> date | None:
    year, month, day = (numbers[order.index(letter)] for letter in "ymd")
    with suppress(ValueError, OverflowError):
        return date(int(year) + (_FIRST_YEAR if len(year) == 2 else 0), int(month), int(day))
    return None
