"""Every rate limit. The counters are moving windows in Redis, shared by all API processes."""

from flask import request
from flask_jwt_extended import get_jwt_identity
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from sumtick.errors import ApiError
from sumtick.schemas.error import ErrorCode
from sumtick.schemas.fields import normalize_address

# The per-IP limits leave room for a school's whole staff behind one IP address.
LOGIN_LIMIT_PER_IP = "300 per 15 minutes"
LOGIN_LIMIT_PER_ADDRESS = "10 per 15 minutes"
MAGIC_LINK_LIMIT_PER_IP = "200 per hour"
MAGIC_LINK_LIMIT_PER_ADDRESS = "5 per 15 minutes; 20 per day"
VERIFICATION_LIMIT_PER_IP = "300 per 15 minutes"
EMAIL_LIMIT_PER_ADULT = "20 per day"
# The app uploads again on each of a message's 5 attempts.
UPLOAD_LIMIT_PER_ADULT = "100 per day"

limiter = Limiter(key_func=get_remote_address, strategy="moving-window")


def get_requested_address() -> str:
    """Return the body's `email` as a rate limit key. Requires a validated body."""
    return normalize_address(request.get_json()["email"])


def consume_email_quota() -> None:
    """Count one message against the signed-in adult's daily limit, or raise `ApiError`."""
    try:
        with limiter.limit(EMAIL_LIMIT_PER_ADULT, key_func=get_jwt_identity):
            return
    except RateLimitExceeded as error:
        raise ApiError(ErrorCode.DAILY_LIMIT_REACHED) from error
