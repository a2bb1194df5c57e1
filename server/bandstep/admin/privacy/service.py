import json
import shutil
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from gevent import get_hub
from sqlalchemy import delete, select

from bandstep.admin.administrators.models import Administrator
from bandstep.admin.audit.service import record_change
from bandstep.admin.privacy.tables import CONDITION_BY_MODEL, SECRET_COLUMN_NAMES
from bandstep.admin.roster.service import discard_previews_of_user
from bandstep.extensions import db
from bandstep.schools.models import User
from bandstep.storage import get_recording_directory

RowsByTable = dict[str, list[dict[str, Any]]]


def export_student(administrator: Administrator, student: User) -> IO[bytes]:
    """Return a ZIP archive with a JSON file per table, and the recordings. The caller closes it."""
    rows_by_table = _load_student_rows(student)
    record_change(administrator, "Exported a student’s data", [student.id])
    # On the event loop, copying recordings would delay every socket.
    archive_file: IO[bytes] = get_hub().threadpool.apply(
        _write_archive, (rows_by_table, get_recording_directory(student.id))
    )
    return archive_file


def erase_student(administrator: Administrator, student: User) -> None:
    """Delete student's account, every row that references it, and the recordings.

    The files are deleted before the commit, so a failure leaves an account that can be erased
    again instead of recordings that belong to nobody.
    """
    recording_directory = get_recording_directory(student.id)
    discard_previews_of_user(student)
    db.session.execute(delete(User).filter_by(id=student.id))
    record_change(administrator, "Erased a student’s account and data")
    if recording_directory.exists():
        get_hub().threadpool.apply(shutil.rmtree, (recording_directory,))


def _load_student_rows(student: User) -> RowsByTable:
    rows_by_table = {}
    for model, condition in CONDITION_BY_MODEL.items():
        columns = [column for column in model.__table__.c if column.name not in SECRET_COLUMN_NAMES]
        rows = db.session.execute(select(*columns).where(condition), {"student_id": student.id})
        rows_by_table[model.__tablename__] = [row._asdict() for row in rows]
    return rows_by_table


def _write_archive(rows_by_table: RowsByTable, recording_directory: Path) -> IO[bytes]:
    archive_file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    with ZipFile(archive_file, "w") as archive:
        for table_name, rows in rows_by_table.items():
            text = json.dumps(rows, default=str, ensure_ascii=False, indent=2)
            archive.writestr(f"{table_name}.json", text, ZIP_DEFLATED)
        for path in recording_directory.glob("*"):
            archive.write(path, f"recordings/{path.name}")
    archive_file.seek(0)
    return archive_file
