from datetime import timedelta
from pathlib import Path

import pytest
import time_machine

from bandstep import notifications
from bandstep.extensions import db
from bandstep.notifications.jobs import send_due_mail
from bandstep.schools.models import Language
from bandstep.scoring.criteria import BandSource
from dev.factories.assessments import answer_assessment
from dev.factories.attempts import rate_attempt, submit_essay
from dev.factories.cycles import advance_to_cycle
from tests.support.translations import TRANSLATED_LANGUAGES, find_catalogue_problems


def test_review_notice_names_the_answer(student, relay):
    rate_attempt(submit_essay(student), 6.0)

    send_due_mail()

    (message,) = relay.messages
    assert (message["From"], message["To"]) == ("bandstep@harbour.example", "linh@harbour.example")
    assert message["Subject"] == "You have new feedback from your mentor"
    assert message.get_content().splitlines() == [
        "Hello Linh Tran,",
        "",
        "Your mentor has reviewed 1 answer:",
        "- State and keep a clear opinion",
        "",
        "Open Bandstep to read the feedback.",
        "",
        "Bandstep · Harbour Academy",
        "To stop these emails, open Menu → Notifications in the app.",
    ]


def test_several_reviews_share_one_mail(student, relay):
    for _ in range(3):
        rate_attempt(submit_essay(student), 6.0)

    send_due_mail()

    (message,) = relay.messages
    assert "Your mentor has reviewed 3 answers:" in message.get_content()


def test_corrected_review_is_not_mailed_again(student, relay):
    attempt = submit_essay(student)

    for band in (6.0, 6.5):
        rate_attempt(attempt, band)
        send_due_mail()

    assert len(relay.messages) == 1


def test_ai_rating_is_not_mailed(student, relay):
    rate_attempt(submit_essay(student), 6.0, BandSource.AI)

    send_due_mail()

    assert relay.messages == []


def test_review_older_than_a_day_is_not_mailed(student, relay):
    with time_machine.travel(timedelta(hours=-25)):
        rate_attempt(submit_essay(student), 6.0)

    send_due_mail()

    assert relay.messages == []


@pytest.mark.parametrize(
    ("day", "expected_subjects"), [(6, []), (7, ["Your remeasure is open"]), (9, [])]
)
def test_remeasure_is_mailed_once_on_the_day_it_opens(student, relay, day, expected_subjects):
    advance_to_cycle(student, day=day)

    send_due_mail()
    send_due_mail()

    assert [message["Subject"] for message in relay.messages] == expected_subjects


def test_started_remeasure_is_not_mailed(student, relay):
    advance_to_cycle(student, day=7)
    answer_assessment(student, skills=[])

    send_due_mail()

    assert relay.messages == []


@pytest.mark.parametrize(
    ("language", "subject", "greeting"),
    [
        ("zh", "你收到了导师的新反馈", "Linh Tran，你好："),
        ("vi", "Bạn có nhận xét mới từ cố vấn", "Chào Linh Tran,"),
        ("ko", "멘토의 새 피드백이 도착했어요", "Linh Tran 님, 안녕하세요."),
        ("ja", "メンターから新しいフィードバックが届きました", "Linh Tranさん"),
        ("es", "Tienes comentarios nuevos de tu mentor", "Hola, Linh Tran:"),
    ],
)
def test_mail_is_in_the_recipients_language(student, relay, language, subject, greeting):
    student.selected_language = Language(language)
    rate_attempt(submit_essay(student), 6.0)

    send_due_mail()

    (message,) = relay.messages
    assert (message["Subject"], message.get_content().splitlines()[0]) == (subject, greeting)


def test_name_stays_text(student, relay):
    rate_attempt(submit_essay(student), 6.0)
    student.display_name = "<b>%(name)s</b>\r\nBcc: other@harbour.example"
    db.session.commit()

    send_due_mail()

    (message,) = relay.messages
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert message.get_content().startswith("Hello <b>%(name)s</b> Bcc: other@harbour.example,")


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_catalogue_is_complete_and_compiled(language):
    assert find_catalogue_problems(Path(notifications.__file__).parent, language) == []
