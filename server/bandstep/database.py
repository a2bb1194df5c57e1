"""Column types, transaction and error hooks, and the start-up connection check."""

from collections.abc import Callable
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import URL, Engine, ForeignKey, NullPool, create_engine, event
from sqlalchemy.engine import ExceptionContext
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


@event.listens_for(Engine, "handle_error")
def _remove_error_detail(context: ExceptionContext) -> None:
    """Keep only an error's first line, because errors are logged and DETAIL can quote a row."""
    for error in (context.original_exception, context.sqlalchemy_exception):
        if error and error.args:
            error.args = (str(error.args[0]).partition("\n")[0], *error.args[1:])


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
