"""The development server's stand-in for a model server."""

from pathlib import Path

from bandstep.ai.client import AiFeedback, FeedbackRequest


class SampleAiClient:
    """Returns sample text and no bands, so every attempt still waits for a mentor."""

    def transcribe_audio(self, path: Path) -> str:
        return "This is a sample transcript. The development server does not transcribe speech."

    def generate_feedback(self, request: FeedbackRequest) -> AiFeedback:
        comment = "This is sample feedback. The development server has no AI, so it gives no bands."
        return AiFeedback(bands={}, comment=comment)
