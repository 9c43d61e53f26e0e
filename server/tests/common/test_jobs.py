from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event
from unittest.mock import Mock

import pytest
from django.db import transaction
from kombu.exceptions import OperationalError

from common.jobs import enqueue_on_commit, publish_on_commit
from common.tasks import delete_expired_counters_task
from config.celery import app
from mediafiles.tasks import delete_scheduled_files_task
from tests.concurrency import TIMEOUT_S


def test_rollback_publishes_nothing(run_commit_hooks):
    task = Mock()

    with run_commit_hooks(), suppress(RuntimeError), transaction.atomic():
        enqueue_on_commit(task)
        raise RuntimeError

    task.apply_async.assert_not_called()


def test_broker_outage_is_logged_and_not_raised(run_commit_hooks, caplog):
    task = Mock(apply_async=Mock(side_effect=OperationalError("Connection refused")))

    with run_commit_hooks():
        enqueue_on_commit(task)

    assert "Connection refused" in caplog.text


def test_commit_does_not_wait_for_the_broker(run_commit_hooks, monkeypatch):
    has_committed = Event()
    wait_results = []

    with ThreadPoolExecutor() as executor:
        monkeypatch.setattr("common.jobs.publish_executor", executor)
        with run_commit_hooks():
            publish_on_commit(
                lambda: wait_results.append(has_committed.wait(TIMEOUT_S)), description="test"
            )
        has_committed.set()

    assert wait_results == [True]


def test_periodic_task_is_in_the_beat_schedule():
    assert app.conf.beat_schedule[delete_expired_counters_task.name]["schedule"] == 3600


@pytest.mark.parametrize(
    ("task", "expected_queue"),
    [(delete_scheduled_files_task, "slow"), (delete_expired_counters_task, "default")],
)
def test_task_is_routed_by_its_base_class(task, expected_queue):
    route = app.amqp.router.route({}, task.name, task_type=task)

    assert route["queue"].name == expected_queue


def test_memory_error_does_not_reach_celery(monkeypatch):
    monkeypatch.setattr("common.attempts.delete_expired_counters", Mock(side_effect=MemoryError))

    with pytest.raises(RuntimeError, match="ran out of memory"):
        delete_expired_counters_task()
