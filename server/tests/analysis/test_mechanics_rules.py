import pytest


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("They dont drive.", "dont", "don't"),
        ("Now im ready.", "im", "I'm"),
        ("Its not fair.", "Its", "It's"),
        ("I think its important to vote.", "its", "it's"),
        ("The town has it's own port.", "it's", "its"),
        ("Lets take an example.", "Lets", "Let's"),
    ],
)
def test_apostrophe_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("apostrophe", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("The the rate fell.", "The the", "The"),
    ],
)
def test_repeated_word_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("repeated_word", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("Then i left.", "i", "I"),
        ("Then i’ll leave.", "i’ll", "I'll"),
        ("We study english.", "english", "English"),
        ("Sales rose. then they fell.", "then", "Then"),
    ],
)
def test_capitalization_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("capitalization", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("We saw cars ,buses and vans.", "cars ,buses", "cars, buses"),
        ("We saw cars,buses and vans.", "cars,buses", "cars, buses"),
        ("Sales rose.Then they fell.", "rose.Then", "rose. Then"),
        ("Sales rose .", "rose .", "rose."),
    ],
)
def test_punctuation_spacing_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("punctuation_spacing", quote, suggestion)]


@pytest.mark.parametrize(
    "text",
    [
        "They had had enough.",
        "The sign says I'M OPEN.",
        "Its very existence is in doubt.",
        "It cost 1,000.50 dollars, i.e. too much.",
        "Some, e.g. the U.S. and Japan, export cars, steel etc. by sea.",
        "'Why?' she asked.",
        "See www.example.com/abcd or write to info@xyzq.org.",
        "Sales rose... and then fell.",
    ],
)
def test_correct_text_that_resembles_an_error_is_not_annotated(list_annotations, text):
    assert list_annotations(text) == []
