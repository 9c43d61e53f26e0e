import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Any

from celery import Task, current_app
from django.db import transaction

logger = logging.getLogger(__name__)

SLOW_QUEUE = "slow"
SLOW_TASK_TIME_LIMIT_S = 6 * 60 * 60

publish_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="publish")


class BaseTask(Task):
    """The base of all tasks."""

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        try:
            return self.run(*args, **kwargs)
        except MemoryError as error:
            # Celery stops the whole worker when a task raises MemoryError.
            raise RuntimeError(f"{self.name} ran out of memory") from error


class SlowTask(BaseTask):
    """The base of long tasks. They have their own queue, so thumbnails never wait for them."""

    time_limit = SLOW_TASK_TIME_LIMIT_S


def route_task(*args: Any, task: Task | None = None, **kwargs: Any) -> dict[str, str] | None:
    return {"queue": SLOW_QUEUE} if isinstance(task, SlowTask) else None


def publish_on_commit(publish: Callable[[], object], *, description: str) -> None:
    """Call `publish` in a background thread after the commit, and log its failure.

    A request therefore neither waits for Redis nor fails with it. PostgreSQL holds the state
    from which periodic tasks and pulls recover a lost message.
    """

    def publish_or_log() -> None:
        try:
            publish()
        except Exception as error:
            logger.warning("Publishing %s failed: %r", description, error)

    transaction.on_commit(lambda: publish_executor.submit(publish_or_log))


def enqueue_on_commit(task: Task, *args: Any, **kwargs: Any) -> None:
    publish_on_commit(lambda: task.apply_async(args, kwargs, retry=False), description=task.name)


def schedule_periodic_task(task: Task, *, interval: timedelta) -> None:
    """Add `task` to the beat schedule. A run that waited a whole `interval` is dropped."""
    interval_s = interval.total_seconds()
    current_app.add_periodic_task(interval_s, task.s(), name=task.name, expires=interval_s)
