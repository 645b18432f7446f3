import subprocess
import sys

import pytest

from sumtick.config import BACKEND_DIRECTORY, ConfigError, load_config

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///sumtick.db"),
        ("DATABASE_URL", "postgresql://localhost:port/sumtick"),
        ("REDIS_URL", ""),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "a" * 31),
        ("PUBLIC_URL", "api.example.com"),
        ("SMTP_HOST", ""),
        ("SMTP_PORT", "smtp"),
        ("SENDER_ADDRESS", ""),
        ("APP_LINK_BASE", "sumtick://sign-in?token="),
    ],
)
def test_config_error_names_the_variable(base_environment, variable, value):
    with pytest.raises(ConfigError, match=variable):
        load_config({**base_environment, variable: value})


def test_gunicorn_refuses_to_start_without_a_secret_key(base_environment):
    process = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind", "127.0.0.1:0"],
        cwd=BACKEND_DIRECTORY,
        env={**base_environment, "SECRET_KEY": ""},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert process.returncode != 0
    assert "SECRET_KEY" in process.stderr


@pytest.mark.parametrize(
    ("cors_origins", "expected_header"),
    [
        ("", None),
        ("http://localhost:9000", None),
        (f"http://localhost:9000, {PREVIEW_ORIGIN}", PREVIEW_ORIGIN),
    ],
)
def test_only_configured_origins_pass_a_preflight(build_app, cors_origins, expected_header):
    client = build_app(CORS_ORIGINS=cors_origins).test_client()

    response = client.options(
        "/email/send", headers={"Origin": PREVIEW_ORIGIN, "Access-Control-Request-Method": "POST"}
    )

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
