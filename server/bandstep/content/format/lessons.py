"""Lesson blocks, and the lessons and courses that every school starts with."""

from dataclasses import dataclass
from enum import StrEnum, auto

from bandstep.scoring.criteria import Criterion, Skill


class LessonBlockKind(StrEnum):
    HEADING = auto()
    PARAGRAPH = auto()
    LIST = auto()
    EXAMPLE = auto()
    TIP = auto()


@dataclass(frozen=True)
class LessonBlock:
    """A list has items and an empty text. Only an example has a note."""

    kind: LessonBlockKind
    text: str = ""
    items: tuple[str, ...] = ()
    note: str | None = None


@dataclass(frozen=True)
class StarterLesson:
    slug: str
    title: str
    criterion: Criterion
    minutes: int
    drill_id: str
    blocks: tuple[LessonBlock, ...]


@dataclass(frozen=True)
class StarterCourse:
    slug: str
    title: str
    skill: Skill
    lesson_slugs: tuple[str, ...]
