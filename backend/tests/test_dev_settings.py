import subprocess

import pytest

from sumtick.config import BACKEND_DIRECTORY


def get_dev_variable(name):
    expression = f"require('../dev/server/settings').getDevSettings().environment.{name}"
    output = subprocess.check_output(
        ["node", "--print", expression], cwd=BACKEND_DIRECTORY, text=True
    )
    return output.strip()


@pytest.mark.parametrize(
    ("name", "exported_url", "expected_url"),
    [
        ("DATABASE_URL", "", "postgresql:///sumtick_dev"),
        ("DATABASE_URL", "postgresql://127.0.0.1/production", "postgresql://127.0.0.1/sumtick_dev"),
        ("REDIS_URL", "", "redis://127.0.0.1:6379/12"),
        ("REDIS_URL", "redis://127.0.0.1:6380/0", "redis://127.0.0.1:6380/12"),
    ],
)
def test_dev_stack_uses_its_own_databases(monkeypatch, name, exported_url, expected_url):
    monkeypatch.setenv(name, exported_url)

    assert get_dev_variable(name) == expected_url
