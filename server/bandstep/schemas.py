"""The base schema and the field types that every feature shares."""

import re
from enum import StrEnum
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from bandstep.scoring.bands import HALF_BAND, MAX_BAND, MIN_BAND

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    """Return the snake_case name in camelCase."""
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class ApiSchema(Schema):
    """A schema whose snake_case fields are camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_obj.data_key or field_name)


class TextField(fields.String):
    """A string from a client: bounded in length and storable. Every request string uses it."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        length_validator = validate.Length(min=min_length, max=max_length)
        super().__init__(validate=[length_validator, _validate_storable], **kwargs)


class EnumField(fields.Enum[Any]):
    """A StrEnum, sent by value. openapi.json names it after enum_class."""

    def __init__(self, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **kwargs)


class BandField(fields.Float):
    """A band from minimum to 9.0 in steps of 0.5."""

    def __init__(self, *, minimum: float = MIN_BAND, **kwargs: Any) -> None:
        super().__init__(
            validate=[validate.Range(minimum, MAX_BAND), _validate_half_step],
            metadata={"multipleOf": HALF_BAND},
            **kwargs,
        )


class ApiErrorSchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), required=True
    )


def _validate_storable(text: str) -> None:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValidationError("Must not contain NUL or a lone surrogate.")


def _validate_half_step(band: float) -> None:
    if not (band * 2).is_integer():
        raise ValidationError("Must be a multiple of 0.5.")
