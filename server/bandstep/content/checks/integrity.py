"""The rules without which a bank cannot be stored or served."""

from collections.abc import Iterable, Iterator

from bandstep.content.bank import QuestionBank
from bandstep.content.errors import Problem
from bandstep.content.format.groups import DIAGNOSTIC_FORM_ID


def check_integrity(bank: QuestionBank) -> Iterator[Problem]:
    """Yield repeated ids, broken references and missing audio."""
    if not any(form.id == DIAGNOSTIC_FORM_ID for form in bank.forms):
        yield Problem(f"forms/{DIAGNOSTIC_FORM_ID}", "", "The diagnostic form is missing.")
    yield from _check_unique_ids(_iterate_ids(bank))
    yield from _check_references(bank)
    yield from _check_audio(bank)


def _iterate_ids(bank: QuestionBank) -> Iterator[tuple[str, str]]:
    for path, group in bank.iterate_groups():
        yield path, group.id
        yield from ((path, item.id) for item in group.items)
    yield from ((path, lesson.slug) for path, lesson in bank.lessons.items())
    yield from ((path, course.slug) for path, course in bank.courses.items())


def _check_unique_ids(paths_and_ids: Iterable[tuple[str, str]]) -> Iterator[Problem]:
    first_paths: dict[str, str] = {}
    for path, content_id in paths_and_ids:
        if content_id in first_paths:
            yield Problem(path, content_id, f"The id is already used in {first_paths[content_id]}.")
        first_paths.setdefault(content_id, path)


def _check_references(bank: QuestionBank) -> Iterator[Problem]:
    drill_ids = {drill.id for drill in bank.drills.values()}
    for path, lesson in bank.lessons.items():
        if lesson.drill_id not in drill_ids:
            yield Problem(path, "drill", f"No drill has the id {lesson.drill_id!r}.")
    lesson_slugs = {lesson.slug for lesson in bank.lessons.values()}
    for path, course in bank.courses.items():
        for slug in course.lesson_slugs:
            if slug not in lesson_slugs:
                yield Problem(path, "lessons", f"No lesson has the id {slug!r}.")


def _check_audio(bank: QuestionBank) -> Iterator[Problem]:
    for path, group in bank.iterate_groups():
        if group.script and not group.audio:
            cause = "The audio is missing or out of date. Run `flask content render-audio`."
            yield Problem(path, group.id, cause)
