from hypothesis import given
from hypothesis import strategies as st

from bandstep.scoring.band_steps import BandStep, plan_band_steps
from bandstep.scoring.criteria import Skill

half_bands = st.integers(2, 18).map(lambda half_count: half_count / 2)


def test_steps_raise_the_lowest_skill_first():
    assert plan_band_steps({"L": 6.5, "R": 6.5, "W": 5.0, "S": 5.5}, target_band=6.5) == [
        BandStep(Skill.WRITING, 5.0, 5.5),
        BandStep(Skill.WRITING, 5.5, 6.0),
        BandStep(Skill.SPEAKING, 5.5, 6.0),
    ]


def test_overall_band_that_rounds_to_the_target_needs_no_step():
    assert plan_band_steps({"L": 7.0, "R": 7.0, "W": 6.5, "S": 6.5}, target_band=7.0) == []


@given(st.fixed_dictionaries(dict.fromkeys(Skill, half_bands)), half_bands)
def test_step_count_is_the_minimum(skill_bands, target_band):
    lowest_sum_that_rounds_to_target = 4 * target_band - 1
    missing_bands = max(0, lowest_sum_that_rounds_to_target - sum(skill_bands.values()))

    assert len(plan_band_steps(skill_bands, target_band)) == missing_bands * 2
