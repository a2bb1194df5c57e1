"""Renders the lists that have an entry for each of a school's classes or mentors.

With hundreds of entries, a template loop or a WTForms widget takes longer than the rest of a page.
"""

from collections.abc import Iterable
from html import escape
from uuid import UUID

from markupsafe import Markup


def render_options(choices: Iterable[tuple[object, str]], selected_value: object = None) -> Markup:
    """Return an <option> for each value and label in choices."""
    selected_text = "" if selected_value is None else str(selected_value)
    options = []
    for value, label in choices:
        text = str(value)
        selected = " selected" if text == selected_text else ""
        options.append(f'<option value="{escape(text)}"{selected}>{escape(label)}</option>')
    return Markup("".join(options))


def render_checkboxes(name: str, options: Iterable[tuple[UUID, str, bool]]) -> Markup:
    """Return a checkbox called name for each id, label and checked state in options."""
    start_tags = f'<label class="check"><input type="checkbox" name="{escape(name)}"'
    checkboxes = [
        f'{start_tags} value="{value}"{" checked" if is_checked else ""}>{escape(label)}</label>'
        for value, label, is_checked in options
    ]
    return Markup("".join(checkboxes))
