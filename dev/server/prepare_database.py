"""Check PostgreSQL and Redis, create and migrate the database, and seed the test login."""

import argparse
import json
import os
import sys
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import generate_password_hash

from sumtick.app import create_app
from sumtick.config import ConfigError
from sumtick.extensions import db
from sumtick.models.adult import Adult
from tests.support.services import erase_all_data, prepare_services

TEST_LOGIN_PATH = Path(__file__).with_name("test-login.json")


def seed_test_login() -> None:
    test_login = json.loads(TEST_LOGIN_PATH.read_text(encoding="utf-8"))
    values = {
        "address": test_login["email"],
        "password_hash": generate_password_hash(test_login["password"]),
    }
    db.session.execute(
        insert(Adult).values(values).on_conflict_do_update(index_elements=["address"], set_=values)
    )
    db.session.commit()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="empty both databases first")
    options = parser.parse_args()

    with create_app(os.environ).app_context():
        prepare_services()
        if options.reset:
            erase_all_data()
        seed_test_login()


if __name__ == "__main__":
    try:
        main()
    except ConfigError as error:
        sys.exit(str(error))
