"""Validates what the model server sends back."""

import json
import re
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from bandstep.ai.client import AiAnnotation, AiError, AiFeedback, FeedbackRequest
from bandstep.ai.prompt import MAX_ANNOTATION_COUNT
from bandstep.schemas import BandField, EnumField, TextField
from bandstep.scoring.criteria import Criterion


class _ReplySchema(Schema):
    class Meta:
        unknown = EXCLUDE


class _TranscriptionSchema(_ReplySchema):
    text = TextField(max_length=20_000, required=True)


class _MessageSchema(_ReplySchema):
    content = fields.String(required=True)


class _ChoiceSchema(_ReplySchema):
    message = fields.Nested(_MessageSchema, required=True)


class _CompletionSchema(_ReplySchema):
    choices = fields.List(fields.Nested(_ChoiceSchema), required=True, validate=validate.Length(1))


class _AnnotationSchema(_ReplySchema):
    quote = TextField(max_length=2000, required=True)
    criterion = EnumField(Criterion, required=True)
    comment = TextField(max_length=500, required=True)
    suggestion = TextField(max_length=500, load_default=None)


class _FeedbackSchema(_ReplySchema):
    bands = fields.Dict(EnumField(Criterion), BandField(), required=True, allow_none=True)
    comment = TextField(min_length=1, max_length=2000, required=True)
    annotations = fields.List(fields.Nested(_AnnotationSchema), required=True)


def parse_transcript(body: bytes) -> str:
    """Return the text in the body of a transcription response, or raise AiError."""
    text: str = _load_json(_TranscriptionSchema(), body)["text"]
    return text.strip()


def parse_feedback(body: bytes, request: FeedbackRequest) -> AiFeedback:
    """Return the feedback in the body of a chat completion, or raise AiError."""
    content = _load_json(_CompletionSchema(), body)["choices"][0]["message"]["content"]
    reply = _load_json(_FeedbackSchema(), content)
    annotations = [_locate_annotation(values, request) for values in reply["annotations"]]
    return AiFeedback(
        bands={} if reply["bands"] is None else _select_bands(reply["bands"], request.criteria),
        comment=reply["comment"],
        annotations=tuple(filter(None, annotations))[:MAX_ANNOTATION_COUNT],
    )


def _load_json(schema: Schema, document: str | bytes) -> Any:
    try:
        return schema.load(json.loads(document))
    except (RecursionError, ValueError) as error:
        raise AiError("The reply is not JSON.") from error
    except ValidationError as error:
        raise AiError(f"The reply has invalid fields: {', '.join(error.messages_dict)}.") from error


def _select_bands(
    bands: dict[Criterion, float], criteria: list[Criterion]
) -> dict[Criterion, float]:
    if missing_criteria := [criterion for criterion in criteria if criterion not in bands]:
        raise AiError(f"The reply has no band for {', '.join(missing_criteria)}.")
    return {criterion: bands[criterion] for criterion in criteria}


def _locate_annotation(values: dict[str, Any], request: FeedbackRequest) -> AiAnnotation | None:
    """Return None unless the quote is whole words of the answer and the criterion was requested."""
    quote = values["quote"].strip()
    match = re.search(rf"(?<!\w){re.escape(quote)}(?!\w)", request.answer)
    if not quote or match is None or values["criterion"] not in request.criteria:
        return None
    suggestion = values["suggestion"] or None
    return AiAnnotation(*match.span(), values["criterion"], values["comment"], suggestion)
