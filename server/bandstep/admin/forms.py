"""Form parts that every area shares."""

from collections.abc import Callable, Iterable, Sequence
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import UUID

from flask import render_template
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from markupsafe import Markup
from wtforms import SelectChoice, SelectField, StringField
from wtforms.widgets import html_params

from bandstep.admin.options import render_options
from bandstep.admin.text import normalize_line

ValueT = TypeVar("ValueT")


class LineField(StringField):
    """One line of text, converted by parse. A ValueError from parse is the field's error.

    The data of a blank field is None. After a submit, the field shows what was typed.
    """

    data: Any

    def __init__(
        self,
        label: str,
        parse: Callable[[str], object] = str,
        is_required: bool = True,
        **kwargs: Any,
    ) -> None:
        super().__init__(label, **kwargs)
        self._parse = parse
        self.flags.required = is_required

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = normalize_line(valuelist[0]) if valuelist else ""
        self.data = None
        if text:
            self.data = self._parse(text)
        elif self.flags.required:
            raise ValueError("Fill in this field.")

    def _value(self) -> str:
        if self.raw_data:
            return normalize_line(self.raw_data[0])
        return "" if self.data is None else str(self.data)


class RecordSelectField(SelectField):
    """An optional choice of one class or mentor. The form sets records to their ids and labels."""

    def __init__(self, label: str, blank_label: str, **kwargs: Any) -> None:
        self.blank_label = blank_label
        self.records: Sequence[tuple[UUID, str]] = []
        super().__init__(
            label,
            choices=lambda: build_choices(self.records, blank_label),
            coerce=allow_blank(UUID),
            widget=_render_record_select,
            **kwargs,
        )


def _render_record_select(field: RecordSelectField, **attributes: Any) -> Markup:
    options = render_options([("", field.blank_label), *field.records], field.data)
    parameters = html_params(id=field.id, name=field.name, **attributes)
    return Markup(f"<select {parameters}>{options}</select>")


def build_choices(
    labelled_values: Iterable[tuple[object, str]], blank_label: str | None = None
) -> list[SelectChoice]:
    """Return a select field's choices, after a blank one if blank_label is given."""
    choices = [SelectChoice(str(value), label) for value, label in labelled_values]
    return [SelectChoice("", blank_label), *choices] if blank_label else choices


def allow_blank(convert: Callable[[str], ValueT]) -> Callable[[object], ValueT | None]:
    """Return a select field's coerce function, which turns the blank option into None."""
    return lambda value: convert(str(value)) if value else None


def render_form(template_name: str, form: FlaskForm, **context: Any) -> ResponseReturnValue:
    """Render a page that holds form, with status 422 if it has errors."""
    status = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
    return render_template(template_name, form=form, **context), status
