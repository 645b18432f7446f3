"""An accepted results email and its delivery to each recipient."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Enum, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sumtick.models.adult import Adult
from sumtick.models.attachment import Attachment
from sumtick.models.base import Base
from sumtick.models.retry_schedule import RetryScheduleMixin


class DeliveryStatus(StrEnum):
    PENDING = auto()
    DELIVERED = auto()
    FAILED = auto()


class Recipient(RetryScheduleMixin, Base):
    __tablename__ = "recipients"

    email_id: Mapped[UUID] = mapped_column(ForeignKey("emails.id", ondelete="CASCADE"), index=True)
    # NULL once delivered: the status names failed addresses only.
    address: Mapped[str | None]
    status: Mapped[DeliveryStatus] = mapped_column(
        Enum(DeliveryStatus, native_enum=False), default=DeliveryStatus.PENDING
    )

    def record_result(self, status: DeliveryStatus) -> None:
        if status is DeliveryStatus.PENDING:
            self.schedule_retry()
            return
        self.status = status
        self.next_attempt_at = None
        if status is DeliveryStatus.DELIVERED:
            self.address = None


class Email(Base):
    __tablename__ = "emails"
    __table_args__ = (UniqueConstraint("adult_id", "idempotency_key"), Index(None, "created_at"))

    adult_id: Mapped[UUID] = mapped_column(ForeignKey(Adult.id, ondelete="CASCADE"))
    idempotency_key: Mapped[str]
    # `summary` and `note` are NULL once `completed_at` is set.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    note: Mapped[str | None]
    completed_at: Mapped[datetime | None] = mapped_column(index=True)

    adult: Mapped[Adult] = relationship()
    attachment: Mapped[Attachment | None] = relationship(cascade="all, delete-orphan")
    recipients: Mapped[list[Recipient]] = relationship(order_by=Recipient.address)

    @property
    def status(self) -> DeliveryStatus:
        if self.get_recipients(DeliveryStatus.PENDING):
            return DeliveryStatus.PENDING
        if self.get_recipients(DeliveryStatus.FAILED):
            return DeliveryStatus.FAILED
        return DeliveryStatus.DELIVERED

    @property
    def failed_addresses(self) -> list[str | None]:
        return [recipient.address for recipient in self.get_recipients(DeliveryStatus.FAILED)]

    def get_recipients(self, status: DeliveryStatus) -> list[Recipient]:
        return [recipient for recipient in self.recipients if recipient.status is status]
