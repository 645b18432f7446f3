"""A request to sign in by email. Verifying either its link token or its code deletes the row."""

import hmac
import secrets
import string
from datetime import timedelta

from flask import current_app
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped, mapped_column

from sumtick.models.base import Base, get_current_time
from sumtick.models.retry_schedule import RetryScheduleMixin

MAGIC_LINK_LIFETIME_MINUTES = 15
CODE_LENGTH = 8
MAX_WRONG_CODE_COUNT = 5


def hash_secret(secret: str) -> str:
    """Hash with SECRET_KEY, because an unkeyed hash of 8 digits is reversed by enumeration."""
    return hmac.new(
        current_app.config["SECRET_KEY"].encode(), secret.encode(), "sha256"
    ).hexdigest()


class MagicLink(RetryScheduleMixin, Base):
    __tablename__ = "magic_links"

    address: Mapped[str] = mapped_column(index=True)
    # Both hashes are NULL until a worker generates the secrets.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    wrong_code_count: Mapped[int] = mapped_column(default=0)

    @classmethod
    def is_usable(cls) -> ColumnElement[bool]:
        cutoff = get_current_time() - timedelta(minutes=MAGIC_LINK_LIFETIME_MINUTES)
        return (cls.created_at > cutoff) & (cls.wrong_code_count < MAX_WRONG_CODE_COUNT)

    def generate_secrets(self) -> tuple[str, str]:
        """Return a new `(token, code)`, of which the row keeps only the hashes."""
        token = secrets.token_urlsafe(32)
        code = "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))
        self.token_hash = hash_secret(token)
        self.code_hash = hash_secret(code)
        return token, code

    def matches_code(self, code: str) -> bool:
        return self.code_hash is not None and hmac.compare_digest(self.code_hash, hash_secret(code))
