"""Rules that make assessment forms comparable and unseen."""

from collections import Counter
from collections.abc import Hashable, Iterator

from bandstep.content.bank import QuestionBank, get_section_path
from bandstep.content.checks.groups import check_item_skills
from bandstep.content.errors import Problem
from bandstep.content.format.groups import FormSection, ItemGroup
from bandstep.content.format.items import ProductiveItem

MIN_DIFFICULTY_BAND = 4
MAX_DIFFICULTY_BAND = 8


def check_form_sections(bank: QuestionBank) -> Iterator[Problem]:
    """Yield the sections whose items do not measure their four criteria evenly."""
    for form in bank.forms:
        for skill, section in form.sections.items():
            path = get_section_path(form.id, skill)
            yield from _check_item_counts(path, section)
            yield from _check_difficulty_spread(path, section)


def check_form_reuse(bank: QuestionBank) -> Iterator[Problem]:
    """Yield each form passage, script or item that a drill or another form group repeats."""
    form_group_ids: dict[Hashable, str] = {}
    for _path, group in bank.iterate_form_groups():
        for _location, material in _iterate_material(group):
            form_group_ids.setdefault(material, group.id)
    for path, group in bank.iterate_groups():
        for location, material in _iterate_material(group):
            first_group_id = form_group_ids.get(material, group.id)
            if first_group_id != group.id:
                yield Problem(path, location, f"Repeats the form group {first_group_id}.")


def _check_item_counts(path: str, section: FormSection) -> Iterator[Problem]:
    items = [item for group in section.groups for item in group.items]
    yield from check_item_skills(path, items, section.skill)
    counts = Counter(item.criterion for item in section.keyed_items)
    item_counts = [counts[criterion] for criterion in section.skill.criteria]
    if len(set(item_counts)) > 1 or 0 in item_counts:
        yield Problem(path, "", f"The criteria have {item_counts} items; expected equally many.")
    productive_count = len(items) - len(section.keyed_items)
    expected_count = 1 if section.skill.is_productive else 0
    if productive_count != expected_count:
        cause = f"The section has {productive_count} productive items; expected {expected_count}."
        yield Problem(path, "", cause)


def _check_difficulty_spread(path: str, section: FormSection) -> Iterator[Problem]:
    for criterion in section.skill.criteria:
        bands = [
            item.difficulty_band for item in section.keyed_items if item.criterion is criterion
        ]
        if bands and (min(bands), max(bands)) != (MIN_DIFFICULTY_BAND, MAX_DIFFICULTY_BAND):
            cause = (
                f"difficulty_band runs from {min(bands):g} to {max(bands):g}; "
                f"expected {MIN_DIFFICULTY_BAND} to {MAX_DIFFICULTY_BAND}."
            )
            yield Problem(path, criterion, cause)


def _iterate_material(group: ItemGroup) -> Iterator[tuple[str, Hashable]]:
    for paragraph in group.passage:
        yield f"{group.id} paragraph {paragraph.label}", paragraph.text
    if group.script:
        yield f"{group.id} script", tuple(line.text for line in group.script.lines)
    for item in group.items:
        if isinstance(item, ProductiveItem):
            yield item.id, (item.prompt, item.points)
        elif not item.evidence:
            # An item with evidence is new whenever its passage or script is.
            yield item.id, (item.prompt, frozenset(option.text for option in item.options))
