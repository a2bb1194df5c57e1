"""Stores the question bank in the database and its audio in the storage directory."""

import json
import shutil
from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import asdict
from pathlib import Path
from statistics import mode
from uuid import UUID, uuid5

from sqlalchemy import select, text, update
from sqlalchemy.dialects.postgresql import insert

from bandstep.content.bank import CONTENT_DIRECTORY, QuestionBank, get_audio_path
from bandstep.content.checks.integrity import check_integrity
from bandstep.content.errors import InvalidContentError, Problem
from bandstep.content.format.groups import DrillContent
from bandstep.content.format.lessons import StarterLesson
from bandstep.content.models import AssessmentForm, ContentVersion, Course, Drill, Lesson
from bandstep.content.reader import read_question_bank
from bandstep.content.service import set_course_lessons
from bandstep.extensions import db
from bandstep.storage import get_content_audio_directory

Row = Mapping[str, object]

_STARTER_ID_NAMESPACE = UUID("6f1d5c0e-93b4-4a57-8f0a-2c7e4b9d1a63")


def load_content(
    directory: Path = CONTENT_DIRECTORY,
    check_bank: Callable[[QuestionBank], Iterable[Problem]] = check_integrity,
) -> int:
    """Read and store the bank in directory, or raise check_bank's problems."""
    bank = read_question_bank(directory)
    if problems := list(check_bank(bank)):
        raise InvalidContentError(problems)
    return store_question_bank(bank)


def store_question_bank(bank: QuestionBank) -> int:
    """Make a checked bank current and return the number of new versions. The caller commits."""
    # Concurrent loads wait for each other. Reads, and writes to other tables, do not wait.
    db.session.execute(text("LOCK TABLE content_versions IN SHARE ROW EXCLUSIVE MODE"))
    _copy_audio(bank)
    new_version_count = _insert_versions(bank)
    _replace_rows(Drill, [_build_drill_row(bank, drill) for drill in bank.drills.values()])
    _replace_rows(
        AssessmentForm,
        [{"id": form.id, "version_id": form.version_id, "kind": form.kind} for form in bank.forms],
    )
    _replace_rows(Lesson, [_build_lesson_row(lesson) for lesson in bank.lessons.values()])
    _store_courses(bank)
    return new_version_count


def derive_starter_id(slug: str) -> UUID:
    """Return the id of a starter lesson or course, which is the same in every database."""
    return uuid5(_STARTER_ID_NAMESPACE, slug)


def _copy_audio(bank: QuestionBank) -> None:
    output_directory = get_content_audio_directory()
    output_directory.mkdir(parents=True, exist_ok=True)
    # A file gets its final name only when it is complete.
    temporary_path = output_directory / ".incomplete"
    for _path, group in bank.iterate_groups():
        if group.audio and not (output_directory / group.audio.file_name).exists():
            shutil.copyfile(get_audio_path(bank.directory, group.id), temporary_path)
            temporary_path.replace(output_directory / group.audio.file_name)


def _insert_versions(bank: QuestionBank) -> int:
    stored_ids = set(db.session.scalars(select(ContentVersion.id)))
    form_version_ids = {form.version_id for form in bank.forms}
    versions = [
        ContentVersion(id=version_id, is_form=version_id in form_version_ids, document=document)
        for version_id, document in bank.documents_by_version_id.items()
        if version_id not in stored_ids
    ]
    db.session.add_all(versions)
    db.session.flush()
    return len(versions)


def _replace_rows(
    model: type[AssessmentForm | Course | Drill | Lesson], rows: Sequence[Row]
) -> None:
    """Upsert rows, and retire model's other rows except those that belong to a school."""
    retirement = update(model).where(model.id.not_in([row["id"] for row in rows]))
    if issubclass(model, Course | Lesson):
        retirement = retirement.where(model.school_id.is_(None))
    db.session.execute(retirement.values(is_retired=True))
    if rows:
        insertion = insert(model).values(is_retired=False)
        changes = {name: insertion.excluded[name] for name in (*rows[0], "is_retired")}
        del changes["id"]
        db.session.execute(
            insertion.on_conflict_do_update(index_elements=["id"], set_=changes), rows
        )
    db.session.expire_all()


def _build_drill_row(bank: QuestionBank, drill: DrillContent) -> Row:
    group = drill.group
    document_byte_size = len(json.dumps(bank.documents_by_version_id[drill.version_id]))
    return {
        "id": drill.id,
        "version_id": drill.version_id,
        "title": group.title,
        "summary": drill.summary,
        "skill": drill.skill,
        "criterion": drill.criterion,
        "band": drill.band,
        "minutes": drill.minutes,
        "item_count": len(group.items),
        "is_productive": group.productive_item is not None,
        "question_type": mode(item.question_type for item in group.items),
        "download_byte_size": document_byte_size + (group.audio.byte_size if group.audio else 0),
    }


def _build_lesson_row(lesson: StarterLesson) -> Row:
    return {
        "id": derive_starter_id(lesson.slug),
        "slug": lesson.slug,
        "title": lesson.title,
        "criterion": lesson.criterion,
        "minutes": lesson.minutes,
        "drill_id": lesson.drill_id,
        "serialized_blocks": [asdict(block) for block in lesson.blocks],
    }


def _store_courses(bank: QuestionBank) -> None:
    courses = {derive_starter_id(course.slug): course for course in bank.courses.values()}
    _replace_rows(
        Course,
        [
            {"id": course_id, "slug": course.slug, "title": course.title, "skill": course.skill}
            for course_id, course in courses.items()
        ],
    )
    for course_id, course in courses.items():
        lesson_ids = [derive_starter_id(slug) for slug in course.lesson_slugs]
        set_course_lessons(db.session.get_one(Course, course_id), lesson_ids)
