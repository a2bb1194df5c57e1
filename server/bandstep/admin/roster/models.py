from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from bandstep.admin.batches.models import BatchPrimaryKey
from bandstep.extensions import Base


class RosterUpload(Base):
    """The file of a roster import. It is deleted when the import ends."""

    __tablename__ = "roster_uploads"

    batch_id: Mapped[BatchPrimaryKey]
    file_bytes: Mapped[bytes] = mapped_column(deferred=True)
    # What preview.build_preview returned. NULL until the file has been read.
    preview: Mapped[dict[str, Any] | None]
    # Counts the previews, so that a confirmation names the one that the administrator saw.
    preview_number: Mapped[int] = mapped_column(default=0)
