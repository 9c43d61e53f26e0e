from uuid import uuid4

from checklists.models import MAX_ITEM_COUNT, ChecklistItem
from checklists.serializers import ChecklistSerializer
from tests.checklists.api import build_checklist_body, build_item_body
from tests.checklists.factories import ChecklistFactory, ChecklistItemFactory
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


def test_each_listed_checklist_has_only_its_own_items(member_client, project):
    ChecklistItemFactory(checklist__project=project, checklist__name="Roof", title="Ridge")
    ChecklistItemFactory(checklist__project=project, checklist__name="Garage", title="Door")

    results = member_client.get("/checklists").json()["results"]

    titles = {result["name"]: [item["title"] for item in result["items"]] for result in results}
    assert titles == {"Roof": ["Ridge"], "Garage": ["Door"]}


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


def test_largest_checklist_is_serialized_in_two_queries(checklist, django_assert_num_queries):
    ChecklistItem.objects.bulk_create(
        ChecklistItemFactory.build_batch(MAX_ITEM_COUNT, checklist=checklist)
    )

    with django_assert_num_queries(2):
        assert len(ChecklistSerializer(checklist).data["items"]) == MAX_ITEM_COUNT


def test_several_checklists_are_serialized_in_two_queries(project, django_assert_num_queries):
    items = ChecklistItemFactory.create_batch(3, checklist__project=project)
    checklists = [item.checklist for item in items]

    with django_assert_num_queries(2):
        assert len(ChecklistSerializer(checklists, many=True).data) == 3
