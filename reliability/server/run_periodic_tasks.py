"""Make each entry of a beat schedule file overdue, run beat, and print each task's outcome.

A worker must be running with --task-events.
"""

import json
import subprocess
import sys
from datetime import timedelta

import django
from celery.beat import PersistentScheduler

from config.celery import app

EVENT_TIMEOUT_S = 120
MAX_EVENT_COUNT = 150


def backdate_schedule(schedule_path: str) -> None:
    scheduler = PersistentScheduler(app, schedule_filename=schedule_path)
    for entry in scheduler.schedule.values():
        entry.last_run_at -= timedelta(days=2)
    scheduler.close()


def collect_outcomes(task_names: set[str]) -> dict[str, str | None]:
    outcomes: dict[str, str | None] = dict.fromkeys(sorted(task_names))
    state = app.events.State()
    with app.connection() as connection:
        receiver = app.events.Receiver(connection, handlers={"*": state.event})
        for _ in receiver.itercapture(limit=MAX_EVENT_COUNT, timeout=EVENT_TIMEOUT_S):
            for task in state.tasks.values():
                if task.ready and task.name in outcomes:
                    outcomes[task.name] = task.state
            if all(outcomes.values()):
                break
    return outcomes


def run_periodic_tasks(schedule_path: str) -> None:
    django.setup()
    app.loader.import_default_modules()
    backdate_schedule(schedule_path)
    command = [sys.executable, "-m", "celery", "--app", "config", "--quiet", "beat"]
    with subprocess.Popen([*command, "--schedule", schedule_path]) as beat:
        try:
            print(json.dumps(collect_outcomes(set(app.conf.beat_schedule))))
        finally:
            beat.terminate()


if __name__ == "__main__":
    run_periodic_tasks(sys.argv[1])
