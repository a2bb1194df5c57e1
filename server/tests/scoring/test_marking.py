from string import ascii_lowercase

import pytest
from hypothesis import given
from hypothesis import strategies as st

from bandstep.scoring.marking import expand_accepted_answer, mark_selected_options, mark_text_answer

words = st.text(ascii_lowercase, min_size=1, max_size=12)


@pytest.mark.parametrize(
    ("answer", "accepted_answer"),
    [
        pytest.param("LIBRARY", "library", id="upper case"),
        pytest.param("  sports   centre ", "sports centre", id="outer and repeated spaces"),
        pytest.param("library.", "library", id="final full stop"),
        pytest.param("library 。", "library", id="final ideographic full stop"),
        pytest.param("children’s area", "children's area", id="curly apostrophe"),
        pytest.param("children´s area", "children’s area", id="accent as apostrophe"),
        pytest.param("part – time", "part-time", id="spaced en dash"),
        pytest.param("the harbour", "(the) harbour", id="optional word present"),
        pytest.param("harbour", "(the) harbour", id="optional word absent"),
    ],
)
def test_text_variant_is_correct(answer, accepted_answer):
    assert mark_text_answer(answer, [accepted_answer], max_word_count=2, allows_number=False)


@pytest.mark.parametrize(
    ("answer", "accepted_answer"),
    [
        pytest.param("ｒｏｏｍ　１２", "room 12", id="full-width characters"),
        pytest.param("1,500", "1500", id="thousands separator"),
        pytest.param("1 500", "1,500", id="space as thousands separator"),
        pytest.param("4:30pm", "4.30 (pm)", id="time with a colon and no space"),
        pytest.param("4.30 p.m.", "4.30 (pm)", id="time with full stops"),
        pytest.param("07700 900 123", "07700900123", id="spaces inside a phone number"),
        pytest.param("07700-900-123", "07700 900123", id="hyphens inside a phone number"),
        pytest.param("£ 25", "£25", id="space after a currency sign"),
        pytest.param("twenty-one days", "twenty-one (days)", id="number in words"),
    ],
)
def test_number_variant_is_correct(answer, accepted_answer):
    assert mark_text_answer(answer, [accepted_answer], max_word_count=1, allows_number=True)


@pytest.mark.parametrize(
    ("answer", "accepted_answer"),
    [
        pytest.param("libary", "library", id="misspelling"),
        pytest.param("lib rary", "library", id="space inside a word"),
        pytest.param("ticket", "tickets", id="missing plural"),
        pytest.param("bus/train", "bus", id="two guesses"),
        pytest.param("5 6", "56", id="two guessed numbers"),
        pytest.param("15.0", "150", id="decimal point"),
        pytest.param("1,50", "150", id="decimal comma"),
        pytest.param(" ", "(the) harbour", id="blank answer"),
        pytest.param("", "(the)", id="blank answer to an optional key"),
    ],
)
def test_different_answer_is_wrong(answer, accepted_answer):
    assert not mark_text_answer(answer, [accepted_answer], max_word_count=2, allows_number=True)


def test_any_listed_spelling_is_correct():
    assert mark_text_answer("sports center", ["sports centre", "sports center"], 2, False)


def test_hyphenated_word_counts_as_one():
    assert mark_text_answer("part-time", ["part-time"], 1, False)


@pytest.mark.parametrize("allows_number", [False, True])
def test_answer_over_the_word_limit_is_wrong(allows_number):
    assert not mark_text_answer("the old harbour", ["(the) old harbour"], 2, allows_number)


def test_number_counts_as_a_word_unless_allowed():
    assert not mark_text_answer("room 12", ["(room) 12"], 1, False)


def test_each_optional_part_expands_independently():
    assert expand_accepted_answer("(a) colo(u)r") == ["a colour", "a color", "colour", "color"]


@pytest.mark.parametrize(
    ("selected_keys", "expected_marks"),
    [("DA", 2), ("AB", 1), ("AA", 1), ("BC", 0), ("", 0), ("ABD", 0)],
)
def test_choose_two_earns_one_mark_per_correct_option(selected_keys, expected_marks):
    assert mark_selected_options(list(selected_keys), ["A", "D"]) == expected_marks


@given(words, st.sampled_from(["", ".", "!", "?", "。"]))
def test_case_width_spaces_and_final_punctuation_never_matter(word, punctuation):
    full_width_word = "".join(chr(ord(letter) + 0xFEE0) for letter in word.upper())

    assert mark_text_answer(f" {full_width_word}{punctuation} ", [word], 1, False)


@given(words, st.sampled_from(ascii_lowercase))
def test_an_extra_letter_always_matters(word, letter):
    assert not mark_text_answer(word + letter, [word], 1, False)


@given(st.integers(0, 10**9), st.integers(0, 10**9))
def test_numbers_match_only_when_equal(answer, key):
    assert mark_text_answer(f"{answer:,}", [str(key)], 1, True) == (answer == key)
