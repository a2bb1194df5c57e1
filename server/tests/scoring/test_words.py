import pytest

from bandstep.scoring.words import count_words


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        pytest.param("I don’t agree.", 3, id="contraction"),
        pytest.param("a well-known fact", 3, id="hyphenated word"),
        pytest.param("21st July, 45%", 3, id="date and number"),
        pytest.param("cars - and buses", 3, id="lone punctuation"),
        pytest.param("cars—and buses", 3, id="em dash without spaces"),
        pytest.param("One.\n\nTwo.\r\nThree.", 3, id="line breaks"),
        pytest.param("one\u00a0two\u3000three", 3, id="non-breaking and full-width spaces"),
        pytest.param(" \n … ", 0, id="no words"),
        pytest.param("___ 🙂", 0, id="symbols"),
    ],
)
def test_word_count(text, expected_count):
    assert count_words(text) == expected_count
