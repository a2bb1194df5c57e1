from dataclasses import replace

import pytest

from bandstep.ai.client import AiError
from bandstep.ai.replies import parse_feedback, parse_transcript
from bandstep.scoring.criteria import Skill
from tests.support.model_replies import ANNOTATION, BANDS, REQUEST, build_completion


def parse_annotations(*annotations):
    return parse_feedback(build_completion(annotations=annotations), REQUEST).annotations


@pytest.mark.parametrize("band", [0.5, 9.5, 6.25, float("nan"), 10**400, "high", None, True])
def test_invalid_band_is_refused(band):
    body = build_completion(bands=BANDS | {"writing_lexical_resource": band})

    with pytest.raises(AiError, match=r"^The reply has invalid fields: bands\.$"):
        parse_feedback(body, REQUEST)


def test_incomplete_bands_are_refused():
    with pytest.raises(AiError, match="no band for writing_coherence_and_cohesion"):
        parse_feedback(build_completion(bands={"writing_task_achievement": 6}), REQUEST)


def test_model_may_decline_to_rate():
    feedback = parse_feedback(build_completion(bands=None, comment="Too short."), REQUEST)

    assert (feedback.bands, feedback.comment) == ({}, "Too short.")


def test_pronunciation_band_is_dropped():
    body = build_completion(bands=dict.fromkeys(Skill.SPEAKING.criteria, 7))

    assert parse_feedback(body, replace(REQUEST, skill=Skill.SPEAKING)).bands == {
        "speaking_fluency_and_coherence": 7.0,
        "speaking_lexical_resource": 7.0,
        "speaking_grammatical_range_and_accuracy": 7.0,
    }


@pytest.mark.parametrize("quote", ["cars make", "Traffic make", "raffic", ".*", " ", ""])
def test_annotation_whose_quote_is_not_in_the_answer_is_dropped(quote):
    assert parse_annotations(ANNOTATION | {"quote": quote}) == ()


def test_quote_is_not_located_inside_another_word():
    (annotation,) = parse_annotations(ANNOTATION | {"quote": "is"})

    assert (annotation.start_index, annotation.end_index) == (5, 7)


def test_annotation_on_a_criterion_that_was_not_requested_is_dropped():
    assert parse_annotations(ANNOTATION | {"criterion": "speaking_pronunciation"}) == ()


def test_at_most_12_annotations_are_kept():
    assert len(parse_annotations(*[ANNOTATION] * 13)) == 12


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"])
def test_unstorable_comment_is_refused(text):
    with pytest.raises(AiError, match="invalid fields: comment"):
        parse_feedback(build_completion(comment=text), REQUEST)


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"])
@pytest.mark.parametrize("field_name", ["comment", "suggestion"])
def test_unstorable_annotation_is_refused(field_name, text):
    with pytest.raises(AiError, match="invalid fields: annotations"):
        parse_annotations(ANNOTATION | {field_name: text})


@pytest.mark.parametrize("body", [rb'{"text": "a\u0000"}', rb'{"text": "\ud800"}', b"{}"])
def test_unstorable_or_missing_transcript_is_refused(body):
    with pytest.raises(AiError, match="invalid fields: text"):
        parse_transcript(body)
