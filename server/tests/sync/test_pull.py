from io import StringIO

import pytest
from django.core.management import call_command

from changes.services import record_change, record_changes
from tests.activity.factories import ActivityFactory
from tests.captures.factories import CaptureFactory, CommentFactory
from tests.checklists.factories import ChecklistFactory, ChecklistItemFactory
from tests.projects.factories import ProjectFactory
from tests.queries import count_queries
from tests.teams.factories import MembershipFactory


def pull_changes(client, **query):
    return client.get("/sync", query).json()


def get_entity_ids(page):
    return [change["entityId"] for change in page["changes"]]


def add_entities(project, count):
    record_changes(ProjectFactory.create_batch(count, team=project.team))
    record_changes(MembershipFactory.create_batch(count, team=project.team))
    record_changes(ActivityFactory.create_batch(count, project=project))
    for capture in CaptureFactory.create_batch(count, project=project):
        CommentFactory(capture=capture)
        record_change(capture)
    for checklist in ChecklistFactory.create_batch(count, project=project):
        ChecklistItemFactory(checklist=checklist)
        record_change(checklist)


def test_change_holds_the_entity_of_the_write_reply(member_client, viewer_client, project):
    entity = member_client.patch(f"/projects/{project.id}", {"name": "Elm St"}).json()

    assert pull_changes(viewer_client)["changes"] == [
        {
            "entityType": "project",
            "entityId": entity["id"],
            "version": entity["version"],
            "isDeleted": False,
            "entity": entity,
        }
    ]


def test_deleted_project_is_a_tombstone(admin_client, project):
    admin_client.delete(f"/projects/{project.id}")

    [change] = pull_changes(admin_client)["changes"]

    assert (change["isDeleted"], change["entity"]) == (True, None)


def test_late_change_inside_a_deleted_project_does_not_restore_it(admin_client, project):
    admin_client.delete(f"/projects/{project.id}")
    record_change(ActivityFactory(project=project))

    [change] = pull_changes(admin_client)["changes"]

    assert change["isDeleted"]


def test_pull_with_nothing_new_is_small_and_keeps_the_cursor(viewer_client, project):
    record_change(project)
    cursor = pull_changes(viewer_client)["cursor"]

    response = viewer_client.get("/sync", {"cursor": cursor})

    assert (response.json()["changes"], response.json()["cursor"]) == ([], cursor)
    assert len(response.content) < 200


def test_pages_hold_200_changes(viewer_client, team):
    record_changes(ProjectFactory.create_batch(201, team=team))

    first_page = pull_changes(viewer_client)
    second_page = pull_changes(viewer_client, cursor=first_page["cursor"])

    assert (len(first_page["changes"]), first_page["hasMore"]) == (200, True)
    assert (len(second_page["changes"]), second_page["hasMore"]) == (1, False)


def test_scopes_are_separate(viewer_client, project):
    activity = ActivityFactory(project=project)

    record_change(activity)

    assert get_entity_ids(pull_changes(viewer_client)) == [str(project.id)]
    assert get_entity_ids(pull_changes(viewer_client, projectId=project.id)) == [str(activity.id)]


def test_keys_inside_activity_details_are_unchanged(viewer_client, project):
    record_change(ActivityFactory(project=project, details={"tag_name": "a", "itemTitle": "b"}))

    [change] = pull_changes(viewer_client, projectId=project.id)["changes"]

    assert change["entity"]["details"] == {"tag_name": "a", "itemTitle": "b"}


def test_another_team_pulls_nothing(outsider_client, project):
    record_change(project)

    assert pull_changes(outsider_client)["changes"] == []


def test_project_of_another_team_returns_404(outsider_client, project):
    assert pull_changes(outsider_client, projectId=project.id)["code"] == "not_found"


def test_new_epoch_restarts_a_cursor(viewer_client, project):
    record_change(project)
    first_page = pull_changes(viewer_client)
    call_command("start_new_epoch", stdout=StringIO())

    second_page = pull_changes(viewer_client, cursor=first_page["cursor"])

    assert second_page["epoch"] != first_page["epoch"]
    assert second_page["changes"] == first_page["changes"]


def test_first_page_names_the_last_version_before_the_epoch(viewer_client, project):
    record_change(project)
    restored_version = project.version
    call_command("start_new_epoch", stdout=StringIO())
    record_change(project)

    assert pull_changes(viewer_client)["epochStartVersion"] == restored_version


def test_page_may_not_be_stored_in_an_http_cache(viewer_client):
    assert viewer_client.get("/sync").headers["Cache-Control"] == "no-store"


def test_malformed_cursor_is_refused(viewer_client):
    assert pull_changes(viewer_client, cursor="12")["fields"] == {"cursor": ["invalid"]}


@pytest.mark.parametrize("is_project_scope", [False, True])
def test_query_count_does_not_grow_with_the_page(viewer_client, project, is_project_scope):
    query = {"projectId": project.id} if is_project_scope else {}
    add_entities(project, 1)
    pull_changes(viewer_client)
    small_page_query_count = count_queries(pull_changes, viewer_client, **query)

    add_entities(project, 10)

    assert count_queries(pull_changes, viewer_client, **query) == small_page_query_count
