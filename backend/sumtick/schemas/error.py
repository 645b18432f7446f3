"""The body of every error response."""

from enum import StrEnum, auto

from marshmallow import Schema, fields


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNKNOWN_ATTACHMENT = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_LINK = auto()
    INVALID_CODE = auto()
    REAUTHENTICATION_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    DAILY_LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorSchema(Schema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True)
    field = fields.String(
        metadata={"description": "Dotted path of the invalid field, such as `summary.firstName`."}
    )
