"""Request bodies and lookups that the drill, assessment and report tests share."""

import re
from uuid import uuid4

from dev.factories.attempts import get_current_drill

SOLUTION_KEY_PATTERN = re.compile(
    r'"(answerKey|correct\w*|evidence|explanation|modelAnswer|script|transcript)":'
)


def build_drill_body(drill_id, **fields):
    """Return an upload for the current version of a drill, under a new id."""
    version_id = get_current_drill(drill_id).version_id
    return {"id": str(uuid4()), "drillId": drill_id, "versionId": version_id} | fields


def build_attempt_body(drill_id, **fields):
    return build_drill_body(drill_id, hasAiConsent=False, **fields)


def get_error(response):
    return response.status_code, response.json["code"]


def get_report_section(client, assessment, skill):
    sections = client.get(f"/reports/{assessment.id}").json["sections"]
    return next(section for section in sections if section["skill"] == skill)
