"""An uploaded PDF. Its bytes are on disk: see `sumtick.attachment_files`."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sumtick.models.adult import Adult
from sumtick.models.base import Base


class Attachment(Base):
    __tablename__ = "attachments"

    adult_id: Mapped[UUID] = mapped_column(ForeignKey(Adult.id, ondelete="CASCADE"), index=True)
    # NULL until an email uses the attachment.
    email_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("emails.id", ondelete="CASCADE"), unique=True
    )
