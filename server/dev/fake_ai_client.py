"""The tests' AiClient. It returns fixed bands and records its calls."""

import json
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Any

from bandstep.ai.client import AiAnnotation, AiFeedback, FeedbackRequest

FAKE_BAND = 6.0
FAKE_COMMENT = "Your position is clear. Support each main idea with an example."
FAKE_TRANSCRIPT = "I learned to cook from my grandmother when I was ten years old."


@dataclass
class FakeAiClient:
    """Appends each call to a file in log_directory, so a test can read a worker's calls."""

    log_directory: Path

    def transcribe_audio(self, path: Path) -> str:
        self.record_call({"step": "transcribe_audio", "recording_id": path.stem})
        return FAKE_TRANSCRIPT

    def generate_feedback(self, request: FeedbackRequest) -> AiFeedback:
        self.record_call({"step": "generate_feedback", **asdict(request)})
        first_word = request.answer.split()[0]
        start_index = request.answer.index(first_word)
        annotation = AiAnnotation(
            start_index, start_index + len(first_word), request.criteria[0], "A direct opening."
        )
        return AiFeedback(dict.fromkeys(request.criteria, FAKE_BAND), FAKE_COMMENT, (annotation,))

    def record_call(self, call: dict[str, Any]) -> None:
        self.log_directory.mkdir(parents=True, exist_ok=True)
        with self._log_path.open("ab", buffering=0) as log_file:
            log_file.write(f"{json.dumps(call)}\n".encode())

    def read_calls(self) -> list[dict[str, Any]]:
        """Return the calls of every process that shares log_directory, oldest first."""
        if not self._log_path.exists():
            return []
        # The text after the last newline is empty, or a call that is still being written.
        *lines, _incomplete_line = self._log_path.read_bytes().split(b"\n")
        return [json.loads(line) for line in lines]

    @property
    def _log_path(self) -> Path:
        return self.log_directory / "ai-calls.jsonl"
