from contextlib import suppress
from uuid import uuid4

from changes.models import SyncChange
from changes.services import lock_team, record_change, record_changes, record_deletion
from tests.activity.factories import ActivityFactory
from tests.projects.factories import ProjectFactory


def test_each_change_takes_the_next_version_of_its_team(team):
    projects = ProjectFactory.create_batch(3, team=team)
    record_change(ProjectFactory())

    record_changes(projects)

    assert sorted(team.projects.values_list("version", flat=True)) == [1, 2, 3]


def test_log_keeps_only_the_latest_change_of_an_entity(project):
    record_change(project)

    record_deletion(project)

    assert list(SyncChange.objects.values_list("version", "is_deleted")) == [(2, True)]


def test_change_in_a_project_scope_raises_the_versions_of_the_project(project):
    activity = ActivityFactory(project=project)

    record_change(activity)

    project.refresh_from_db()
    assert project.content_version == project.version == activity.version == 1


def test_rollback_discards_the_change(project):
    with suppress(RuntimeError), lock_team(project.team_id):
        record_change(project)
        raise RuntimeError

    assert not SyncChange.objects.exists()


def test_versions_stay_unique_while_a_second_team_is_locked(project):
    with lock_team(project.team_id):
        record_change(project)
        with lock_team(uuid4()):
            record_change(project)

    assert project.version == 2
