from marshmallow import fields

from bandstep.schemas import ApiSchema, BandField, EnumField
from bandstep.schools.models import MIN_TARGET_BAND, Language, Role


class SchoolSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    code = fields.String(required=True)
    time_zone = fields.String(required=True)


class UserSummarySchema(ApiSchema):
    id = fields.UUID(required=True)
    display_name = fields.String(required=True)


class UserSchema(UserSummarySchema):
    school_id = fields.UUID(required=True)
    school = fields.Nested(SchoolSchema, required=True)
    role = EnumField(Role, required=True)
    username = fields.String(required=True)
    email = fields.String(required=True, allow_none=True)
    is_mail_enabled = fields.Boolean(required=True)
    ui_language = EnumField(Language, required=True)
    target_band = BandField(minimum=MIN_TARGET_BAND, required=True)
    test_date = fields.Date(required=True, allow_none=True)
    mentor_id = fields.UUID(required=True, allow_none=True)
    mentor = fields.Nested(UserSummarySchema, required=True, allow_none=True)
