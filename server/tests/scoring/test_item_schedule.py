from datetime import UTC, datetime, timedelta

import pytest

from bandstep.scoring.item_schedule import ItemSchedule, advance_schedule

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
    assert advance_schedule(interval_index, is_correct=True, now=NOW) == expected_schedule


def test_wrong_answer_restarts_the_schedule():
    assert advance_schedule(2, is_correct=False, now=NOW) == ItemSchedule(
        0, NOW + timedelta(days=1)
    )
