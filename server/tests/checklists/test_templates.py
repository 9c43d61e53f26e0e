from uuid import uuid4

import pytest

from checklists.selectors import list_templates
from teams.services.teams import create_team
from tests.accounts.factories import UserFactory
from tests.checklists.api import build_checklist_body
from tests.checklists.factories import ChecklistTemplateFactory


@pytest.fixture
def template(team):
    return ChecklistTemplateFactory(team=team)


def create_team_templates(locale):
    team, _ = create_team(creator=UserFactory(locale=locale), name="Summit Roofing")
    return list_templates(team_id=team.id)


def collect_titles(templates):
    return {item["title"] for template in templates for item in template.items}


def test_new_team_has_the_starter_templates():
    names = {template.name for template in create_team_templates("en")}

    assert names == {"Roof inspection", "Water damage", "Equipment service", "Job close-out"}


@pytest.mark.parametrize("locale", ["es", "fr"])
def test_every_starter_item_is_in_the_creators_language(locale):
    titles = collect_titles(create_team_templates(locale))

    assert titles
    assert titles.isdisjoint(collect_titles(create_team_templates("en")))


def test_repeated_creation_returns_200(member_client):
    body = {"id": uuid4(), "name": "Solar", "items": []}
    first_response = member_client.post("/checklist-templates", body)

    response = member_client.post("/checklist-templates", body)

    assert (first_response.status_code, response.status_code) == (201, 200)


def test_items_are_stored_by_order(member_client, template):
    first_item = {"title": "Panel", "type": "scan", "order": 0}
    second_item = {"title": "Array", "type": "photo", "order": 1}

    response = member_client.patch(
        f"/checklist-templates/{template.id}", {"items": [second_item, first_item]}
    )

    assert response.json()["items"] == [first_item, second_item]


def test_rename_keeps_the_items(member_client, template):
    response = member_client.patch(f"/checklist-templates/{template.id}", {"name": "Solar"})

    assert (response.json()["name"], response.json()["items"]) == ("Solar", template.items)


@pytest.mark.parametrize(
    "item",
    [
        {"title": "Ridge"},
        {"title": " ", "type": "photo", "order": 0},
        {"title": "Ridge", "type": "video", "order": 0},
        "Ridge",
    ],
)
def test_invalid_item_is_refused(member_client, template, item):
    response = member_client.patch(f"/checklist-templates/{template.id}", {"items": [item]})

    assert response.status_code == 400


def test_editing_a_template_changes_no_checklist(member_client, project, template):
    body = build_checklist_body(project, templateId=template.id)
    checklist = member_client.post("/checklists", body).json()

    member_client.patch(f"/checklist-templates/{template.id}", {"name": "Solar", "items": []})

    assert member_client.get(f"/checklists/{checklist['id']}").json() == checklist


def test_repeated_deletion_returns_204(member_client, template):
    member_client.delete(f"/checklist-templates/{template.id}")

    assert member_client.delete(f"/checklist-templates/{template.id}").status_code == 204
