"""Item groups, and the drills and assessment forms that are made of them."""

from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property

from bandstep.content.format.figures import Figure
from bandstep.content.format.items import Item, KeyedItem, ProductiveItem
from bandstep.content.format.scripts import Audio, Script, TranscriptLine
from bandstep.scoring.criteria import Criterion, Skill

DIAGNOSTIC_FORM_ID = "diagnostic"


class AssessmentKind(StrEnum):
    DIAGNOSTIC = auto()
    REMEASURE = auto()


@dataclass(frozen=True)
class Paragraph:
    label: str
    text: str


@dataclass(frozen=True)
class ItemGroup:
    """time_limit_seconds is None in a drill."""

    id: str
    title: str
    introduction: str | None
    time_limit_seconds: int | None
    passage: tuple[Paragraph, ...]
    script: Script | None
    audio: Audio | None
    figure: Figure | None
    items: tuple[Item, ...]

    @cached_property
    def skill(self) -> Skill:
        return self.items[0].skill

    @cached_property
    def keyed_items(self) -> tuple[KeyedItem, ...]:
        return tuple(item for item in self.items if isinstance(item, KeyedItem))

    @cached_property
    def productive_item(self) -> ProductiveItem | None:
        return next((item for item in self.items if isinstance(item, ProductiveItem)), None)

    @cached_property
    def transcript(self) -> tuple[TranscriptLine, ...]:
        if self.script is None or self.audio is None:
            return ()
        return tuple(
            TranscriptLine(line.speaker, line.text, clip)
            for line, clip in zip(self.script.lines, self.audio.clips, strict=True)
        )


@dataclass(frozen=True)
class VersionedContent:
    """One version of a drill or an assessment form."""

    id: str
    version_id: str
    groups: tuple[ItemGroup, ...]

    @cached_property
    def groups_by_id(self) -> dict[str, ItemGroup]:
        return {group.id: group for group in self.groups}

    @cached_property
    def items_by_id(self) -> dict[str, Item]:
        return {item.id: item for group in self.groups for item in group.items}


@dataclass(frozen=True)
class DrillContent(VersionedContent):
    criterion: Criterion
    band: float
    minutes: int
    summary: str

    @property
    def group(self) -> ItemGroup:
        return self.groups[0]

    @property
    def skill(self) -> Skill:
        return self.criterion.skill


@dataclass(frozen=True)
class FormSection:
    skill: Skill
    groups: tuple[ItemGroup, ...]

    @cached_property
    def keyed_items(self) -> tuple[KeyedItem, ...]:
        return tuple(item for group in self.groups for item in group.keyed_items)

    @cached_property
    def productive_item(self) -> ProductiveItem | None:
        return next((group.productive_item for group in self.groups if group.productive_item), None)


@dataclass(frozen=True)
class FormContent(VersionedContent):
    """sections has all four skills, in the order of Skill."""

    sections: dict[Skill, FormSection]

    @property
    def kind(self) -> AssessmentKind:
        is_diagnostic = self.id == DIAGNOSTIC_FORM_ID
        return AssessmentKind.DIAGNOSTIC if is_diagnostic else AssessmentKind.REMEASURE
