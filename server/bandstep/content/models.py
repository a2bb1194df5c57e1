from dataclasses import asdict
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from bandstep.content.format.enums import QuestionType
from bandstep.content.format.groups import AssessmentKind
from bandstep.content.format.lessons import LessonBlock, LessonBlockKind
from bandstep.database import CreationTime, UuidPrimaryKey
from bandstep.extensions import Base
from bandstep.scoring.criteria import Criterion, Skill

ContentVersionForeignKey = Annotated[str, mapped_column(ForeignKey("content_versions.id"))]

# A starter lesson or course has a slug and no school. A school's own has a school and no slug.
_OWNER_CONDITION = "(school_id IS NULL) <> (slug IS NULL)"


class ContentVersion(Base):
    """A drill's or a form's document, keyed by its hash. Rows are never updated or deleted."""

    __tablename__ = "content_versions"

    id: Mapped[str] = mapped_column(primary_key=True)
    is_form: Mapped[bool]
    document: Mapped[dict[str, Any]]
    created_at: Mapped[CreationTime]


class Drill(Base):
    """The catalogue entry of a drill's current version. A drill whose file is gone is retired."""

    __tablename__ = "drills"

    id: Mapped[str] = mapped_column(primary_key=True)
    version_id: Mapped[ContentVersionForeignKey]
    title: Mapped[str]
    summary: Mapped[str]
    skill: Mapped[Skill]
    criterion: Mapped[Criterion]
    band: Mapped[float]
    minutes: Mapped[int]
    item_count: Mapped[int]
    is_productive: Mapped[bool]
    # The most frequent type among the drill's items.
    question_type: Mapped[QuestionType]
    download_byte_size: Mapped[int]
    is_retired: Mapped[bool]


class AssessmentForm(Base):
    """The catalogue entry of a form's current version."""

    __tablename__ = "assessment_forms"

    id: Mapped[str] = mapped_column(primary_key=True)
    version_id: Mapped[ContentVersionForeignKey]
    kind: Mapped[AssessmentKind]
    is_retired: Mapped[bool]


class Lesson(Base):
    __tablename__ = "lessons"
    __table_args__ = (CheckConstraint(_OWNER_CONDITION, name="school_or_slug"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), index=True
    )
    slug: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    criterion: Mapped[Criterion | None]
    minutes: Mapped[int]
    drill_id: Mapped[str | None] = mapped_column(ForeignKey("drills.id"))
    serialized_blocks: Mapped[list[dict[str, Any]]] = mapped_column(deferred=True)
    is_retired: Mapped[bool] = mapped_column(default=False)

    drill: Mapped[Drill | None] = relationship()

    @property
    def blocks(self) -> list[LessonBlock]:
        return [
            LessonBlock(
                LessonBlockKind(block["kind"]), block["text"], tuple(block["items"]), block["note"]
            )
            for block in self.serialized_blocks
        ]

    @blocks.setter
    def blocks(self, blocks: list[LessonBlock]) -> None:
        self.serialized_blocks = [asdict(block) for block in blocks]


class Course(Base):
    __tablename__ = "courses"
    __table_args__ = (CheckConstraint(_OWNER_CONDITION, name="school_or_slug"),)

    id: Mapped[UuidPrimaryKey]
    school_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), index=True
    )
    slug: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    skill: Mapped[Skill | None]
    is_retired: Mapped[bool] = mapped_column(default=False)

    lessons: Mapped[list[Lesson]] = relationship(
        secondary="course_lessons",
        secondaryjoin=lambda: (CourseLesson.lesson_id == Lesson.id) & ~Lesson.is_retired,
        order_by="CourseLesson.position",
        viewonly=True,
    )


class CourseLesson(Base):
    __tablename__ = "course_lessons"

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]
