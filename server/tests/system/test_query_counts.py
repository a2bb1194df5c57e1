from sqlalchemy import select

from bandstep.admin.administrators.models import Administrator
from bandstep.extensions import db
from bandstep.reviews.comments import add_comment
from benchmarks.read_paths import (
    READ_PATHS,
    Reader,
    find_unlisted_endpoints,
    prepare_path_arguments,
)
from benchmarks.sample_school import STUDENT_PROFILES, create_sample_school
from dev.factories.rosters import build_roster_csv, import_roster
from tests.admin.browser import ConsoleBrowser, open_console
from tests.support.classroom import create_school_course, create_school_lesson
from tests.support.clients import create_client
from tests.support.queries import count_read_queries


def get_administrator(school):
    return db.session.scalars(select(Administrator).filter_by(school_id=school.id)).one()


def count_queries_by_path(student):
    arguments = prepare_path_arguments(student)
    clients = {
        Reader.ANONYMOUS: ConsoleBrowser(),
        Reader.STUDENT: create_client(student),
        Reader.MENTOR: create_client(student.mentor),
        Reader.ADMINISTRATOR: open_console(get_administrator(student.school)),
    }
    return {
        path: count_read_queries(clients[path.reader], path.template.format_map(arguments))
        for path in READ_PATHS
    }


def create_larger_school():
    """Return a student of a school that has more rows in every list."""
    student = create_sample_school(STUDENT_PROFILES[:3], cycle_count=2)[1]
    import_roster(get_administrator(student.school), build_roster_csv(12))
    create_school_course(student.school, [create_school_lesson(student.school).id])
    add_comment(student.mentor, "Slow down.")
    db.session.commit()
    return student


def test_query_count_of_every_get_route_is_independent_of_row_count(app):
    [student] = create_sample_school(STUDENT_PROFILES[1:2], cycle_count=1)
    assert find_unlisted_endpoints(prepare_path_arguments(student)) == set()
    expected_counts = count_queries_by_path(student)

    assert count_queries_by_path(create_larger_school()) == expected_counts
