from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from bandstep.reports.schemas import ReportSummarySchema
from bandstep.schemas import ApiErrorSchema, ApiSchema, TextField
from bandstep.schools.schemas import UserSummarySchema

MAX_MESSAGE_LENGTH = 4000
MAX_QUOTE_LENGTH = 1000

_SEQUENCE_RANGE = validate.Range(0, 2**31 - 1)


class ChatMessageSchema(ApiSchema):
    channel_id = fields.UUID(required=True)
    sequence = fields.Integer(required=True)
    sender_id = fields.UUID(required=True)
    client_id = fields.String(required=True)
    text = fields.String(required=True)
    quoted_text = fields.String(required=True, allow_none=True)
    report = fields.Nested(ReportSummarySchema, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class ChatPartnerSchema(UserSummarySchema):
    search_name = fields.String(required=True)


class ChatChannelSchema(ApiSchema):
    id = fields.UUID(required=True)
    student_id = fields.UUID(required=True)
    mentor_id = fields.UUID(required=True)
    partner = fields.Nested(ChatPartnerSchema, required=True)
    is_read_only = fields.Boolean(required=True)
    last_message = fields.Nested(ChatMessageSchema, required=True, allow_none=True)
    last_message_at = fields.DateTime(required=True, allow_none=True)
    unread_count = fields.Integer(required=True)
    read_up_to = fields.Integer(required=True)
    partner_read_up_to = fields.Integer(required=True)


class MessageQuerySchema(ApiSchema):
    before = fields.Integer(validate=_SEQUENCE_RANGE)
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class ChannelReferenceSchema(ApiSchema):
    """The payload of `typing` from a client."""

    channel_id = fields.UUID(required=True)


class MessageSubmissionSchema(ChannelReferenceSchema):
    """The payload of `message:send`."""

    client_id = TextField(min_length=1, max_length=64, required=True)
    text = TextField(max_length=MAX_MESSAGE_LENGTH, required=True)
    quoted_text = TextField(min_length=1, max_length=MAX_QUOTE_LENGTH, allow_none=True)
    assessment_id = fields.UUID(allow_none=True)

    @validates_schema
    def _validate_content(self, submission: dict[str, Any], **_options: Any) -> None:
        if not submission["text"].strip() and not submission.get("assessment_id"):
            raise ValidationError("Must not be blank unless assessmentId is given.", "text")


class ReadMarkSchema(ChannelReferenceSchema):
    """The payload of `read` from a client. upTo is a message's sequence."""

    up_to = fields.Integer(required=True, strict=True, validate=_SEQUENCE_RANGE)


class AcknowledgementSchema(ApiSchema):
    """The reply to a client's event. A refusal has error; an accepted send has message."""

    status = fields.Integer(required=True)
    error = fields.Nested(ApiErrorSchema)
    message = fields.Nested(ChatMessageSchema)


class NewMessageEventSchema(ChatMessageSchema):
    sender_name = fields.String(required=True)


class TypingEventSchema(ChannelReferenceSchema):
    user_id = fields.UUID(required=True)


class ReadEventSchema(ReadMarkSchema):
    user_id = fields.UUID(required=True)


SOCKET_SCHEMAS = (
    AcknowledgementSchema,
    ChannelReferenceSchema,
    MessageSubmissionSchema,
    NewMessageEventSchema,
    ReadEventSchema,
    ReadMarkSchema,
    TypingEventSchema,
)
