"""The Celery app and its periodic schedule."""

from __future__ import annotations

import logging
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from sumtick.config import REDIS_TIMEOUT_OPTIONS

PERIODIC_TASK_NAMES = [
    "sumtick.tasks.recovery.enqueue_due_mail",
    "sumtick.tasks.retention.erase_expired_data",
]
WORKER_THREAD_COUNT = 8

logger = logging.getLogger(__name__)


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        imports=["sumtick.tasks.recovery", "sumtick.tasks.retention"],
        # Tasks spend their time waiting for SMTP, so threads suffice.
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
        worker_enable_remote_control=False,
        # Fixed intervals need none of the state that the default scheduler writes to disk.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {"task": name, "schedule": app.config["SCHEDULE_INTERVAL_SECONDS"]}
            for name in PERIODIC_TASK_NAMES
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(task: Task[[UUID], None], row_id: UUID) -> None:
    """Enqueue `task` for a committed row. If the broker fails, `enqueue_due_mail` does it later."""
    try:
        task.delay(row_id)
    except OperationalError as error:
        logger.warning("Cannot enqueue %s(%s): %s", task.name, row_id, error)
