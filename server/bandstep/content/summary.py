"""The counts that `flask content check` prints."""

from collections.abc import Sequence

from bandstep.content.bank import QuestionBank
from bandstep.content.format.groups import ItemGroup
from bandstep.scoring.criteria import Skill

COLUMN_WIDTH = 12


def format_summary(bank: QuestionBank) -> str:
    """Return a table of keyed + productive item counts per set and skill, then the totals."""
    all_groups = [group for _path, group in bank.iterate_groups()]
    audio_seconds = [group.audio.duration_seconds for group in all_groups if group.audio]
    rows = [
        ["Items", *(skill.display_name for skill in Skill), "All"],
        *(_build_row(form.id, form.groups) for form in bank.forms),
        _build_row("drills", [drill.group for drill in bank.drills.values()]),
        _build_row("all", all_groups),
    ]
    return "\n".join(
        [
            *(" ".join(cell.ljust(COLUMN_WIDTH) for cell in row).rstrip() for row in rows),
            "Each cell counts keyed + productive items.",
            f"Drills: {len(bank.drills)}. Lessons: {len(bank.lessons)}. "
            f"Courses: {len(bank.courses)}.",
            f"Audio files: {len(audio_seconds)} ({sum(audio_seconds) / 60:.0f} minutes).",
        ]
    )


def _build_row(name: str, groups: Sequence[ItemGroup]) -> list[str]:
    columns = [[group for group in groups if group.skill is skill] for skill in Skill]
    return [name, *map(_format_item_counts, [*columns, groups])]


def _format_item_counts(groups: Sequence[ItemGroup]) -> str:
    keyed_count = sum(len(group.keyed_items) for group in groups)
    productive_count = sum(len(group.items) for group in groups) - keyed_count
    return f"{keyed_count} + {productive_count}" if productive_count else str(keyed_count)
