"""Conversion of every failure to the API's one JSON error shape."""

import logging
from typing import Any

import redis
import sqlalchemy.exc
from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from sumtick.schemas.error import ErrorCode

logger = logging.getLogger(__name__)

STATUS_AND_MESSAGE_BY_CODE = {
    ErrorCode.INVALID_REQUEST: (400, "The request is malformed"),
    ErrorCode.UNKNOWN_ATTACHMENT: (400, "attachmentId is unknown, expired or already used"),
    ErrorCode.UNAUTHORIZED: (401, "The bearer token is missing, invalid, expired or revoked"),
    ErrorCode.INVALID_CREDENTIALS: (401, "The email address or password is incorrect"),
    ErrorCode.INVALID_LINK: (401, "The sign-in link is invalid, expired or already used"),
    ErrorCode.INVALID_CODE: (401, "The sign-in code is incorrect, expired or already used"),
    ErrorCode.REAUTHENTICATION_REQUIRED: (403, "Sign in again to set a password"),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist"),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The resource does not support this method"),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The body exceeds the limit: 64 KB of JSON or a 2 MB PDF"),
    ErrorCode.RATE_LIMITED: (429, "Too many requests. Try again later"),
    ErrorCode.DAILY_LIMIT_REACHED: (429, "Daily email limit reached"),
    ErrorCode.INTERNAL_ERROR: (500, "Internal server error"),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "The service is temporarily unavailable"),
}
CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}
DEPENDENCY_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError, redis.RedisError)


class ApiError(Exception):
    """Ends the request with the status and message of `code`."""

    def __init__(self, code: ErrorCode) -> None:
        super().__init__(code)
        self.code = code


def build_error_response(code: ErrorCode, **overrides: str) -> Response:
    status, message = STATUS_AND_MESSAGE_BY_CODE[code]
    response = jsonify({"code": code, "message": message, **overrides})
    response.status_code = status
    return response


def build_validation_response(messages: Any) -> Response:
    """Report the first of webargs' `messages`, which nest by location, then by field or index."""
    keys = []
    while isinstance(messages, dict):
        key, messages = next(iter(messages.items()))
        keys.append(str(key))
    field = ".".join(key for key in keys[1:] if key != "_schema") or "body"
    return build_error_response(
        ErrorCode.INVALID_REQUEST, message=f"{field}: {messages[0]}", field=field
    )


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.code)


def handle_http_error(error: HTTPException) -> Response:
    if validation_messages := getattr(error, "data", {}).get("messages"):
        return build_validation_response(validation_messages)
    response = build_error_response(CODE_BY_HTTP_STATUS.get(error.code, ErrorCode.INVALID_REQUEST))
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_dependency_error(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis is unavailable: %s", error)
    return build_error_response(ErrorCode.SERVICE_UNAVAILABLE)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    for error_class in DEPENDENCY_ERRORS:
        app.register_error_handler(error_class, handle_dependency_error)
