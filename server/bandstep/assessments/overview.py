"""An assessment's sections and groups, with how far the student has got in each."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from bandstep.assessments.bands import load_band_history
from bandstep.assessments.group_runs import load_runs
from bandstep.assessments.models import Assessment, GroupRun
from bandstep.clock import get_current_time
from bandstep.content.format.groups import FormSection, ItemGroup
from bandstep.scoring.criteria import Skill
from bandstep.scoring.profile import BandProfile


class RunStatus(StrEnum):
    NOT_STARTED = "not_started"
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"


@dataclass(frozen=True)
class GroupOverview:
    group: ItemGroup
    run: GroupRun | None

    @property
    def status(self) -> RunStatus:
        if self.run is None:
            return RunStatus.NOT_STARTED
        if self.run.finished_at or self.run.deadline_at <= get_current_time():
            return RunStatus.FINISHED
        return RunStatus.IN_PROGRESS


@dataclass(frozen=True)
class SectionOverview:
    skill: Skill
    groups: list[GroupOverview]

    @property
    def runs(self) -> list[GroupRun]:
        return [entry.run for entry in self.groups if entry.run]

    @property
    def status(self) -> RunStatus:
        statuses = {entry.status for entry in self.groups}
        return statuses.pop() if len(statuses) == 1 else RunStatus.IN_PROGRESS

    @property
    def item_count(self) -> int:
        return sum(len(entry.group.items) for entry in self.groups)

    @property
    def answered_count(self) -> int:
        return sum(run.answered_count for run in self.runs)

    @property
    def time_limit_seconds(self) -> int:
        return sum(entry.group.time_limit_seconds or 0 for entry in self.groups)


@dataclass(frozen=True)
class AssessmentOverview:
    assessment: Assessment
    sections: list[SectionOverview]
    profile: BandProfile | None


def load_overview(assessment: Assessment) -> AssessmentOverview:
    """Return assessment's sections, and its bands once it is scored."""
    profile = None
    if assessment.submitted_at:
        profile = load_band_history(assessment, assessment_count=1).build_profile()
    return AssessmentOverview(assessment, load_sections(assessment), profile)


def load_sections(assessment: Assessment) -> list[SectionOverview]:
    """Return assessment's sections with their saved answers."""
    runs = load_runs(assessment)
    return [_build_section(section, runs) for section in assessment.sections]


def _build_section(section: FormSection, runs: Mapping[str, GroupRun]) -> SectionOverview:
    groups = [GroupOverview(group, runs.get(group.id)) for group in section.groups]
    return SectionOverview(section.skill, groups)
