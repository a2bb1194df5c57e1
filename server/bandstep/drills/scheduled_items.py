"""Brings wrongly answered drill items back after 1, 3 and 7 days."""

from collections import defaultdict
from dataclasses import asdict, dataclass

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert

from bandstep.attempts.groups import select_items
from bandstep.attempts.models import Attempt
from bandstep.clock import get_current_time
from bandstep.content.format.groups import ItemGroup
from bandstep.content.service import get_drill_content
from bandstep.drills.models import ScheduledItem
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.scoring.item_schedule import advance_schedule, start_schedule

MAX_BATCH_ITEM_COUNT = 20


@dataclass(frozen=True)
class ScheduledGroup:
    version_id: str
    group: ItemGroup


@dataclass(frozen=True)
class ScheduledBatch:
    groups: list[ScheduledGroup]
    due_item_count: int


def count_due_items(student: User) -> int:
    """Return the number of student's scheduled items that are due now."""
    return db.session.scalars(select(func.count()).where(_build_due_filter(student))).one()


def load_due_batch(student: User) -> ScheduledBatch:
    """Return the longest-due items, each group narrowed to its due items."""
    rows = db.session.execute(
        select(ScheduledItem.version_id, ScheduledItem.item_id)
        .where(_build_due_filter(student))
        .order_by(ScheduledItem.due_at, ScheduledItem.item_id)
        .limit(MAX_BATCH_ITEM_COUNT)
    )
    item_ids_by_version: dict[str, set[str]] = defaultdict(set)
    for version_id, item_id in rows:
        item_ids_by_version[version_id].add(item_id)
    groups = [
        ScheduledGroup(version_id, select_items(get_drill_content(version_id).group, item_ids))
        for version_id, item_ids in item_ids_by_version.items()
    ]
    return ScheduledBatch(groups, count_due_items(student))


def schedule_wrong_items(attempt: Attempt) -> None:
    """Start, or restart, the schedule of each item that attempt got wrong."""
    columns = {"version_id": attempt.version_id, **asdict(start_schedule(attempt.created_at))}
    rows = [
        {"user_id": attempt.user_id, "item_id": result.item.id, **columns}
        for result in attempt.item_results
        if not result.is_correct
    ]
    if rows:
        primary_key = [ScheduledItem.user_id, ScheduledItem.item_id]
        statement = insert(ScheduledItem).values(rows)
        db.session.execute(
            statement.on_conflict_do_update(index_elements=primary_key, set_=columns)
        )


def advance_correct_items(attempt: Attempt) -> None:
    """Move each due item that attempt got right to its next interval, or end its schedule."""
    item_ids = [result.item.id for result in attempt.item_results if result.is_correct]
    scheduled_items = db.session.scalars(
        select(ScheduledItem)
        .where(_build_due_filter(attempt.user), ScheduledItem.item_id.in_(item_ids))
        .with_for_update()
    )
    for scheduled_item in scheduled_items:
        schedule = advance_schedule(scheduled_item.interval_index, attempt.created_at)
        if schedule is None:
            db.session.delete(scheduled_item)
        else:
            scheduled_item.interval_index = schedule.interval_index
            scheduled_item.due_at = schedule.due_at


def _build_due_filter(student: User) -> ColumnElement[bool]:
    return and_(ScheduledItem.user_id == student.id, ScheduledItem.due_at <= get_current_time())
