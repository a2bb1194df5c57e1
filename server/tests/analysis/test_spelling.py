import pytest


@pytest.mark.parametrize(
    ("text", "quote", "suggestion"),
    [
        ("The goverment acted.", "goverment", "government"),
        ("We need accomodation.", "accomodation", "accommodation"),
        ("They recieve a pension.", "recieve", "receive"),
        ("It is my favorit song.", "favorit", "favourite"),
        ("It is a well-knwon fact.", "knwon", "known"),
        ("Howevre, it fell.", "Howevre", "However"),
        ("It helps youngpeople.", "youngpeople", "young people"),
        ("We sell tea, rice ect.", "ect", "etc"),
        ("It is xqzwvkjh.", "xqzwvkjh", None),
    ],
)
def test_misspelling_is_annotated(list_annotations, text, quote, suggestion):
    assert list_annotations(text) == [("spelling", quote, suggestion)]


@pytest.mark.parametrize(
    "words",
    [
        "colour or color",
        "centre or center",
        "travelled or traveled",
        "analyse or analyze",
        "programme or program",
        "jewellery or jewelry",
        "decarbonisation or decarbonization",
        "neighbour’s or neighbor's",
    ],
)
def test_uk_and_us_spellings_both_pass(list_annotations, words):
    assert list_annotations(f"Write {words}.") == []


@pytest.mark.parametrize(
    "text",
    [
        "I met Seoyeon in Gwangju.",
        "Phuong is my friend.",
        "Daniela is my friend.",
        "Ji-hyeon is my friend.",
        "Nguye\u0302\u0303n is my friend.",
        "Markett is a town. I live in Markett.",
        "IELTS is on my iPhone.",
    ],
)
def test_name_is_not_annotated(list_annotations, text):
    assert list_annotations(text) == []


@pytest.mark.parametrize(
    "word", ["selfies", "cyberbullying", "eco-friendly", "15-year-olds", "café", "1990s", "学校"]
)
def test_recent_compound_or_foreign_word_is_not_annotated(list_annotations, word):
    assert list_annotations(f"Write {word} here.") == []


def test_word_from_the_prompt_is_not_annotated(list_annotations):
    assert list_annotations("We cook japchae.", "Describe how japchae is made.") == []


def test_offensive_word_is_never_suggested(list_annotations):
    assert list_annotations("It is bullshet.") == [("spelling", "bullshet", "bullet")]


def test_misspellings_after_the_first_150_get_no_suggestion(list_annotations):
    annotations = list_annotations("Write" + " becuase" * 152)

    assert [suggestion for _, _, suggestion in annotations] == ["because"] * 150 + [None] * 2
