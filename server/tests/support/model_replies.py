"""A feedback request, and the replies of a model server to it."""

import json

from bandstep.ai.client import FeedbackRequest
from bandstep.schools.models import Language
from bandstep.scoring.criteria import Skill

REQUEST = FeedbackRequest(
    skill=Skill.WRITING,
    question_type="writing_task_2",
    prompt="Should drivers pay to enter a city?",
    answer="This is good, because traffic make the air dirty.",
    comment_language=Language.VIETNAMESE,
)
BANDS = {
    "writing_task_achievement": 6,
    "writing_coherence_and_cohesion": 6.5,
    "writing_lexical_resource": 5,
    "writing_grammatical_range_and_accuracy": 5.5,
}
ANNOTATION = {
    "quote": "traffic make",
    "criterion": "writing_grammatical_range_and_accuracy",
    "comment": "The subject is singular.",
    "suggestion": "traffic makes",
}


def build_completion(**overrides):
    """Return the body of a valid chat completion, with overrides applied to its content."""
    content = {"annotations": [ANNOTATION], "comment": "A clear view.", "bands": BANDS} | overrides
    message = {"role": "assistant", "content": json.dumps(content)}
    choice = {"index": 0, "finish_reason": "stop", "message": message}
    return json.dumps({"object": "chat.completion", "choices": [choice]}).encode()
