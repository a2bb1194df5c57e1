from marshmallow import fields

from bandstep.auth.passwords import MAX_PASSWORD_LENGTH
from bandstep.schemas import ApiSchema, EnumField, TextField
from bandstep.schools.models import Language
from bandstep.schools.schemas import UserSchema


class CredentialsSchema(ApiSchema):
    school_code = TextField(max_length=100, required=True)
    username = TextField(max_length=100, required=True)
    password = TextField(max_length=MAX_PASSWORD_LENGTH, required=True)
    ui_language = EnumField(Language)


class SessionTokensSchema(ApiSchema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)


class ProfileUpdateSchema(ApiSchema):
    ui_language = EnumField(Language)
    is_mail_enabled = fields.Boolean()


class SocketHandshakeSchema(ApiSchema):
    token = TextField(max_length=2000, required=True)
