"""Listening scripts and the metadata of their audio."""

from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load

from bandstep.content.format.items import AudioClip
from bandstep.content.format.scripts import Audio, Script, ScriptLine, Voice
from bandstep.content.parsing.fields import CountField, ProseField, SequenceField, ValueSchema
from bandstep.schemas import EnumField


class ScriptLineFileSchema(Schema):
    speaker = ProseField(required=True)
    text = ProseField(required=True)
    spoken = ProseField(load_default=None)


class ScriptFileSchema(Schema):
    part = CountField(maximum=4, required=True)
    speakers = fields.Dict(ProseField(), EnumField(Voice), required=True)
    lines = SequenceField(fields.Nested(ScriptLineFileSchema), required=True)

    @post_load
    def build_script(self, data: dict[str, Any], **_kwargs: Any) -> Script:
        lines = tuple(_build_line(data["speakers"], **line) for line in data["lines"])
        return Script(data["part"], lines)


class AudioClipFileSchema(ValueSchema):
    value_class = AudioClip

    start_seconds = fields.Float(required=True)
    end_seconds = fields.Float(required=True)


class AudioFileSchema(ValueSchema):
    value_class = Audio

    script_hash = fields.String(required=True)
    file_hash = fields.String(required=True)
    byte_size = fields.Integer(required=True)
    duration_seconds = fields.Float(required=True)
    is_synthetic = fields.Boolean(required=True)
    clips = SequenceField(fields.Nested(AudioClipFileSchema), required=True)


def _build_line(
    voices: dict[str, Voice], speaker: str, text: str, spoken: str | None
) -> ScriptLine:
    if speaker not in voices:
        raise ValidationError(f"The speaker {speaker!r} has no voice.", "speakers")
    return ScriptLine(speaker, voices[speaker], text, spoken or text)
