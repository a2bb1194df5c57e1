from datetime import UTC, datetime
from uuid import uuid4

from bandstep.scoring.changes import BandChange, calculate_change
from bandstep.scoring.criteria import BandSource, Skill
from bandstep.scoring.measurement import CapReason, CriterionEstimate, SkillEstimate
from bandstep.scoring.profile import BandRange, RatedBands, SkillMeasurement, build_profile

AI, MENTOR = BandSource.AI, BandSource.MENTOR
READING, WRITING, SPEAKING = Skill.READING, Skill.WRITING, Skill.SPEAKING


def get_assessment_time(number):
    return datetime(2027, number, 1, tzinfo=UTC)


def build_measurement(skill, number, mean, cap_reason=None):
    criteria = dict.fromkeys(skill.criteria, CriterionEstimate(mean, 0.6, 2, 5))
    estimate = SkillEstimate(mean, 0.45, criteria)
    measured_at = get_assessment_time(number)
    return SkillMeasurement(skill, uuid4(), number, measured_at, estimate, 1.0, cap_reason, None)


def build_rating(skill, number, source, bands):
    criterion_bands = dict(zip(skill.criteria, bands, strict=False))
    return RatedBands(skill, number, get_assessment_time(number), source, criterion_bands)


def derive_result(skill, measurements=(), ratings=(), number=2):
    """Return skill's result after a diagnostic that measured 6.0 in every skill."""
    diagnostic = [build_measurement(measured_skill, 1, 6.0) for measured_skill in Skill]
    return build_profile([*diagnostic, *measurements], ratings, number).get_skill_result(skill)


def derive_change(skill, measurements=(), ratings=()):
    previous, current = (derive_result(skill, measurements, ratings, number) for number in (2, 3))
    return calculate_change(previous, current)


def test_reading_shows_one_standard_deviation_either_side():
    result = derive_result(READING, [build_measurement(READING, 2, 6.4)])

    assert (result.band, result.likely_range) == (6.5, BandRange(6.0, 7.0))


def test_provisional_band_is_at_most_seven():
    result = derive_result(WRITING, [build_measurement(WRITING, 2, 8.4)])

    assert (result.band, result.source, result.is_lower_bound) == (7.0, "provisional", True)


def test_missing_answer_caps_provisional_bands_at_four():
    result = derive_result(WRITING, [build_measurement(WRITING, 2, 8.4, CapReason.MISSING_ANSWER)])

    assert (result.band, result.cap_reason) == (4.0, "missing_answer")


def test_rating_replaces_capped_bands():
    measurement = build_measurement(WRITING, 2, 6.0, CapReason.SHORT_ESSAY)

    result = derive_result(WRITING, [measurement], [build_rating(WRITING, 2, AI, [5] * 4)])

    assert (result.band, result.source, result.cap_reason) == (5.0, "ai", None)


def test_mentor_rating_replaces_the_ai_rating():
    ratings = [build_rating(WRITING, 1, AI, [5] * 4), build_rating(WRITING, 1, MENTOR, [8] * 4)]

    result = derive_result(WRITING, ratings=ratings)

    assert (result.band, result.source) == (8.0, "mentor")


def test_criterion_that_the_ai_did_not_rate_stays_provisional():
    result = derive_result(SPEAKING, ratings=[build_rating(SPEAKING, 1, AI, [5, 5, 5])])

    assert [criterion.source for criterion in result.criteria] == ["ai", "ai", "ai", "provisional"]


def test_rated_criterion_carries_forward_with_its_date():
    ratings = [build_rating(WRITING, 1, MENTOR, [5.5] * 4)]

    criterion = derive_result(WRITING, [build_measurement(WRITING, 2, 7.0)], ratings).criteria[0]

    assert (criterion.band, criterion.source, criterion.measured_at.month) == (5.5, "mentor", 1)


def test_rating_of_the_new_answer_replaces_only_the_carried_criteria_that_it_rates():
    ratings = [build_rating(SPEAKING, 1, MENTOR, [5] * 4), build_rating(SPEAKING, 2, AI, [7] * 3)]

    result = derive_result(SPEAKING, [build_measurement(SPEAKING, 2, 6.0)], ratings)

    assert [criterion.band for criterion in result.criteria] == [7.0, 7.0, 7.0, 5.0]


def test_skill_that_is_not_remeasured_keeps_its_measurement():
    result = derive_result(READING, [build_measurement(WRITING, 2, 7.0)])

    assert (result.band, result.measurement.assessment_number) == (6.0, 1)


def test_later_assessments_do_not_change_an_earlier_profile():
    ratings = [build_rating(WRITING, 2, MENTOR, [8] * 4)]

    result = derive_result(WRITING, [build_measurement(WRITING, 2, 7.0)], ratings, number=1)

    assert result.band == 6.0


def test_change_larger_than_its_uncertainty_is_reliable():
    change = derive_change(READING, [build_measurement(READING, 3, 6.9)])

    assert change == BandChange(delta=1.0, is_comparable=True, is_reliable=True)


def test_change_smaller_than_its_uncertainty_is_not_reliable():
    change = derive_change(READING, [build_measurement(READING, 3, 6.3)])

    assert change == BandChange(delta=0.5, is_comparable=True, is_reliable=False)


def test_half_band_between_two_mentor_ratings_is_reliable():
    ratings = [
        build_rating(WRITING, 2, MENTOR, [5] * 4),
        build_rating(WRITING, 3, MENTOR, [5.5] * 4),
    ]

    assert derive_change(WRITING, ratings=ratings).is_reliable


def test_change_between_sources_is_not_reliable():
    change = derive_change(WRITING, ratings=[build_rating(WRITING, 3, MENTOR, [8] * 4)])

    assert change == BandChange(delta=2.0, is_comparable=False, is_reliable=False)


def test_lifted_cap_is_not_a_reliable_change():
    measurements = [
        build_measurement(WRITING, 2, 6.0, CapReason.MISSING_ANSWER),
        build_measurement(WRITING, 3, 6.0),
    ]

    assert not derive_change(WRITING, measurements).is_reliable
