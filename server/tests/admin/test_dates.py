from datetime import date

import pytest

from bandstep.admin.accounts.dates import infer_date_order, parse_date


@pytest.mark.parametrize(
    "text",
    [
        "2027-03-20",
        "2027/3/20",
        "2027. 3. 20.",
        "20270320",
        "2027-03-20T09:30:00+09:00",
        "20.03.2027",
        "20/3/2027",
        "3/20/2027",
        "3/20/27",
        "3/20/2027 12:00:00 AM",
        "20 March 2027",
        "20-Mar-27",
        "Saturday, March 20th, 2027",
        "20 de marzo de 2027",
        "ngày 20 tháng 3 năm 2027",
        "2027年3月20日",
        "２０２７年３月２０日(土)",
        "2027년 3월 20일",
        "46466",
    ],
)
def test_spelling_is_read(text):
    assert parse_date(text) == date(2027, 3, 20)


def test_equal_day_and_month_are_not_ambiguous():
    assert parse_date("04/04/2027") == date(2027, 4, 4)


@pytest.mark.parametrize("text", ["03/04/2027", "3.4.2027", "27/03/20"])
def test_two_readings_are_refused(text):
    with pytest.raises(ValueError, match="is ambiguous"):
        parse_date(text)


@pytest.mark.parametrize(
    "text",
    ["March 2027", "2027", "2027-02-30", "2027-20-03", "0027-03-20", "令和10年3月20日", "soon"],
)
def test_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(ValueError, match="is not a date"):
        parse_date(text)


@pytest.mark.parametrize(
    ("texts", "expected_order"),
    [
        (["03/04/2027", "20/03/2027", "", "soon"], "dmy"),
        (["03/04/2027", "03/20/2027"], "mdy"),
        (["03/04/2027", "2027-03-20", "20 March 2027"], None),
        (["03/04/2027", "20/03/2027", "03/20/2027"], None),
    ],
)
def test_order_is_inferred_only_if_every_date_agrees(texts, expected_order):
    assert infer_date_order(texts) == expected_order
