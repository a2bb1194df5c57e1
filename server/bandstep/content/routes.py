from http import HTTPStatus

from flask import Response, send_from_directory

from bandstep.api import ApiBlueprint
from bandstep.auth.guards import require_user
from bandstep.content import commands
from bandstep.schools.models import User
from bandstep.storage import get_content_audio_directory

AUDIO_MEDIA_TYPE = "audio/mp4"

blueprint = ApiBlueprint("content", __name__)
blueprint.cli = commands.cli


@blueprint.get("/content/audio/<slug:file_name>")
@require_user
@blueprint.response(
    HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type=AUDIO_MEDIA_TYPE
)
def download_content_audio(_user: User, file_name: str) -> Response:
    """Return an item group's audio. The file name is its hash, so the response never changes."""
    response = send_from_directory(
        get_content_audio_directory(), file_name, mimetype=AUDIO_MEDIA_TYPE
    )
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response
