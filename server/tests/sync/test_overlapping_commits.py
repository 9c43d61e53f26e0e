import time
from threading import Event

import pytest
from django.db import connection, transaction

from projects.services import update_project
from sync.selectors import get_change_page
from tests.concurrency import TIMEOUT_S, run_concurrently
from tests.projects.factories import ProjectFactory


def is_writer_blocked():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return cursor.rowcount > 0


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_S} s"


def rename_project(project, name):
    update_project(team_id=project.team_id, project_id=project.id, fields={"name": name})


@pytest.mark.django_db(transaction=True)
def test_pull_between_overlapping_commits_loses_no_change(team):
    first_project, second_project = ProjectFactory.create_batch(2, team=team)
    rename_project(first_project, "Initial")
    first_has_written, second_has_committed, has_pulled = Event(), Event(), Event()

    def write_first_and_commit_after_the_pull():
        with transaction.atomic():
            rename_project(first_project, "First")
            first_has_written.set()
            has_pulled.wait(TIMEOUT_S)

    def write_second():
        first_has_written.wait(TIMEOUT_S)
        rename_project(second_project, "Second")
        second_has_committed.set()

    def pull_during_the_overlap():
        wait_until(lambda: second_has_committed.is_set() or is_writer_blocked())
        page = get_change_page(team_id=team.id)
        has_pulled.set()
        return page

    _, _, first_page = run_concurrently(
        [write_first_and_commit_after_the_pull, write_second, pull_during_the_overlap]
    )
    second_page = get_change_page(team_id=team.id, cursor=first_page["cursor"])

    changes = first_page["changes"] + second_page["changes"]
    assert [change["entity"]["name"] for change in changes] == ["Initial", "First", "Second"]
    assert [change["version"] for change in changes] == [1, 2, 3]
