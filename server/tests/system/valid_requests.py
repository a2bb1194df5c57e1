"""A valid request for every route, and one more for each further field that takes a record's id.

caller is the Records of the user who sends a request. target is the Records that it names.
"""

from datetime import timedelta
from uuid import uuid4

from bandstep.assessments.models import Assessment
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import Role
from bandstep.scoring.criteria import Skill
from dev.factories.answers import SAMPLE_RECORDING_PATH, build_item_answers
from dev.factories.attempts import (
    ESSAY_DRILL_ID,
    KEYED_DRILL_ID,
    RECORDING_DRILL_ID,
    get_current_drill,
)
from dev.factories.schools import get_credentials
from tests.support.learning import build_attempt_body, build_drill_body
from tests.system.api_request import ApiRequest

STUDENT = (Role.STUDENT,)
MENTOR = (Role.MENTOR,)
ANY_ROLE = tuple(Role)


def list_valid_requests(caller):
    return [
        *list_public_requests(caller),
        *list_account_requests(caller),
        *list_collection_requests(),
        *list_record_requests(caller, caller),
    ]


def list_public_requests(caller):
    """Return the requests that need no token."""
    return [
        ApiRequest(ANY_ROLE, "GET", "/health"),
        ApiRequest(ANY_ROLE, "POST", "/auth/login", get_credentials(caller.get_user(Role.STUDENT))),
    ]


def list_account_requests(caller):
    """Return the requests that neither name nor list a user's records."""
    audio = _list_groups(caller.report_id, Skill.LISTENING)[0].audio
    answers = build_item_answers(get_current_drill(KEYED_DRILL_ID).group.keyed_items)
    scheduled_items = build_drill_body(KEYED_DRILL_ID, answers=answers)
    return [
        ApiRequest(ANY_ROLE, "POST", "/auth/refresh", token_name="refresh_token"),
        ApiRequest(ANY_ROLE, "POST", "/auth/logout", token_name="refresh_token"),
        ApiRequest(ANY_ROLE, "GET", "/me"),
        ApiRequest(ANY_ROLE, "PUT", "/me", {"uiLanguage": "vi"}),
        ApiRequest(ANY_ROLE, "GET", f"/content/audio/{audio.file_name}"),
        ApiRequest(STUDENT, "PUT", "/consents/writing_ai", {"granted": True, "textVersion": "1"}),
        ApiRequest(
            STUDENT, "POST", "/attempts", build_attempt_body(KEYED_DRILL_ID, answers=answers)
        ),
        ApiRequest(STUDENT, "POST", "/scheduled-items/attempts", scheduled_items),
        ApiRequest(MENTOR, "POST", "/reusable-comments", {"text": "Use fewer fillers."}),
    ]


def list_collection_requests():
    """Return the requests that name no user's record and return the caller's own."""
    paths_by_roles = {
        ANY_ROLE: ["/drills", f"/drills/{KEYED_DRILL_ID}", "/chat/channels"],
        STUDENT: [
            *("/home", "/consents", "/cycles/current", "/attempts", "/scheduled-items"),
            *("/missions", "/courses", "/tasks", "/reports", "/progress"),
        ],
        MENTOR: [
            *("/mentees", "/shared-weak-points", "/classes", "/lessons", "/assigned-tasks"),
            *("/review-queue", "/reviews", "/reusable-comments"),
        ],
    }
    return [
        ApiRequest(STUDENT, "POST", "/assessments"),
        *(
            ApiRequest(roles, "GET", path)
            for roles, paths in paths_by_roles.items()
            for path in paths
        ),
    ]


def list_record_requests(caller, target):
    """Return the requests that name one record of target. Deletions are last."""
    return [
        *_list_student_requests(target),
        *_list_attempt_requests(target),
        *_list_assessment_requests(caller, target),
        *_list_review_requests(caller, target),
        *_list_course_requests(caller, target),
        ApiRequest(MENTOR, "DELETE", f"/reusable-comments/{target.comment_id}"),
        ApiRequest(MENTOR, "DELETE", f"/tasks/{target.task_id}"),
    ]


def _list_student_requests(target):
    query = {"studentId": target.student_id}
    return [
        ApiRequest(ANY_ROLE, "GET", "/attempts", query=query),
        ApiRequest(ANY_ROLE, "GET", "/reports", query=query),
        ApiRequest(ANY_ROLE, "GET", "/progress", query=query),
        ApiRequest(ANY_ROLE, "GET", "/tasks", query=query),
        ApiRequest(ANY_ROLE, "GET", f"/reports/{target.report_id}"),
        ApiRequest(ANY_ROLE, "GET", f"/chat/channels/{target.channel_id}/messages"),
        ApiRequest(STUDENT, "GET", f"/missions/{target.mission_id}"),
        ApiRequest(MENTOR, "GET", f"/mentees/{target.student_id}"),
        ApiRequest(MENTOR, "PATCH", f"/mentees/{target.student_id}", {"targetBand": 8.0}),
    ]


