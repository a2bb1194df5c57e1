import pytest

from bandstep.scoring.bands import FIRST_PRIOR, BandEstimate, ItemResponse
from bandstep.scoring.criteria import Criterion, Skill
from bandstep.scoring.measurement import (
    estimate_skill,
    find_essay_cap_reason,
    find_recording_cap_reason,
    select_remeasure_prior,
)


def estimate_reading(correct_counts):
    responses_by_criterion = {
        criterion: [
            ItemResponse(difficulty_band, None, is_correct=index < correct_count)
            for index, difficulty_band in enumerate([4, 5, 6, 6.5, 7.5])
        ]
        for criterion, correct_count in zip(Skill.READING.criteria, correct_counts, strict=True)
    }
    return estimate_skill(responses_by_criterion, FIRST_PRIOR)


def test_criteria_spread_around_the_skill_estimate_by_their_own_results():
    estimate = estimate_reading([1, 2, 3, 4])
    means = [criterion.mean for criterion in estimate.criteria.values()]

    assert means[0] < means[1] < estimate.mean < means[2] < means[3]


def test_criterion_keeps_its_mark_counts():
    criterion = estimate_reading([2, 5, 5, 5]).criteria[Criterion.READING_MAIN_IDEAS]

    assert (criterion.correct_count, criterion.mark_count) == (2, 5)


def test_criterion_with_no_correct_answer_is_at_most_five():
    assert estimate_reading([0, 5, 5, 5]).criteria[Criterion.READING_MAIN_IDEAS].mean == 5.0


def test_remeasure_prior_is_the_current_band():
    assert select_remeasure_prior(5.5, last_answered_ratio=0.5) == BandEstimate(5.5, 0.8)


def test_remeasure_prior_is_the_first_prior_after_a_mostly_unanswered_section():
    assert select_remeasure_prior(3.0, last_answered_ratio=0.45) == BandEstimate(6.0, 2.0)


@pytest.mark.parametrize(("word_count", "expected_reason"), [(74, "short_essay"), (75, None)])
def test_essay_under_half_its_minimum_length_is_capped(word_count, expected_reason):
    assert find_essay_cap_reason(word_count, min_word_count=150) == expected_reason


@pytest.mark.parametrize(("seconds", "expected_reason"), [(29.9, "short_recording"), (30, None)])
def test_recording_under_a_quarter_of_its_time_is_capped(seconds, expected_reason):
    assert find_recording_cap_reason(seconds, speaking_seconds=120) == expected_reason
