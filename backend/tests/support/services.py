"""Preparation of local PostgreSQL and Redis databases."""

import os
import socket
from urllib.parse import urlsplit

import flask_migrate
from flask import current_app
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from sumtick.config import (
    DATABASE_ENGINE_OPTIONS,
    REDIS_TIMEOUT_OPTIONS,
    ConfigError,
    parse_database_url,
)
from sumtick.extensions import db

LOOPBACK_HOST = "127.0.0.1"


def find_unused_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(database_name: str, redis_database_number: int) -> dict[str, str]:
    """Return variables for separate databases on the servers of DATABASE_URL and REDIS_URL."""
    database_url = parse_database_url(os.environ.get("DATABASE_URL") or "postgresql://")
    redis_url = urlsplit(os.environ.get("REDIS_URL") or f"redis://{LOOPBACK_HOST}:6379")
    return {
        "DATABASE_URL": database_url.set(database=database_name).render_as_string(
            hide_password=False
        ),
        "REDIS_URL": redis_url._replace(path=f"/{redis_database_number}").geturl(),
        "SECRET_KEY": "test-only-secret-key-0123456789abcdef",
        "PUBLIC_URL": "https://api.sumtick.example",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_SECURITY": "none",
        "SENDER_ADDRESS": "mail@sumtick.example",
        "ATTACHMENT_DIRECTORY": f"instance/{database_name}-attachments",
    }


def connect_to_redis() -> Redis:
    return Redis.from_url(current_app.config["REDIS_URL"], **REDIS_TIMEOUT_OPTIONS)


def create_missing_database() -> None:
    database_name = db.engine.url.database
    if not database_name:
        raise ConfigError("DATABASE_URL must name a database.")
    engine = create_engine(
        db.engine.url.set(database="postgres"),
        connect_args=DATABASE_ENGINE_OPTIONS["connect_args"],
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        if database_name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = engine.dialect.identifier_preparer.quote(database_name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def prepare_services() -> None:
    """Check Redis, and create and migrate the current app's database."""
    try:
        with connect_to_redis() as redis:
            redis.ping()
    except RedisError as error:
        raise ConfigError(f"Cannot use Redis. Start it or set REDIS_URL. ({error})") from None
    try:
        create_missing_database()
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        raise ConfigError(
            f"Cannot use PostgreSQL. Start it or set DATABASE_URL. ({reason})"
        ) from None
    flask_migrate.upgrade()


def empty_redis_database() -> None:
    with connect_to_redis() as redis:
        redis.flushdb()


def erase_all_data() -> None:
    """Empty the current app's PostgreSQL tables and Redis database."""
    for table in db.metadata.sorted_tables:
        db.session.execute(table.delete())
    db.session.commit()
    empty_redis_database()
