"""Walks every console rule as an anonymous visitor and as another school's administrator."""

from io import BytesIO
from itertools import combinations
from zipfile import ZipFile, is_zipfile

import pytest

from bandstep.admin.courses.service import add_lesson
from bandstep.content.format.lessons import LessonBlock, LessonBlockKind
from bandstep.content.loader import derive_starter_id
from bandstep.content.models import Course, Lesson
from bandstep.courses.classes import set_class_courses
from bandstep.extensions import db
from dev.factories.administrators import create_administrator
from dev.factories.rosters import import_roster, preview_roster
from dev.factories.schools import create_class, create_mentor, create_school, create_student
from tests.admin.database_dump import dump_rows

STARTER_COURSE_ID = derive_starter_id("academic-writing")

# Every endpoint, with the form fields in which it takes record ids.
ID_FIELDS_BY_ENDPOINT = {
    "accounts.create_account": ["mentor_id", "class_id"],
    "accounts.disable_account": [],
    "accounts.disable_selected_accounts": ["user_id"],
    "accounts.edit_account": ["mentor_id"],
    "accounts.enable_account": [],
    "accounts.list_accounts": [],
    "accounts.reset_password": [],
    "accounts.reset_selected_passwords": ["user_id"],
    "administrators.change_password": [],
    "administrators.sign_in": [],
    "administrators.sign_out": [],
    "audit.list_entries": [],
    "batches.list_batches": [],
    "batches.reveal_slips": [],
    "batches.show_batch": [],
    "classes.add_members": ["user_id"],
    "classes.assign_courses": ["course_id"],
    "classes.create_class": [],
    "classes.delete_class": [],
    "classes.list_candidates": [],
    "classes.list_classes": [],
    "classes.remove_members": ["user_id"],
    "classes.rename_class": [],
    "classes.reset_class_passwords": [],
    "classes.show_class": [],
    "courses.add_lesson": [],
    "courses.assign_classes": ["class_id"],
    "courses.create_course": [],
    "courses.delete_course": [],
    "courses.edit_course": [],
    "courses.list_courses": [],
    "courses.move_lesson_up": [],
    "courses.remove_lesson": [],
    "courses.show_course": [],
    "lessons.create_lesson": [],
    "lessons.delete_lesson": [],
    "lessons.edit_lesson": [],
    "lessons.list_lessons": [],
    "lessons.show_lesson": [],
    "overview.export_progress": [],
    "overview.show_overview": [],
    "pairings.hand_over_students": ["mentor_id"],
    "pairings.list_mentors": [],
    "pairings.list_pairings": [],
    "pairings.pair_students": ["user_id", "mentor_id"],
    "pairings.unpair_students": ["user_id"],
    "privacy.erase_student": [],
    "privacy.export_student": [],
    "privacy.list_students": [],
    "roster.confirm_import": [],
    "roster.discard_import": [],
    "roster.download_template": [],
    "roster.show_preview": [],
    "roster.upload_roster": [],
}
VALID_FIELDS = {
    "confirmation": "student",
    "display_name": "Edited",
    "minutes": 5,
    "name": "Edited",
    "preview_number": 1,
    "role": "student",
    "target_band": 7.0,
    "text": "Edited",
    "title": "Edited",
    "username": "edited",
}


def create_records(administrator, name):
    """Create one record of each type, all called name. Return their ids by argument name."""
    school = administrator.school
    mentor = create_mentor(school, name, username="mentor")
    student = create_student(school, name, username="student", mentor=mentor)
    school_class = create_class(school, [student], name)
    course = Course(school_id=school.id, title=name)
    blocks = [LessonBlock(LessonBlockKind.PARAGRAPH, name)]
    lesson = Lesson(school_id=school.id, title=name, minutes=5, blocks=blocks)
    db.session.add_all([course, lesson])
    db.session.flush()
    add_lesson(administrator, course, lesson)
    set_class_courses(school_class, [course.id, STARTER_COURSE_ID])
    import_roster(administrator, f"username,name\nimported,{name}")
    batch = preview_roster(administrator, f"username,name\npreviewed,{name}")
    return {
        "batch_id": batch.id,
        "class_id": school_class.id,
        "course_id": course.id,
        "former_mentor_id": mentor.id,
        "lesson_id": lesson.id,
        "mentor_id": mentor.id,
        "school_id": school.id,
        "user_id": student.id,
    }


