import pytest


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("It costs alot.", "alot", "a lot"),
        ("They blame them selves.", "them selves", "themselves"),
        ("Now a days, rents are high.", "Now a days", "Nowadays"),
        ("Some times I walk.", "Some times", "Sometimes"),
        ("I swim everyday.", "everyday", "every day"),
        ("Art is apart of life.", "apart", "a part"),
    ],
)
def test_word_boundary_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("word_boundary", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("Their are two charts.", "Their", "There"),
        ("They grow there own food.", "there", "their"),
        ("They live with they parents.", "they", "their"),
        ("Bring you're own bag.", "you're", "your"),
        ("Ask if your not sure.", "your", "you're"),
        ("Walk rather then drive.", "then", "than"),
        ("It rose by more then 20%.", "then", "than"),
        ("Rents are to expensive.", "to", "too"),
        ("Workers may loose income.", "loose", "lose"),
        ("It has an affect on health.", "affect", "effect"),
        ("Noise can effect our sleep.", "effect", "affect"),
        ("I asked for advise.", "advise", "advice"),
        ("It dose not help.", "dose", "does"),
        ("Decide weather or not to go.", "weather", "whether"),
        ("She went to collage.", "collage", "college"),
        ("We where late.", "where", "were"),
        ("People how are ill need rest.", "how", "who"),
    ],
)
def test_confused_word_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("confused_word", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("I did a mistake.", "did", "made"),
        ("I make my homework at night.", "make", "do"),
        ("Few of them make a crime.", "make", "commit"),
        ("Always say the truth.", "say", "tell"),
        ("Tourists make photos of it.", "make", "take"),
        ("We took an another route.", "an another", "another"),
    ],
)
def test_collocation_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("collocation", quote, suggestion)]


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("Prices are gonna rise.", "gonna", "going to"),
        ("It helps u relax.", "u", "you"),
    ],
)
def test_informal_word_error_gets_a_correction(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("informal_word", quote, suggestion)]


@pytest.mark.parametrize(
    "text",
    [
        "This led to much debate.",
        "It is part of everyday life.",
        "Teachers make homework fun.",
        "How does a decision affect us?",
        "If you study more then you will pass.",
        "Leaders can effect change.",
        "It builds your self-esteem.",
    ],
)
def test_correct_text_that_resembles_an_error_is_not_annotated(list_annotations, text):
    assert list_annotations(text) == []
