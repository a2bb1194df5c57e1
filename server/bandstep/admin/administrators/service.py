from uuid import UUID

from flask import current_app
from sqlalchemy import delete, select

from bandstep.admin.administrators.models import Administrator, ConsoleSession
from bandstep.admin.audit.service import record_change
from bandstep.auth.passwords import MAX_PASSWORD_LENGTH, hash_password, verify_password
from bandstep.auth.throttle import reset_account_throttles
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.identifiers import normalize_school_code, normalize_username
from bandstep.schools.models import School

MIN_PASSWORD_LENGTH = 12
SIGN_IN_ENDPOINT = "admin.administrators.sign_in"


def parse_password(password: str) -> str:
    """Return password if an administrator may choose it, or raise ValueError."""
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValueError(f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.")
    return password


def create_administrator(school: School, username: str, display_name: str, password: str) -> None:
    """Add an administrator to school."""
    administrator = Administrator(
        school=school,
        username=username,
        display_name=display_name,
        password_hash=hash_password(password),
    )
    db.session.add(administrator)
    db.session.flush()
    record_change(administrator, "Was added as an administrator on the server")


def find_administrator(school_code: str, username: str) -> Administrator | None:
    """Return the administrator with these identifiers, ignoring case and outer spaces."""
    return db.session.scalar(
        select(Administrator).where(
            Administrator.school.has(code=normalize_school_code(school_code)),
            Administrator.username == normalize_username(username),
        )
    )


def start_session(school_code: str, username: str, password: str) -> ConsoleSession | None:
    """Return a new session, or None for wrong credentials. It ends the current transaction."""
    candidate = find_administrator(school_code, username)
    candidate_id, password_hash = (
        (candidate.id, candidate.password_hash) if candidate else (None, None)
    )
    # The hash is slow, so the connection returns to the pool first.
    db.session.rollback()
    if not verify_password(password, password_hash):
        return None
    # The row lock and the hash condition stop a sign-in from outliving a concurrent reset.
    administrator = db.session.scalar(
        select(Administrator)
        .filter_by(id=candidate_id, password_hash=password_hash)
        .with_for_update(of=Administrator, key_share=True)
    )
    if administrator is None:
        return None
    expires_at = get_current_time() + current_app.permanent_session_lifetime
    console_session = ConsoleSession(administrator=administrator, expires_at=expires_at)
    db.session.add(console_session)
    return console_session


def find_active_session(session_id: UUID) -> ConsoleSession | None:
    """Return the session with its administrator and school, unless it has ended."""
    return db.session.scalar(
        select(ConsoleSession).where(
            ConsoleSession.id == session_id, ConsoleSession.expires_at > get_current_time()
        )
    )


def revoke_session(session_id: UUID) -> None:
    """Sign one browser out."""
    db.session.execute(delete(ConsoleSession).filter_by(id=session_id))


def delete_expired_sessions() -> None:
    """Delete the sessions that no cookie can use any more."""
    db.session.execute(
        delete(ConsoleSession).where(ConsoleSession.expires_at <= get_current_time())
    )


def change_password(console_session: ConsoleSession, password: str) -> None:
    """Set the password of console_session's administrator, and end their other sessions."""
    _replace_password(console_session.administrator, password, kept_session_id=console_session.id)
    record_change(console_session.administrator, "Changed their own password")


def reset_password(administrator: Administrator, password: str) -> None:
    """Set administrator's password, and end all their sessions."""
    _replace_password(administrator, password, kept_session_id=None)
    reset_account_throttles(administrator.school.code, [administrator.username], SIGN_IN_ENDPOINT)
    record_change(administrator, "Had their password reset on the server")


def _replace_password(
    administrator: Administrator, password: str, kept_session_id: UUID | None
) -> None:
    administrator.password_hash = hash_password(password)
    db.session.execute(
        delete(ConsoleSession).where(
            ConsoleSession.administrator_id == administrator.id,
            ConsoleSession.id.is_distinct_from(kept_session_id),
        )
    )
