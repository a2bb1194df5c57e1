"""What an administrator does with a roster import: upload, confirm or discard it."""

from sqlalchemy import delete, select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.batches.models import Batch, BatchKind, BatchStatus
from bandstep.admin.batches.service import create_batch
from bandstep.admin.roster.models import RosterUpload
from bandstep.admin.roster.preview import SECTIONS
from bandstep.admin.text import normalize_line
from bandstep.clock import get_current_time
from bandstep.extensions import db
from bandstep.schools.models import User

_MAX_FILENAME_LENGTH = 120


def start_import(administrator: Administrator, file_bytes: bytes, filename: str) -> Batch:
    """Store a file for a worker to read. The batch's title is filename."""
    title = normalize_line(filename)[-_MAX_FILENAME_LENGTH:]
    batch = create_batch(administrator, BatchKind.ROSTER_IMPORT, BatchStatus.READING, title)
    db.session.add(RosterUpload(batch_id=batch.id, file_bytes=file_bytes))
    return batch


def find_previewed_upload(batch: Batch) -> RosterUpload | None:
    """Return batch's upload, if batch is waiting for a confirmation."""
    return db.session.get(RosterUpload, batch.id) if batch.status is BatchStatus.PREVIEW else None


def confirm_import(administrator: Administrator, batch: Batch, preview_number: int | None) -> None:
    """Let batch continue, if preview_number is its latest preview and that has no errors."""
    upload = find_previewed_upload(batch)
    if upload is None or upload.preview is None:
        return
    if upload.preview_number == preview_number and not upload.preview["problems"]:
        batch.status = BatchStatus.CONFIRMED
        batch.administrator_id = administrator.id
        batch.updated_at = get_current_time()


def discard_import(batch: Batch) -> None:
    """Delete batch and its file, unless it has been confirmed."""
    db.session.execute(delete(Batch).filter_by(id=batch.id, status=BatchStatus.PREVIEW))


def discard_previews_of_user(user: User) -> None:
    """Delete the unconfirmed imports whose files list user."""
    for section in SECTIONS:
        lists_user = RosterUpload.preview.contains({section: [{"username": user.username}]})
        db.session.execute(
            delete(Batch)
            .filter_by(school_id=user.school_id, status=BatchStatus.PREVIEW)
            .where(Batch.id.in_(select(RosterUpload.batch_id).where(lists_user)))
        )
