"""Reads the content directory into a QuestionBank."""

from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from marshmallow import ValidationError

from bandstep.content.bank import CONTENT_DIRECTORY, QuestionBank, get_section_path
from bandstep.content.documents import iterate_errors, read_document
from bandstep.content.errors import InvalidContentError, Problem
from bandstep.content.format.groups import DrillContent, FormContent
from bandstep.content.format.hashes import hash_document
from bandstep.content.parsing.fields import IdField
from bandstep.content.parsing.groups import Document, build_form_document, parse_drill, parse_form
from bandstep.content.parsing.lessons import CourseFileSchema, LessonFileSchema
from bandstep.scoring.criteria import Skill

Value = TypeVar("Value")


def read_question_bank(directory: Path = CONTENT_DIRECTORY) -> QuestionBank:
    """Return the bank in directory, or raise InvalidContentError for all files that don't parse."""
    return _BankReader(directory).read_bank()


class _BankReader:
    """Collects the problems of every file, so that one run reports them all."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.documents_by_version_id: dict[str, Document] = {}
        self.problems: list[Problem] = []
        self.unread_paths = {*self._list_paths("**/*.yaml"), *self._list_paths("**/*.yml")}

    def read_bank(self) -> QuestionBank:
        forms = [self._read_form(Path(path).name) for path in self._list_paths("forms/*/")]
        bank = QuestionBank(
            directory=self.directory,
            drills=self._parse_files("drills/*/*.yaml", self._parse_drill),
            forms=[form for form in forms if form],
            lessons=self._parse_files("lessons/*.yaml", LessonFileSchema().load),
            courses=self._parse_files("courses/*.yaml", CourseFileSchema().load),
            documents_by_version_id=self.documents_by_version_id,
        )
        for path in sorted(self.unread_paths):
            self._add_problems(path, ["Not the path of a drill, form section, lesson or course."])
        if self.problems:
            raise InvalidContentError(self.problems)
        return bank

    def _list_paths(self, pattern: str) -> list[str]:
        paths = self.directory.glob(pattern)
        return sorted(path.relative_to(self.directory).as_posix() for path in paths)

    def _read_documents(self, paths: list[str]) -> dict[str, Document]:
        self.unread_paths.difference_update(paths)
        documents = {}
        for path in paths:
            try:
                documents[path] = read_document(self.directory, path)
            except ValidationError as error:
                self._add_problems(path, error.messages)
        return documents

    def _parse_files(self, pattern: str, parse: Callable[[Document], Value]) -> dict[str, Value]:
        values = {}
        for path, document in self._read_documents(self._list_paths(pattern)).items():
            try:
                values[path] = parse(document)
            except ValidationError as error:
                self._add_problems(path, error.messages, document)
        return values

    def _parse_drill(self, document: Document) -> DrillContent:
        return parse_drill(document, self._register_version(document))

    def _read_form(self, form_id: str) -> FormContent | None:
        try:
            IdField().deserialize(form_id)
        except ValidationError as error:
            self._add_problems(f"forms/{form_id}", error.messages)
        paths = {skill: get_section_path(form_id, skill) for skill in Skill}
        documents = self._read_documents(list(paths.values()))
        if len(documents) < len(paths):
            return None
        document = build_form_document(form_id, {skill: documents[paths[skill]] for skill in Skill})
        try:
            return parse_form(document, self._register_version(document))
        except ValidationError as error:
            for skill, messages in error.messages_dict.items():
                path = paths[Skill(skill)]
                self._add_problems(path, messages, documents[path])
            return None

    def _register_version(self, document: Document) -> str:
        version_id = hash_document(document)
        self.documents_by_version_id[version_id] = document
        return version_id

    def _add_problems(self, path: str, messages: object, document: Document | None = None) -> None:
        for location, cause in iterate_errors(messages, document):
            self.problems.append(Problem(path, location, cause))
