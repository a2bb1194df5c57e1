"""Reads stored versions, and orders a course's lessons."""

from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import delete

from bandstep.content.format.groups import DrillContent, FormContent, VersionedContent
from bandstep.content.models import ContentVersion, Course, CourseLesson
from bandstep.content.parsing.groups import parse_drill, parse_form
from bandstep.errors import NotFoundError
from bandstep.extensions import db

MAX_CACHED_VERSION_COUNT = 2048


@lru_cache(maxsize=MAX_CACHED_VERSION_COUNT)
def get_content(version_id: str) -> VersionedContent:
    """Return a version of a drill or a form. Only a process's first call runs a query."""
    version = db.session.get(ContentVersion, version_id)
    if version is None:
        raise NotFoundError("content version", version_id)
    parse = parse_form if version.is_form else parse_drill
    return parse(version.document, version.id)


def get_drill_content(version_id: str) -> DrillContent:
    """Return a version of a drill, or raise NotFoundError."""
    content = get_content(version_id)
    if not isinstance(content, DrillContent):
        raise NotFoundError("drill version", version_id)
    return content


def get_form_content(version_id: str) -> FormContent:
    """Return a version of an assessment form, or raise NotFoundError."""
    content = get_content(version_id)
    if not isinstance(content, FormContent):
        raise NotFoundError("form version", version_id)
    return content


def set_course_lessons(course: Course, lesson_ids: Sequence[UUID]) -> None:
    """Replace course's lessons with lesson_ids, in order. A repeated id keeps its first index."""
    db.session.flush()
    db.session.execute(delete(CourseLesson).where(CourseLesson.course_id == course.id))
    db.session.add_all(
        CourseLesson(course_id=course.id, lesson_id=lesson_id, position=position)
        for position, lesson_id in enumerate(dict.fromkeys(lesson_ids))
    )
    db.session.expire(course, ["lessons"])
