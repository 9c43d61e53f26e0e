from uuid import uuid4

import pytest
from django.utils import timezone

from tests.projects.factories import ProjectFactory
from tests.replies import get_error


def create_project(client, **fields):
    return client.post("/projects", {"id": str(uuid4()), "name": "12 Oak St", **fields})


def test_all_fields_are_stored(member_client):
    fields = {
        "address": "12 Oak St, Dayton",
        "lat": 39.75,
        "lng": -84.19,
        "customerName": 'Façade "A" & Ñ 🏠',
        "customerPhone": "555-0100",
        "claimNumber": "27-00418",
        "lossDate": "2027-01-02",
        "notes": "Gate code 4411\n\nDog in yard",
    }

    response = create_project(member_client, **fields)

    assert response.status_code == 201
    assert fields.items() <= response.json().items()


def test_name_is_cleaned(member_client):
    response = create_project(member_client, name=" Cafe\u0301\u00a0\troof\n")

    assert response.json()["name"] == "Café roof"


def test_repeated_id_returns_the_stored_project(member_client, project):
    response = create_project(member_client, id=project.id, name="Other name")

    assert (response.status_code, response.json()["name"]) == (200, project.name)


def test_id_of_another_team_returns_404(outsider_client, project):
    assert get_error(create_project(outsider_client, id=project.id)) == (404, "not_found")


def test_id_of_a_deleted_project_returns_409(member_client, team):
    project = ProjectFactory(team=team, deleted_at=timezone.now())

    assert get_error(create_project(member_client, id=project.id)) == (409, "project_deleted")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"name": "  "}, {"name": ["blank"]}),
        ({"name": "x" * 81}, {"name": ["max_length"]}),
        ({"customerName": "a\x00b"}, {"customerName": ["null_characters_not_allowed"]}),
        ({"lat": 91, "lng": 0}, {"lat": ["max_value"]}),
        ({"lat": "NaN", "lng": 0}, {"lat": ["invalid"]}),
        ({"lat": 39.75}, {"lng": ["required"]}),
    ],
)
def test_invalid_field_is_named(member_client, fields, expected_errors):
    assert create_project(member_client, **fields).json()["fields"] == expected_errors
