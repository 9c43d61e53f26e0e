from uuid import uuid4

from checklists.models import MAX_ITEM_COUNT, ChecklistItem
from checklists.serializers import ChecklistSerializer
from checklists.services.checklists import move_checklists
from tests.checklists.api import build_checklist_body, build_item_body, get_item_path
from tests.checklists.factories import ChecklistFactory, ChecklistItemFactory
from tests.projects.factories import ProjectFactory
from tests.replies import get_error


def test_created_checklist_lists_its_items_by_order(member_client, project):
    items = [build_item_body(title="Second", order=1), build_item_body(title="First", order=0)]

    response = member_client.post("/checklists", build_checklist_body(project, items=items))

    assert response.status_code == 201
    assert [item["title"] for item in response.json()["items"]] == ["First", "Second"]


def test_repeated_creation_returns_the_stored_checklist(member_client, project):
    body = build_checklist_body(project)
    member_client.post("/checklists", body)

    response = member_client.post("/checklists", {**body, "name": "Other"})

    assert (response.status_code, response.json()["name"]) == (200, "Roof inspection")


def test_checklist_may_arrive_before_its_template(member_client, project):
    response = member_client.post("/checklists", build_checklist_body(project, templateId=uuid4()))

    assert response.status_code == 201


def test_duplicate_item_ids_are_refused(member_client, project):
    body = build_checklist_body(project, items=[build_item_body()] * 2)

    assert member_client.post("/checklists", body).json()["fields"] == {"items": ["unique"]}


def test_list_is_filtered_by_project(member_client, team, checklist):
    ChecklistFactory(project__team=team)

    response = member_client.get(f"/checklists?projectId={checklist.project_id}")

    assert [result["id"] for result in response.json()["results"]] == [str(checklist.id)]


def test_edit_in_a_deleted_project_returns_409(admin_client, checklist):
    admin_client.delete(f"/projects/{checklist.project_id}")

    response = admin_client.patch(f"/checklists/{checklist.id}", {"name": "Garage"})

    assert get_error(response) == (409, "project_deleted")


def test_deleted_checklist_returns_404(member_client, checklist):
    member_client.delete(f"/checklists/{checklist.id}")

    assert member_client.get(f"/checklists/{checklist.id}").status_code == 404


def test_repeated_deletion_returns_204(member_client, checklist):
    member_client.delete(f"/checklists/{checklist.id}")

    assert member_client.delete(f"/checklists/{checklist.id}").status_code == 204


def test_move_takes_the_checklist_and_its_feed_entries(member_client, team, project, check_item):
    member_client.patch(get_item_path(check_item), {"done": True})
    target_project = ProjectFactory(team=team)

    move_checklists(source_project=project, target_project=target_project)

    changes = member_client.get(f"/sync?projectId={target_project.id}").json()["changes"]
    assert [change["entityType"] for change in changes] == ["checklist", "activity"]


def test_largest_checklist_is_serialized_in_two_queries(checklist, django_assert_num_queries):
    ChecklistItem.objects.bulk_create(
        ChecklistItemFactory.build_batch(MAX_ITEM_COUNT, checklist=checklist)
    )

    with django_assert_num_queries(2):
        assert len(ChecklistSerializer(checklist).data["items"]) == MAX_ITEM_COUNT
