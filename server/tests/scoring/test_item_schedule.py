from datetime import UTC, datetime, timedelta

import pytest

from bandstep.scoring.item_schedule import ItemSchedule, advance_schedule, start_schedule

NOW = datetime(2027, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("interval_index", "expected_schedule"),
    [
        (0, ItemSchedule(1, NOW + timedelta(days=3))),
        (1, ItemSchedule(2, NOW + timedelta(days=7))),
        (2, None),
    ],
)
def test_correct_answer_moves_to_the_next_interval(interval_index, expected_schedule):
    assert advance_schedule(interval_index, NOW) == expected_schedule


def test_wrong_answer_returns_after_one_day():
    assert start_schedule(NOW) == ItemSchedule(0, NOW + timedelta(days=1))
