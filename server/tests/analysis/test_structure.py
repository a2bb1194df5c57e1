import pytest

from bandstep.analysis.essay import analyze_essay
from bandstep.analysis.results import LinkingDevice, SentenceVariety


@pytest.mark.parametrize(
    ("text", "expected"),
    [("One. Two.", 1), ("One.\nTwo.", 2), ("\nOne.\r\n\r\nTwo.\n \n---\nThree.\n", 3)],
)
def test_each_line_with_a_word_is_a_paragraph(text, expected):
    assert analyze_essay(text, "").paragraph_count == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("It rose. Did it fall? No!", 3),
        ("No final punctuation", 1),
        ("Dr. Kim paid 3.5 million, e.g. in the U.S. market.", 1),
        ("It rose in Town A. It fell elsewhere.", 2),
        ("She said, “Stop.” We stopped.", 2),
        ("A title\nThe essay starts.", 2),
    ],
)
def test_sentences_are_counted(text, expected):
    assert analyze_essay(text, "").sentence_count == expected


def test_sentences_are_grouped_by_word_count():
    text = " ".join("Go" + " on" * (word_count - 1) + "." for word_count in (10, 11, 25, 26))

    assert analyze_essay(text, "").sentence_variety == SentenceVariety(
        short_count=1, medium_count=2, long_count=1, complex_count=0
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Although it rained, we left because it was late.", 1),
        ("I know a man who sails.", 1),
        ("Who sails?", 0),
        ("We left because of that storm.", 0),
    ],
)
def test_sentence_with_a_subordinate_clause_is_complex(text, expected):
    assert analyze_essay(text, "").sentence_variety.complex_count == expected


def test_linking_devices_are_listed_most_used_first():
    text = "First, it rose. However, it fell in the first year. It ended high, however."

    assert analyze_essay(text, "").linking_devices == [
        LinkingDevice("however", 2),
        LinkingDevice("first", 1),
    ]
