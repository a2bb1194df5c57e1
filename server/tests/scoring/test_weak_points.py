import pytest

from bandstep.scoring.criteria import Criterion, Skill
from bandstep.scoring.weak_points import find_weak_points


def derive_weak_points(criterion_bands, skill_bands=None):
    return find_weak_points(
        dict.fromkeys(Criterion, 7.0) | criterion_bands,
        dict.fromkeys(Skill, 6.5) | (skill_bands or {}),
        target_band=7.0,
    )


def test_criterion_at_the_target_is_not_weak():
    assert derive_weak_points({}) == []


@pytest.mark.parametrize(("band", "expected_must"), [(6.5, False), (6.0, True), (5.5, True)])
def test_gap_of_one_band_or_more_is_a_must(band, expected_must):
    (weak_point,) = derive_weak_points({"writing_lexical_resource": band})

    assert weak_point.must is expected_must


def test_larger_gap_has_the_higher_priority():
    weak_points = derive_weak_points({"listening_paraphrase": 6.0, "speaking_pronunciation": 5.0})

    assert [(point.priority, point.criterion) for point in weak_points] == [
        (1, "speaking_pronunciation"),
        (2, "listening_paraphrase"),
    ]


def test_equal_gaps_are_ordered_by_skill_band_then_definition_order():
    criteria = ["reading_inference", "reading_main_ideas", "speaking_pronunciation"]

    weak_points = derive_weak_points(dict.fromkeys(criteria, 6.0), {Skill.SPEAKING: 6.0})

    assert [point.criterion for point in weak_points] == [
        "speaking_pronunciation",
        "reading_main_ideas",
        "reading_inference",
    ]
