"""flask-smorest set-up: blueprints, the OpenAPI document and error responses."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask, current_app, request
from flask.typing import ResponseReturnValue
from flask_smorest import Api, Blueprint
from marshmallow.fields import Field
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge
from werkzeug.routing import BaseConverter

from bandstep.errors import ApiError, convert_http_exception
from bandstep.json_body import ArgumentsParser, read_json_body
from bandstep.schemas import ApiErrorSchema, ApiSchema, EnumField, convert_to_camel_case

# What a multipart body adds to its file: boundaries, headers and small fields.
MULTIPART_OVERHEAD_BYTES = 4096


class ApiBlueprint(Blueprint):
    """A blueprint whose operationIds are its view functions' names in camelCase.

    socket_schemas are the feature's Socket.IO payloads, which openapi.json also lists.
    """

    ARGUMENTS_PARSER = ArgumentsParser()

    def __init__(
        self, name: str, import_name: str, socket_schemas: tuple[type[ApiSchema], ...] = ()
    ) -> None:
        super().__init__(name, import_name)
        self.socket_schemas = socket_schemas

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        add_operation_id = self.doc(operationId=convert_to_camel_case(view_func.__name__))
        super().add_url_rule(rule, endpoint, add_operation_id(view_func), **options)


class SlugConverter(BaseConverter):
    """Matches a content id in a URL: `<slug:drill_id>`."""

    regex = r"[a-z0-9][a-z0-9._-]{0,127}"


class _NamedEnumConverter(OpenAPIConverter):
    """Writes each enum once, as a component, so that the generated client has a type for it."""

    def field2property(self, field: Field[Any]) -> dict[str, Any]:
        if not isinstance(field, EnumField):
            return super().field2property(field)
        name = field.enum.__name__
        if name not in self.spec.components.schemas:
            values = [member.value for member in field.enum]
            self.spec.components.schema(name, {"type": "string", "enum": values})
        reference = {"$ref": f"#/components/schemas/{name}"}
        return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference


class _NamedEnumPlugin(MarshmallowPlugin):
    Converter = _NamedEnumConverter


class _BandstepApi(Api):
    ERROR_SCHEMA = ApiErrorSchema

    def handle_http_exception(self, error: HTTPException) -> ResponseReturnValue:
        api_error = convert_http_exception(error)
        headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
        return api_error.build_body(), api_error.status, headers


def init_api(app: Flask, blueprints: list[ApiBlueprint]) -> None:
    """Register blueprints and the JSON error handlers on app."""
    app.url_map.converters["slug"] = SlugConverter
    api = _BandstepApi(
        app,
        spec_kwargs={
            "title": "Bandstep API",
            "version": "1",
            "openapi_version": "3.1.0",
            "marshmallow_plugin": _NamedEnumPlugin(),
            "security": [{"bearerToken": []}],
        },
    )
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    api.register_converter(
        SlugConverter, lambda _: {"type": "string", "pattern": f"^{SlugConverter.regex}$"}
    )
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
        for schema in blueprint.socket_schemas:
            api.ma_plugin.converter.resolve_nested_schema(schema)
    app.before_request(read_json_body)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def _handle_api_error(error: ApiError) -> ResponseReturnValue:
    return error.build_body(), error.status


def _handle_oversized_body(_error: RequestEntityTooLarge) -> ResponseReturnValue:
    message = f"The request body exceeds {request.max_content_length} bytes."
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    return _handle_api_error(ApiError(status, "body_too_large", message, {"body": [message]}))


def _handle_database_outage(error: exc.SQLAlchemyError) -> ResponseReturnValue:
    current_app.logger.error("PostgreSQL is unavailable: %s", error)
    return _handle_api_error(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "server_error", "The database is unavailable.")
    )
