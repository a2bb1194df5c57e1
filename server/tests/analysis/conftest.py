import pytest

from bandstep.analysis.essay import analyze_essay


@pytest.fixture
def list_annotations():
    """Analyze an essay and return (rule_code, quote, suggestion), slicing as JavaScript does."""

    def analyze_text(text, prompt=""):
        encoded_text = text.encode("utf-16-le")
        return [
            (
                annotation.rule_code,
                encoded_text[2 * annotation.start : 2 * annotation.end].decode("utf-16-le"),
                annotation.suggestion,
            )
            for annotation in analyze_essay(text, prompt).annotations
        ]

    return analyze_text
