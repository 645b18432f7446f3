"""Validation of environment variables, and the Flask configuration derived from them."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from sumtick.schemas.fields import EmailAddress

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
MAX_JSON_BODY_BYTES = 64 * 1024
REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
DATABASE_ENGINE_OPTIONS = {
    # Bound parameters hold summaries and notes, which must not appear in a logged exception.
    "hide_parameters": True,
    "pool_pre_ping": True,
    "pool_size": 10,
    "max_overflow": 0,
    "pool_timeout": 10,
    "connect_args": {
        "connect_timeout": 3,
        "tcp_user_timeout": 5000,
        "options": "-c lock_timeout=10s",
    },
}
POSITIVE_NUMBER_VALIDATOR = validate.Range(min=0, min_inclusive=False)


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


class EnvironmentSchema(Schema):
    DATABASE_URL = fields.String(required=True)
    REDIS_URL = fields.Url(required=True, schemes={"redis", "rediss"}, require_tld=False)
    SECRET_KEY = fields.String(required=True, validate=validate.Length(min=32))
    PUBLIC_URL = fields.Url(required=True, schemes={"http", "https"}, require_tld=False)
    SMTP_HOST = fields.String(required=True)
    SMTP_PORT = fields.Integer(load_default=587, validate=validate.Range(1, 65535))
    SMTP_SECURITY = fields.String(
        load_default="starttls", validate=validate.OneOf(["starttls", "tls", "none"])
    )
    SMTP_USERNAME = fields.String(load_default="")
    SMTP_PASSWORD = fields.String(load_default="")
    SMTP_TIMEOUT_SECONDS = fields.Float(load_default=20, validate=POSITIVE_NUMBER_VALIDATOR)
    SENDER_ADDRESS = EmailAddress(required=True)
    APP_LINK_BASE = fields.String(
        load_default="sumtick://sign-in",
        validate=validate.Regexp(r"[a-z][a-z0-9+.-]*://[^?#]+\Z", error="Must be scheme://path."),
    )
    ATTACHMENT_DIRECTORY = fields.String(load_default="instance/attachments")
    CORS_ORIGINS = fields.String(load_default="")
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=0, validate=validate.Range(min=0))
    FIRST_RETRY_DELAY_SECONDS = fields.Float(load_default=30, validate=POSITIVE_NUMBER_VALIDATOR)
    SCHEDULE_INTERVAL_SECONDS = fields.Float(load_default=15, validate=validate.Range(0.1, 60))


def parse_database_url(database_url: str) -> URL:
    if not database_url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
        raise ConfigError("DATABASE_URL must start with postgresql://")
    try:
        return make_url(database_url).set(drivername="postgresql+psycopg")
    except ArgumentError:
        raise ConfigError("DATABASE_URL is not a valid URL") from None


def parse_environment(environment: Mapping[str, str]) -> dict[str, Any]:
    """Validate `environment`, in which an empty variable counts as unset."""
    assigned_variables = {name: value for name, value in environment.items() if value}
    try:
        variables: dict[str, Any] = EnvironmentSchema().load(assigned_variables, unknown=EXCLUDE)
    except ValidationError as error:
        details = " ".join(f"{name}: {texts[0]}" for name, texts in error.messages_dict.items())
        raise ConfigError(f"Invalid environment. {details}") from None
    return variables


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    variables = parse_environment(environment)
    return {
        **variables,
        "PUBLIC_URL": variables["PUBLIC_URL"].rstrip("/"),
        "ATTACHMENT_DIRECTORY": BACKEND_DIRECTORY / variables["ATTACHMENT_DIRECTORY"],
        "CORS_ORIGINS": variables["CORS_ORIGINS"].replace(",", " ").split(),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(variables["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": DATABASE_ENGINE_OPTIONS,
        "RATELIMIT_STORAGE_URI": variables["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUT_OPTIONS,
        "MAIL_DEFAULT_SENDER": ("SumTick", variables["SENDER_ADDRESS"]),
        "MAIL_SUPPRESS_SEND": False,
    }
