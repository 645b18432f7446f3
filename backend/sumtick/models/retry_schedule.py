"""The backoff schedule shared by sign-in emails and results emails."""

from datetime import datetime, timedelta

from flask import current_app
from sqlalchemy.orm import Mapped, mapped_column

from sumtick.models.base import get_current_time

MAX_BACKOFF_EXPONENT = 6


class RetryScheduleMixin:
    attempt_count: Mapped[int] = mapped_column(default=0)
    # NULL once no further attempt is needed.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)

    @property
    def is_due(self) -> bool:
        return self.next_attempt_at is not None and self.next_attempt_at <= get_current_time()

    def schedule_retry(self) -> None:
        first_delay = timedelta(seconds=current_app.config["FIRST_RETRY_DELAY_SECONDS"])
        exponent = min(self.attempt_count, MAX_BACKOFF_EXPONENT)
        self.next_attempt_at = get_current_time() + first_delay * 2**exponent
        self.attempt_count += 1
