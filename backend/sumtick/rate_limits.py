"""Every rate limit. The counters are moving windows in Redis, shared by all API processes."""

from datetime import timedelta
from uuid import UUID

from flask import request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address
from limits import parse
from sqlalchemy import func, select

from sumtick.errors import ApiError
from sumtick.extensions import db
from sumtick.models.base import get_current_time
from sumtick.models.email import Email
from sumtick.schemas.error import ErrorCode
from sumtick.schemas.fields import normalize_address

# The per-IP limits leave room for a school's whole staff behind one IP address.
LOGIN_LIMIT_PER_IP = "300 per 15 minutes"
LOGIN_LIMIT_PER_ADDRESS = parse("10 per 15 minutes")
MAGIC_LINK_LIMIT_PER_IP = "200 per hour"
MAGIC_LINK_LIMIT_PER_ADDRESS = "5 per 15 minutes; 20 per day"
VERIFICATION_LIMIT_PER_IP = "300 per 15 minutes"
MAX_DAILY_EMAIL_COUNT = 20
EMAIL_LIMIT_PER_ADULT = f"{MAX_DAILY_EMAIL_COUNT} per day"
# The app uploads again on each of a message's 5 attempts.
UPLOAD_LIMIT_PER_ADULT = "100 per day"

limiter = Limiter(key_func=get_remote_address, strategy="moving-window")


def get_requested_address() -> str:
    """Return the body's `email` as a rate limit key. Requires a validated body."""
    return normalize_address(request.get_json()["email"])


def consume_login_quota(address: str) -> None:
    """Count one login against `address`, or raise `ApiError`.

    Counting precedes the password check, so that concurrent guesses cannot exceed the limit.
    """
    if not limiter.limiter.hit(LOGIN_LIMIT_PER_ADDRESS, "login", address):
        raise ApiError(ErrorCode.RATE_LIMITED)


def reset_login_quota(address: str) -> None:
    limiter.limiter.clear(LOGIN_LIMIT_PER_ADDRESS, "login", address)


def count_recent_emails(adult_id: UUID) -> int:
    cutoff = get_current_time() - timedelta(days=1)
    return db.session.scalars(
        select(func.count()).where(Email.adult_id == adult_id, Email.created_at > cutoff)
    ).one()


def consume_email_quota(adult_id: UUID) -> None:
    """Count a new, flushed `Email` against the daily limit, or raise `ApiError`.

    Requires the row lock of `adult_id`. The rows enforce the limit if Redis loses its counter.
    """
    if count_recent_emails(adult_id) > MAX_DAILY_EMAIL_COUNT:
        raise ApiError(ErrorCode.DAILY_LIMIT_REACHED)
    try:
        with limiter.limit(EMAIL_LIMIT_PER_ADULT, key_func=lambda: str(adult_id)):
            return
    except RateLimitExceeded as error:
        raise ApiError(ErrorCode.DAILY_LIMIT_REACHED) from error
