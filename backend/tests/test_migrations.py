import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from sumtick.extensions import db


def test_migrations_match_the_models(app):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade()

        with db.engine.connect() as connection:
            differences = compare_metadata(MigrationContext.configure(connection), db.metadata)

    assert differences == []
