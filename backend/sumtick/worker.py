"""The Celery entry point: `celery --app sumtick.worker worker --beat`."""

from sumtick.app import create_app

celery = create_app().extensions["celery"]
