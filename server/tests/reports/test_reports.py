import pytest

from bandstep.extensions import db
from bandstep.scoring.criteria import BandSource, Skill
from dev.factories.assessments import answer_assessment, complete_assessment, get_productive_attempt
from dev.factories.attempts import get_current_drill, rate_attempt
from dev.factories.cycles import advance_to_cycle, backdate_practice
from dev.factories.schools import create_mentor, create_student
from tests.support.clients import create_client
from tests.support.learning import get_report_section

WEAK_READING = dict.fromkeys(Skill, 9.0) | {"R": 5.0}


@pytest.fixture
def diagnostic(student):
    """A diagnostic whose only weak point is Writing's Lexical Resource, at 5.5."""
    assessment = advance_to_cycle(student, day=8, abilities=9.0)
    rate_attempt(get_productive_attempt(assessment, Skill.WRITING), [7.0, 7.0, 5.5, 7.0])
    return assessment


def read_weak_point(client, assessment, **query):
    (weak_point,) = client.get(f"/reports/{assessment.id}", query_string=query).json["weakPoints"]
    return weak_point


def test_report_has_four_bands_before_any_rating(student, student_client):
    report = student_client.get(f"/reports/{complete_assessment(student).id}").json

    sources = [(section["skill"], section["source"]) for section in report["sections"]]
    assert sources == [
        ("L", "answer_key"),
        ("R", "answer_key"),
        ("W", "provisional"),
        ("S", "provisional"),
    ]


def test_criterion_one_and_a_half_below_the_target_is_a_must(student_client, diagnostic):
    point = read_weak_point(student_client, diagnostic)

    assert (point["name"], point["gap"], point["must"]) == ("Lexical Resource", 1.5, True)


def test_weak_point_recommends_a_drill_on_its_criterion(student_client, diagnostic):
    drill_id = read_weak_point(student_client, diagnostic)["recommendedDrillId"]

    assert get_current_drill(drill_id).criterion == "writing_lexical_resource"


def test_explanation_cites_the_results_and_the_next_band(student_client, diagnostic):
    explanation = read_weak_point(student_client, diagnostic)["explanation"]

    assert explanation["result"] == (
        "Your mentor gave 5.5 to your last rated answer. "
        "You got 3 of 3 correct in the short questions."
    )
    assert explanation["advice"] == (
        "For band 6.0, choose words that fit the topic, and pair them naturally."
    )


@pytest.mark.parametrize(
    ("band", "expected_start"),
    [
        (5.0, "For band 5.5, learn words by topic"),
        (6.5, "For band 7.0, choose words that fit"),
        (7.0, "For band 7.5, choose between near-synonyms"),
        (9.0, "This is the highest band."),
    ],
)
def test_advice_depends_on_the_band_range(student_client, diagnostic, band, expected_start):
    rate_attempt(get_productive_attempt(diagnostic, Skill.WRITING), band)

    criterion = get_report_section(student_client, diagnostic, "W")["criteria"][2]

    assert criterion["explanation"]["advice"].startswith(expected_start)


def test_lang_translates_the_text_but_not_the_criterion_name(student_client, diagnostic):
    point = read_weak_point(student_client, diagnostic, lang="es")

    assert point["name"] == "Lexical Resource"
    assert point["explanation"]["advice"] == (
        "Para llegar a la banda 6.0, elige palabras propias del tema y combínalas con naturalidad."
    )


def test_language_defaults_to_the_viewers(mentor_client, diagnostic):
    mentor_client.put("/me", json={"uiLanguage": "ko"})

    assert mentor_client.get(f"/reports/{diagnostic.id}").json["language"] == "ko"


def test_ai_rating_leaves_pronunciation_provisional(student_client, diagnostic):
    rate_attempt(get_productive_attempt(diagnostic, Skill.SPEAKING), 6.0, BandSource.AI)

    criteria = get_report_section(student_client, diagnostic, "S")["criteria"]

    assert [criterion["source"] for criterion in criteria] == ["ai", "ai", "ai", "provisional"]


def test_report_keeps_its_target_when_the_target_changes(student, student_client, diagnostic):
    student.target_band = 5.5
    db.session.commit()

    assert read_weak_point(student_client, diagnostic)["gap"] == 1.5


def test_remeasured_skill_shows_its_change(student, student_client):
    remeasure = advance_to_cycle(student, cycle_number=2, abilities=[WEAK_READING, 7.5])

    change = get_report_section(student_client, remeasure, "R")["change"]

    assert change == {"delta": 1.5, "isComparable": True, "isReliable": True}


def test_skill_that_was_not_remeasured_carries_forward_with_its_date(student, student_client):
    diagnostic = advance_to_cycle(student, day=8, abilities=WEAK_READING)

    section = get_report_section(student_client, complete_assessment(student), "L")

    assert (section["carriedFrom"], section["change"]) == (
        diagnostic.submitted_at.isoformat(),
        None,
    )


def test_rating_carries_through_several_unrated_remeasures(student, student_client, diagnostic):
    for _ in range(3):
        remeasure = complete_assessment(student)
        backdate_practice(student, 7)

    section = get_report_section(student_client, remeasure, "W")

    assert (section["band"], section["source"]) == (6.5, "mentor")
    assert section["carriedFrom"] == diagnostic.submitted_at.isoformat()


def test_rating_of_the_new_answer_ends_the_carry(student, student_client, diagnostic):
    remeasure = complete_assessment(student)

    rate_attempt(get_productive_attempt(remeasure, Skill.WRITING), 7.0)

    section = get_report_section(student_client, remeasure, "W")
    assert (section["carriedFrom"], section["change"]["delta"]) == (None, 0.5)
    assert get_report_section(student_client, diagnostic, "W")["band"] == 6.5


def test_unfinished_assessment_has_no_report(student, student_client):
    assessment = answer_assessment(student, skills=[])

    assert student_client.get(f"/reports/{assessment.id}").status_code == 404
    assert student_client.get("/reports").json["items"] == []


def test_mentor_lists_a_mentees_reports_newest_first(student, mentor_client):
    advance_to_cycle(student, cycle_number=2)

    summaries = mentor_client.get(f"/reports?studentId={student.id}").json["items"]

    assert [summary["kind"] for summary in summaries] == ["remeasure", "diagnostic"]


@pytest.mark.parametrize("create_user", [create_student, create_mentor])
def test_other_user_cannot_read_reports(school, student, diagnostic, create_user):
    other_client = create_client(create_user(school, "Wei Chen"))

    assert other_client.get(f"/reports/{diagnostic.id}").status_code == 404
    assert other_client.get(f"/reports?studentId={student.id}").status_code == 404
    assert other_client.get(f"/progress?studentId={student.id}").status_code == 404
