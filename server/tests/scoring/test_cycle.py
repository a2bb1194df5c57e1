from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from bandstep.scoring.cycle import CycleState, derive_cycle_stage

START = datetime(2027, 1, 1, 9, tzinfo=UTC)

elapsed_times = st.timedeltas(timedelta(0), timedelta(days=30))


def derive_stage(elapsed_time, has_open_assessment=False):
    return derive_cycle_stage(START, has_open_assessment, START + elapsed_time)


def test_cycle_is_diagnosing_until_an_assessment_is_scored():
    assert derive_cycle_stage(None, has_open_assessment=True, now=START).state == "diagnosing"


@pytest.mark.parametrize(
    ("elapsed_time", "expected_stage"),
    [
        (timedelta(seconds=-1), ("practising", 7, False)),
        (timedelta(days=3), ("practising", 4, False)),
        (timedelta(days=7, seconds=-1), ("practising", 1, False)),
        (timedelta(days=7), ("remeasure_due", 0, False)),
        (timedelta(days=14, seconds=-1), ("remeasure_due", 0, False)),
        (timedelta(days=14), ("remeasure_due", 0, True)),
    ],
)
def test_remeasure_opens_on_day_7_and_is_marked_due_on_day_14(elapsed_time, expected_stage):
    stage = derive_stage(elapsed_time)

    assert (stage.state, stage.days_until_remeasure, stage.is_marked_due) == expected_stage


def test_started_remeasure_is_no_longer_marked_due():
    stage = derive_stage(timedelta(days=20), has_open_assessment=True)

    assert (stage.state, stage.is_marked_due) == ("remeasuring", False)


@given(elapsed_times, elapsed_times)
def test_state_never_moves_backwards(elapsed_time, further_time):
    earlier, later = derive_stage(elapsed_time), derive_stage(elapsed_time + further_time)

    assert list(CycleState).index(earlier.state) <= list(CycleState).index(later.state)
    assert earlier.is_marked_due <= later.is_marked_due


@given(elapsed_times)
def test_state_agrees_with_the_dates(elapsed_time):
    stage, now = derive_stage(elapsed_time), START + elapsed_time

    assert (stage.state == "remeasure_due") == (now >= stage.remeasure_opens_at)
    assert stage.is_marked_due == (now >= stage.remeasure_due_at)
