import json
from io import BytesIO
from zipfile import ZipFile

from bandstep.admin.privacy.tables import CONDITION_BY_MODEL
from bandstep.extensions import db
from dev.factories.answers import SAMPLE_RECORDING_PATH
from dev.factories.assessments import complete_assessment
from dev.factories.attempts import submit_keyed_drill, submit_recording
from dev.factories.chat import create_conversation
from dev.factories.consents import grant_consent
from dev.factories.courses import assign_task, complete_lesson
from dev.factories.rosters import preview_roster
from dev.factories.schools import create_class, create_student
from tests.admin.browser import read_text
from tests.admin.database_dump import dump_rows


def create_history(student):
    create_conversation(student, complete_assessment(student))
    submit_keyed_drill(student, correct_count=0)
    grant_consent(student)
    complete_lesson(student)
    assign_task(student.mentor, [student])


def download_export(console, student):
    return ZipFile(BytesIO(console.submit(f"/admin/privacy/{student.id}/export").data))


def read_json_files(archive):
    return "".join(
        archive.read(name).decode() for name in archive.namelist() if name.endswith(".json")
    )


def erase_student(console, student):
    return console.submit(f"/admin/privacy/{student.id}/erase", confirmation=student.username)


def test_every_table_that_hangs_from_users_is_exported(app):
    owned_names = {"users"}
    for table in db.metadata.sorted_tables:
        if any(key.column.table.name in owned_names for key in table.foreign_keys):
            owned_names.add(table.name)

    missing_names = owned_names - {model.__tablename__ for model in CONDITION_BY_MODEL}

    assert missing_names == set(), "Add them to bandstep/admin/privacy/tables.py."


def test_export_has_both_sides_of_the_chat(console, student):
    create_conversation(student)

    assert len(json.loads(download_export(console, student).read("chat_messages.json"))) == 7


def test_export_has_the_recordings(console, student):
    attempt = submit_recording(student)

    audio = download_export(console, student).read(f"recordings/{attempt.recording_id}.m4a")

    assert audio == SAMPLE_RECORDING_PATH.read_bytes()


def test_export_has_no_row_of_a_classmate(console, school, mentor, student):
    create_history(create_student(school, "Yui Sato", mentor=mentor))

    archive = download_export(console, student)

    assert [name for name in archive.namelist() if archive.read(name) != b"[]"] == ["users.json"]


def test_export_has_no_password_hash(console, student):
    console.submit(f"/admin/accounts/{student.id}/reset-password")

    assert "bcrypt" not in read_json_files(download_export(console, student))


def test_erasure_needs_the_username(console, student):
    response = console.submit(f"/admin/privacy/{student.id}/erase", confirmation="yes")

    assert "Type linh.tran to erase this student." in read_text(response)
    assert "Linh Tran" in console.read_page("/admin/privacy")


def test_erasure_leaves_no_trace_in_the_database(console, administrator, school, student):
    create_history(student)
    create_class(school, [student])
    preview_roster(administrator, "username,name\nlinh.tran,Linh Tran")
    console.submit(f"/admin/accounts/{student.id}/reset-password")
    traces = [str(student.id), "linh.tran", "Linh Tran", "Listening has gone up."]

    erase_student(console, student)

    dump = "".join(dump_rows())
    assert [trace for trace in traces if trace in dump] == []


def test_erasure_deletes_only_that_students_recordings(console, school, student):
    paths = [
        submit_recording(user).recording.path
        for user in (student, create_student(school, "Yui Sato"))
    ]

    erase_student(console, student)

    assert [path.exists() for path in paths] == [False, True]


def test_erasure_is_logged(console, student):
    erase_student(console, student)

    assert "Grace Okafor Erased a student’s account and data" in console.read_page("/admin/audit")
