"""Narrows an item group to some of its items."""

from collections.abc import Container
from dataclasses import replace

from bandstep.content.format.groups import ItemGroup


def select_items(group: ItemGroup, item_ids: Container[str]) -> ItemGroup:
    """Return group with only the items in item_ids. They keep their numbers."""
    return replace(group, items=tuple(item for item in group.items if item.id in item_ids))
