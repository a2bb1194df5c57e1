"""Column types, transaction hooks and the start-up connection check."""

from collections.abc import Callable
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import URL, ForeignKey, NullPool, create_engine, event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session, SessionTransaction, mapped_column

from bandstep.clock import get_current_time
from bandstep.config import ConfigurationError
from bandstep.extensions import db

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
SchoolForeignKey = Annotated[UUID, mapped_column(ForeignKey("schools.id", ondelete="CASCADE"))]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]

_CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call callback after the next commit. A rollback discards it. It must not run SQL."""
    db.session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


@event.listens_for(db.session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(_CALLBACKS_KEY, []):
        callback()


@event.listens_for(db.session, "after_soft_rollback")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_CALLBACKS_KEY, None)


def check_database_connection(url: URL) -> None:
    """Raise ConfigurationError unless PostgreSQL accepts a connection to url."""
    try:
        create_engine(
            url, poolclass=NullPool, connect_args={"connect_timeout": 5}
        ).connect().close()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise ConfigurationError(
            f"Cannot connect to DATABASE_URL ({cause}). "
            "Start PostgreSQL, or correct the host, role, password and database in DATABASE_URL."
        ) from error