def _list_attempt_requests(target):
    recording_path = f"/recordings/{target.recording_id}"
    recording_attempt = build_attempt_body(RECORDING_DRILL_ID, recordingId=target.recording_id)
    rewrite = build_attempt_body(ESSAY_DRILL_ID, text="A rewrite.", rewriteOfId=target.essay_id)
    repeated_attempt = build_attempt_body(KEYED_DRILL_ID, id=target.keyed_attempt_id)
    answers = build_item_answers(get_current_drill(KEYED_DRILL_ID).group.keyed_items)
    repeated_items = build_drill_body(KEYED_DRILL_ID, id=target.keyed_attempt_id, answers=answers)
    return [
        ApiRequest(STUDENT, "PUT", recording_path, file_bytes=SAMPLE_RECORDING_PATH.read_bytes()),
        ApiRequest(ANY_ROLE, "GET", f"{recording_path}/audio"),
        ApiRequest(ANY_ROLE, "GET", f"/attempts/{target.essay_id}"),
        ApiRequest(ANY_ROLE, "GET", f"/attempts/{target.essay_id}/feedback"),
        ApiRequest(STUDENT, "POST", "/attempts", recording_attempt),
        ApiRequest(STUDENT, "POST", "/attempts", rewrite),
        ApiRequest(STUDENT, "POST", "/attempts", repeated_attempt),
        ApiRequest(STUDENT, "POST", "/scheduled-items/attempts", repeated_items),
    ]


def _list_assessment_requests(caller, target):
    assessment_path = f"/assessments/{target.remeasure_id}"
    speaking_path = _get_productive_group_path(target.remeasure_id, Skill.SPEAKING)
    return [
        ApiRequest(STUDENT, "GET", assessment_path),
        ApiRequest(STUDENT, "POST", f"{assessment_path}/submit", {"aiConsentSkills": []}),
        ApiRequest(STUDENT, "POST", f"{speaking_path}/start"),
        ApiRequest(STUDENT, "POST", f"{speaking_path}/extend", {"interruptionSeconds": 5}),
        ApiRequest(STUDENT, "POST", f"{speaking_path}/finish"),
        *_list_answer_requests(target, Skill.WRITING, {"text": "An essay."}),
        *_list_answer_requests(caller, Skill.SPEAKING, {"recordingId": target.recording_id}),
    ]


def _list_answer_requests(records, skill, answer):
    open_path = _get_productive_group_path(records.remeasure_id, skill)
    scored_path = _get_productive_group_path(records.report_id, skill)
    missing_answer = answer | {"hasAiConsent": False}
    return [
        ApiRequest(STUDENT, "PATCH", f"{open_path}/answer", answer),
        ApiRequest(STUDENT, "POST", f"{scored_path}/missing-answer", missing_answer),
    ]


def _list_review_requests(caller, target):
    bands = [{"criterion": criterion, "band": 7.0} for criterion in Skill.WRITING.criteria]
    review = {"criterionBands": bands, "comment": "Well argued.", "annotations": []}
    query = {"studentId": target.student_id}
    return [
        ApiRequest(MENTOR, "GET", "/review-queue", query=query),
        ApiRequest(MENTOR, "GET", f"/reviews/{caller.essay_id}", query=query),
        ApiRequest(MENTOR, "GET", f"/reviews/{target.essay_id}"),
        ApiRequest(
            MENTOR, "POST", "/reviews", {"attemptIds": [target.essay_id], "comment": "Good."}
        ),
        ApiRequest(STUDENT, "PUT", f"/attempts/{target.essay_id}/review-request"),
        ApiRequest(MENTOR, "PUT", f"/reviews/{target.essay_id}/draft", review),
        ApiRequest(MENTOR, "PUT", f"/reviews/{caller.essay_id}", review, query),
        ApiRequest(MENTOR, "PUT", f"/reviews/{target.essay_id}", review),
    ]


def _list_course_requests(caller, target):
    due_date = {"dueDate": (get_current_time() + timedelta(days=3)).date().isoformat()}
    drill = due_date | {"drillId": KEYED_DRILL_ID}
    lesson = due_date | {"lessonId": target.lesson_id}
    own_mentees = {"assigneeIds": [caller.student_id]}
    return [
        ApiRequest(ANY_ROLE, "GET", f"/lessons/{target.lesson_id}"),
        ApiRequest(STUDENT, "PUT", f"/lessons/{target.lesson_id}/completions/{uuid4()}"),
        ApiRequest(MENTOR, "GET", f"/tasks/{target.task_id}"),
        ApiRequest(MENTOR, "PUT", f"/tasks/{target.task_id}", drill | own_mentees),
        ApiRequest(MENTOR, "PUT", f"/tasks/{uuid4()}", lesson | own_mentees),
        ApiRequest(MENTOR, "PUT", f"/tasks/{uuid4()}", drill | {"classId": target.class_id}),
        ApiRequest(
            MENTOR, "PUT", f"/tasks/{uuid4()}", drill | {"assigneeIds": [target.student_id]}
        ),
    ]


def _get_productive_group_path(assessment_id, skill):
    groups = _list_groups(assessment_id, skill)
    group_id = next(group.id for group in groups if group.productive_item)
    return f"/assessments/{assessment_id}/groups/{group_id}"


def _list_groups(assessment_id, skill):
    sections = db.session.get_one(Assessment, assessment_id).sections
    return next(section.groups for section in sections if section.skill is skill)
