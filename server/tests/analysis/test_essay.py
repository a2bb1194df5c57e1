import pytest
from hypothesis import given
from hypothesis import strategies as st

from bandstep.analysis.essay import analyze_essay
from bandstep.analysis.offsets import convert_to_utf16_offset, count_utf16_units
from bandstep.analysis.schemas import EssayAnalysisSchema

FRAGMENTS = ["i", "he ", "dont", "a ", "apple", "the ", "alot", "teh", "İ", "😀", *" ,.-'\n"]


@pytest.mark.parametrize(("index", "expected"), [(0, 0), (1, 1), (2, 3), (3, 4)])
def test_only_a_character_outside_the_basic_plane_takes_two_code_units(index, expected):
    assert convert_to_utf16_offset("学😀a", index) == expected


def test_analysis_is_dumped_with_utf16_offsets():
    analysis = analyze_essay("However, 😀 is beautifull.", "")

    assert EssayAnalysisSchema().dump(analysis) == {
        "annotations": [
            {
                "start": 15,
                "end": 25,
                "ruleCode": "spelling",
                "criterion": "writing_lexical_resource",
                "suggestion": "beautiful",
                "occurrenceCount": None,
            }
        ],
        "paragraphCount": 1,
        "sentenceCount": 1,
        "sentenceVariety": {"shortCount": 1, "mediumCount": 0, "longCount": 0, "complexCount": 0},
        "linkingDevices": [{"phrase": "however", "occurrenceCount": 1}],
        "copiedWordCount": 0,
    }


def test_stored_analysis_is_unchanged_by_loading_and_dumping():
    schema = EssayAnalysisSchema()
    stored_analysis = schema.dump(analyze_essay("However, he have a car.", ""))

    assert schema.dump(schema.load(stored_analysis)) == stored_analysis


def test_each_annotation_names_its_criterion():
    prompt = "Cities should ban cars from their centres."

    analysis = analyze_essay(f"{prompt} It reduce polution.", prompt)

    assert [annotation.criterion for annotation in analysis.annotations] == [
        "writing_task_achievement",
        "writing_grammatical_range_and_accuracy",
        "writing_lexical_resource",
    ]


def test_grammar_rule_takes_priority_over_apostrophe_and_spelling(list_annotations):
    assert list_annotations("He dont drive.") == [("subject_verb_agreement", "dont", "doesn't")]


@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=3), max_size=60).map("".join))
def test_annotations_are_sorted_disjoint_and_inside_the_text(text):
    annotations = analyze_essay(text, "").annotations

    offsets = [
        offset for annotation in annotations for offset in (annotation.start, annotation.end)
    ]
    bounded_offsets = [0, *offsets, count_utf16_units(text)]
    assert bounded_offsets == sorted(bounded_offsets)


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        pytest.param(" ".join(["xqzwvkjh"] * 2000), 2000, id="gibberish"),
        pytest.param("a" * 20_000, 1, id="one word"),
        pytest.param("我喜欢学。" * 4000, 0, id="CJK"),
        pytest.param("😀" * 20_000, 0, id="emoji"),
        pytest.param("A" + " " * 19_998 + "B", 0, id="spaces"),
        pytest.param("A" + "." * 19_999, 0, id="full stops"),
        pytest.param("", 0, id="empty"),
    ],
)
def test_extreme_input_is_analyzed(text, expected_count):
    assert len(analyze_essay(text, "").annotations) == expected_count