@pytest.fixture
def own_ids(administrator):
    return create_records(administrator, "Own")


@pytest.fixture
def foreign_ids(app):
    return create_records(create_administrator(create_school(name="Foreign")), "Foreign")


def list_console_rules(app):
    rules = app.url_map.iter_rules()
    return [
        rule for rule in rules if rule.rule.startswith("/admin") and rule.endpoint != "admin.static"
    ]


def list_methods(rule):
    return sorted(rule.methods - {"HEAD", "OPTIONS"})


def build_path(rule, ids):
    return rule.build({name: ids[name] for name in rule.arguments})[1]


def dump_related_rows(ids):
    """Return every row of the database that refers to one of ids."""
    rows = dump_rows()
    return sorted(row for row in rows if any(str(record_id) in row for record_id in ids.values()))


def read_content(response):
    if not is_zipfile(BytesIO(response.data)):
        return response.text
    with ZipFile(BytesIO(response.data)) as archive:
        return "".join(archive.read(name).decode() for name in archive.namelist())


def send_requests(console, rule, ids, **extra_fields):
    id_fields = ID_FIELDS_BY_ENDPOINT[rule.endpoint.removeprefix("admin.")]
    fields = VALID_FIELDS | {name: ids[name] for name in id_fields} | extra_fields
    path = build_path(rule, ids)
    return [
        console.submit(path, **fields)
        if method == "POST"
        else console.get(path, follow_redirects=True)
        for method in list_methods(rule)
    ]


def test_every_console_rule_is_covered(app):
    endpoints = {rule.endpoint.removeprefix("admin.") for rule in list_console_rules(app)}

    assert endpoints == set(ID_FIELDS_BY_ENDPOINT)


def test_only_sign_in_is_open_to_an_anonymous_visitor(app, browser, own_ids):
    open_endpoints = {
        rule.endpoint
        for rule in list_console_rules(app)
        for method in list_methods(rule)
        if browser.open(build_path(rule, own_ids), method=method).location != "/admin/sign-in"
    }

    assert open_endpoints == {"admin.administrators.sign_in"}


def test_every_post_needs_a_csrf_token(app, console, own_ids):
    rules = [rule for rule in list_console_rules(app) if "POST" in rule.methods]

    assert {console.post(build_path(rule, own_ids)).status_code for rule in rules} == {400}


@pytest.mark.parametrize("endpoint", ID_FIELDS_BY_ENDPOINT)
def test_rule_does_not_reach_another_school(app, console, own_ids, foreign_ids, endpoint):
    """Sends each mix of own and foreign ids, and last only own ids with every page selected."""
    (rule,) = app.url_map.iter_rules(f"admin.{endpoint}")
    id_names = [*rule.arguments, *ID_FIELDS_BY_ENDPOINT[endpoint]]
    expected_rows = dump_related_rows(foreign_ids)
    responses = []

    for count in range(1, len(id_names) + 1):
        for foreign_names in combinations(id_names, count):
            ids = own_ids | {name: foreign_ids[name] for name in foreign_names}
            mixed_responses = send_requests(console, rule, ids)
            if rule.arguments & set(foreign_names):
                assert {response.status_code for response in mixed_responses} == {404}
            responses += mixed_responses
    own_responses = send_requests(console, rule, own_ids, all_pages="1")

    content = "".join(map(read_content, responses + own_responses))
    assert {response.status_code for response in own_responses} <= {200, 422}
    assert [text for text in ["Foreign", *map(str, foreign_ids.values())] if text in content] == []
    assert dump_related_rows(foreign_ids) == expected_rows


@pytest.mark.parametrize("filter_name", ["class", "mentor"])
def test_filter_by_a_foreign_id_matches_nobody(console, own_ids, foreign_ids, filter_name):
    record_id = foreign_ids[f"{filter_name}_id"]

    assert "Nobody matches" in console.read_page(f"/admin/accounts?{filter_name}={record_id}")


def test_starter_course_keeps_the_classes_of_another_school(console, foreign_ids):
    expected_rows = dump_related_rows(foreign_ids)

    response = console.submit(f"/admin/courses/{STARTER_COURSE_ID}/classes")

    assert "Foreign" not in response.text
    assert dump_related_rows(foreign_ids) == expected_rows
