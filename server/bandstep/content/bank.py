"""The parsed question bank and the layout of its directory."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from bandstep.content.format.groups import DrillContent, FormContent, ItemGroup
from bandstep.content.format.lessons import StarterCourse, StarterLesson
from bandstep.content.parsing.groups import Document
from bandstep.scoring.criteria import Skill

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"


@dataclass(frozen=True)
class QuestionBank:
    """drills, lessons and courses are keyed by their files' paths within directory."""

    directory: Path
    drills: dict[str, DrillContent]
    forms: list[FormContent]
    lessons: dict[str, StarterLesson]
    courses: dict[str, StarterCourse]
    documents_by_version_id: dict[str, Document]

    def iterate_form_groups(self) -> Iterator[tuple[str, ItemGroup]]:
        """Yield each group of each form, after its file's path."""
        for form in self.forms:
            for skill, section in form.sections.items():
                for group in section.groups:
                    yield get_section_path(form.id, skill), group

    def iterate_groups(self) -> Iterator[tuple[str, ItemGroup]]:
        """Yield the groups of the forms and then of the drills, each after its file's path."""
        yield from self.iterate_form_groups()
        for path, drill in self.drills.items():
            yield path, drill.group


def get_section_path(form_id: str, skill: Skill) -> str:
    """Return the path of a form section's file within the content directory."""
    return f"forms/{form_id}/{skill.name.lower()}.yaml"


def get_audio_path(content_directory: Path, group_id: str) -> Path:
    """Return the path of a group's m4a file."""
    return content_directory / "audio" / f"{group_id}.m4a"
