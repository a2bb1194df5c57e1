"""Celery set-up. A feature's tasks are in its own jobs.py."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from bandstep.config import REDIS_TIMEOUT_OPTIONS
from bandstep.database import run_after_commit

logger = logging.getLogger(__name__)

LOWEST_PRIORITY = 9


def init_celery(app: Flask, periodic_tasks: "dict[Task[Any, Any], float]") -> None:
    """Create app.extensions["celery"]. periodic_tasks maps a task to its interval in seconds."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            "max_retries": 0,
        },
        # Both settings are needed for the task of a killed worker process to run again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval, "options": {"expires": interval}}
            for task, interval in periodic_tasks.items()
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def enqueue_job(task: "Task[Any, Any]", *arguments: str, priority: int = 0) -> None:
    """Publish task after the next commit. Workers take priority 0 first and LOWEST_PRIORITY last.

    A Redis failure is logged and not raised: the work is recorded in PostgreSQL, and the feature's
    periodic recovery job enqueues it again.
    """

    def publish_task() -> None:
        try:
            task.apply_async(arguments, priority=priority)
        except OperationalError as error:
            logger.warning("Cannot enqueue %s: %s", task.name, error)

    run_after_commit(publish_task)
