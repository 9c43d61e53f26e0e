from uuid import uuid4

import pytest

from tests.checklists.api import build_checklist_body, build_item_body, fetch_item, get_item_path
from tests.checklists.factories import ChecklistItemFactory
from tests.projects.factories import ProjectFactory


def test_capture_completes_its_item_with_author_and_site_time(
    member_client, member, photo_item, post_item_capture
):
    capture = post_item_capture(photo_item.id).json()

    item = fetch_item(member_client, photo_item)

    assert (item["done"], item["captureId"]) == (True, capture["id"])
    assert (item["doneBy"], item["doneByName"]) == (str(member.user_id), member.user.public_name)
    assert item["doneAt"] == "2027-01-08T09:12:00-06:00"


def test_deleting_the_capture_reopens_the_item(member_client, photo_item, post_item_capture):
    capture = post_item_capture(photo_item.id).json()

    member_client.delete(f"/captures/{capture['id']}")

    item = fetch_item(member_client, photo_item)
    assert (item["done"], item["captureId"], item["doneBy"]) == (False, None, None)


def test_restoring_the_capture_completes_the_item(member_client, photo_item, post_item_capture):
    capture = post_item_capture(photo_item.id).json()
    member_client.delete(f"/captures/{capture['id']}")

    member_client.post(f"/captures/{capture['id']}/restore")

    assert fetch_item(member_client, photo_item)["done"]


def test_moving_the_capture_reopens_the_item(member_client, team, photo_item, post_item_capture):
    capture = post_item_capture(photo_item.id).json()

    member_client.patch(f"/captures/{capture['id']}", {"projectId": ProjectFactory(team=team).id})

    assert not fetch_item(member_client, photo_item)["done"]


def test_item_stays_done_while_a_second_capture_exists(
    member_client, admin_client, photo_item, post_item_capture
):
    first_capture = post_item_capture(photo_item.id).json()
    second_capture = post_item_capture(photo_item.id, client=admin_client).json()

    member_client.delete(f"/captures/{first_capture['id']}")

    assert fetch_item(member_client, photo_item)["captureId"] == second_capture["id"]


def test_earliest_capture_completes_the_item_when_it_arrives_last(
    member_client, photo_item, post_item_capture
):
    post_item_capture(photo_item.id, takenAt="2027-01-08T10:00:00-06:00")

    earliest_capture = post_item_capture(photo_item.id, takenAt="2027-01-08T08:00:00-06:00").json()

    assert fetch_item(member_client, photo_item)["captureId"] == earliest_capture["id"]


def test_capture_that_arrives_before_its_checklist_completes_the_item(
    member_client, project, post_item_capture
):
    item = build_item_body()
    post_item_capture(item["id"])

    response = member_client.post("/checklists", build_checklist_body(project, items=[item]))

    assert response.json()["items"][0]["done"]


def test_earlier_capture_of_another_project_does_not_complete_the_item(
    member_client, team, post_item_capture
):
    item = build_item_body()
    post_item_capture(item["id"])

    body = build_checklist_body(ProjectFactory(team=team), items=[item])
    response = member_client.post("/checklists", body)

    assert not response.json()["items"][0]["done"]


def test_capture_of_a_removed_item_is_accepted(member_client, photo_item, post_item_capture):
    member_client.delete(get_item_path(photo_item))

    assert post_item_capture(photo_item.id).status_code == 201


def test_capture_of_a_deleted_checklist_is_accepted(member_client, photo_item, post_item_capture):
    member_client.delete(f"/checklists/{photo_item.checklist_id}")

    assert post_item_capture(photo_item.id).status_code == 201


def test_capture_for_an_item_of_another_project_is_refused(team, post_item_capture):
    item = ChecklistItemFactory(checklist__project__team=team)

    response = post_item_capture(item.id)

    assert response.status_code == 400
    assert response.json()["fields"] == {"checklistItemId": ["wrong_project"]}


@pytest.mark.parametrize(("field_name", "value"), [("done", True), ("scanValue", "PANEL-4")])
def test_patch_cannot_complete_a_photo_item(member_client, photo_item, field_name, value):
    response = member_client.patch(get_item_path(photo_item), {field_name: value})

    assert response.json()["fields"] == {field_name: ["wrong_item_type"]}


def test_item_created_as_done_starts_open(member_client, project):
    body = build_checklist_body(project, items=[build_item_body(done=True, captureId=uuid4())])

    response = member_client.post("/checklists", body)

    assert not response.json()["items"][0]["done"]


def test_existing_capture_cannot_be_attached(member_client, photo_item, post_item_capture):
    capture = post_item_capture(None).json()

    member_client.patch(f"/captures/{capture['id']}", {"checklistItemId": photo_item.id})
    member_client.patch(get_item_path(photo_item), {"captureId": capture["id"]})

    assert not fetch_item(member_client, photo_item)["done"]


def test_imported_photo_does_not_complete_the_item(member_client, photo_item, post_item_capture):
    post_item_capture(photo_item.id, source="import")

    assert not fetch_item(member_client, photo_item)["done"]


def test_capture_does_not_complete_a_check_item(member_client, check_item, post_item_capture):
    post_item_capture(check_item.id)

    assert not fetch_item(member_client, check_item)["done"]


def test_capture_resends_the_checklist(member_client, project, photo_item, post_item_capture):
    post_item_capture(photo_item.id)

    changes = member_client.get(f"/sync?projectId={project.id}").json()["changes"]

    [checklist] = [change["entity"] for change in changes if change["entityType"] == "checklist"]
    assert checklist["items"][0]["done"]
