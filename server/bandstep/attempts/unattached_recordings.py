"""Limits the recordings that no answer refers to: replaced ones, and those of refused attempts.

The limit is a count and not an age. A phone attaches each recording before it uploads the next, so
the one that it still needs is among the newest, however long it stays offline.
"""

from functools import partial

from sqlalchemy import ColumnElement, and_, delete, exists, select

from bandstep.attempts.models import Recording
from bandstep.database import run_after_commit
from bandstep.extensions import db
from bandstep.schools.models import User

MAX_UNATTACHED_RECORDING_COUNT = 20


def delete_excess_recordings(student: User) -> None:
    """Delete student's oldest unattached recordings past the limit. The files go after a commit."""
    is_unattached = _build_unattached_filter()
    # Deleting a recording deletes its answer too. The row lock stops a later attach, and repeating
    # the condition in a second statement sees an attach that committed just before the lock.
    excess_ids = db.session.scalars(
        select(Recording.id)
        .where(Recording.user_id == student.id, is_unattached)
        .order_by(Recording.created_at.desc())
        .offset(MAX_UNATTACHED_RECORDING_COUNT)
        .with_for_update(skip_locked=True)
    ).all()
    deleted_recordings = db.session.scalars(
        delete(Recording).where(Recording.id.in_(excess_ids), is_unattached).returning(Recording)
    )
    for recording in deleted_recordings:
        run_after_commit(partial(recording.path.unlink, missing_ok=True))


def _build_unattached_filter() -> ColumnElement[bool]:
    """Return a condition on Recording: no foreign key of any table refers to it."""
    referring_columns = [
        foreign_key.parent
        for table in Recording.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Recording.__table__
    ]
    return and_(*(~exists().where(column == Recording.id) for column in referring_columns))
