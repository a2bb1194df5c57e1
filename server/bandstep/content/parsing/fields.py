"""The base schema and field types of content documents."""

from collections.abc import Callable, Mapping
from typing import Any, ClassVar

from marshmallow import Schema, ValidationError, fields, post_load, validate

from bandstep.schemas import TextField

MAX_TEXT_LENGTH = 20_000
# `<group id>.<item id>` must fit the 128 characters of a slug in a URL.
MAX_ID_LENGTH = 63


class ValueSchema(Schema):
    """A schema that loads into value_class, whose parameters are its fields."""

    value_class: ClassVar[Callable[..., Any]]

    @post_load
    def build_value(self, data: dict[str, Any], **_kwargs: Any) -> Any:
        return type(self).value_class(**data)


class IdField(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        pattern_validator = validate.Regexp(
            r"[a-z0-9]+(-[a-z0-9]+)*\Z", error="Must be lower-case words joined by hyphens."
        )
        super().__init__(validate=[pattern_validator, validate.Length(max=MAX_ID_LENGTH)], **kwargs)


class ProseField(TextField):
    """Text that is not blank. Outer whitespace is removed, and inner line breaks are kept."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=MAX_TEXT_LENGTH, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).strip()


class CountField(fields.Integer):
    def __init__(self, *, minimum: int = 1, maximum: int, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(minimum, maximum), **kwargs)


class SequenceField(fields.List[Any]):
    """A list that loads as a tuple."""

    def __init__(
        self,
        element_field: fields.Field[Any],
        *,
        min_length: int = 1,
        max_length: int | None = None,
        **kwargs: Any,
    ) -> None:
        super().__init__(element_field, validate=validate.Length(min_length, max_length), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> Any:
        return tuple(super()._deserialize(*args, **kwargs))


class VariantField(fields.Field[Any]):
    """A mapping whose value for the discriminator key selects its schema."""

    def __init__(self, discriminator: str, schemas: Mapping[Any, Schema], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.discriminator = discriminator
        self.schemas = schemas

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> Any:
        if not isinstance(value, dict):
            raise ValidationError("Must be a mapping.")
        schema = self.schemas.get(str(value.get(self.discriminator)))
        if schema is None:
            message = f"Must be one of: {', '.join(self.schemas)}."
            raise ValidationError({self.discriminator: [message]})
        return schema.load(value)
