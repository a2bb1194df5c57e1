from marshmallow import fields

from bandstep.consents.models import ConsentKind
from bandstep.schemas import ApiSchema, EnumField, TextField


class ConsentSchema(ApiSchema):
    user_id = fields.UUID(required=True)
    kind = EnumField(ConsentKind, required=True)
    granted = fields.Boolean(required=True)
    text_version = fields.String(required=True, allow_none=True)
    changed_at = fields.DateTime(required=True, allow_none=True)
    current_text_version = fields.String(required=True)


class ConsentPathSchema(ApiSchema):
    kind = EnumField(ConsentKind, required=True)


class ConsentUpdateSchema(ApiSchema):
    granted = fields.Boolean(required=True)
    text_version = TextField(max_length=40)
