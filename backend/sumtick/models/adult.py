"""An adult's account and its access tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sumtick.models.base import Base, get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(days=30)
ACCESS_TOKEN_FRESHNESS = timedelta(minutes=15)


class Adult(Base):
    __tablename__ = "adults"

    address: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]


class AccessToken(Base):
    """One sign-in. `id` is the JWT's `jti` claim, and deleting the row revokes the JWT."""

    __tablename__ = "access_tokens"
    __table_args__ = (Index(None, "created_at"),)

    adult_id: Mapped[UUID] = mapped_column(ForeignKey(Adult.id, ondelete="CASCADE"), index=True)

    @property
    def is_fresh(self) -> bool:
        return get_current_time() - self.created_at <= ACCESS_TOKEN_FRESHNESS
