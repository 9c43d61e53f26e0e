from unittest.mock import Mock
from uuid import uuid4

import pytest

from teams.models import Team
from tests.accounts.factories import UserFactory
from tests.clients import create_user_client


@pytest.fixture
def new_user_client():
    return create_user_client(UserFactory())


def test_creator_becomes_admin(new_user_client):
    team = new_user_client.post("/teams", {"name": "  Summit   Roofing "}).json()

    assert new_user_client.get("/me").json()["memberships"] == [
        {"teamId": team["id"], "teamName": "Summit Roofing", "role": "admin"}
    ]


def test_repeated_id_returns_the_stored_team(new_user_client):
    team_id = str(uuid4())
    new_user_client.post("/teams", {"id": team_id, "name": "First"})

    response = new_user_client.post("/teams", {"id": team_id, "name": "Second"})

    assert (response.status_code, response.json()["name"]) == (200, "First")


def test_id_of_another_team_gives_no_access(new_user_client, team):
    response = new_user_client.post("/teams", {"id": team.id, "name": "Duplicate"})

    assert response.status_code == 404
    assert not team.memberships.exists()


def test_blank_name_is_refused(new_user_client):
    response = new_user_client.post("/teams", {"name": " \u200b "})

    assert response.json()["fields"] == {"name": ["blank"]}


def test_creation_calls_the_registered_hooks(new_user_client, monkeypatch):
    hook = Mock()
    monkeypatch.setattr("teams.services.teams.team_created_hooks", [hook])

    new_user_client.post("/teams", {"name": "Summit Roofing"})

    team = Team.objects.get()
    hook.assert_called_once_with(team, team.owner)


def test_update_changes_only_the_fields_sent(admin_client, team):
    admin_client.patch("/team", {"licenceNumber": "RC-1042"})

    body = admin_client.get("/team").json()
    assert (body["name"], body["licenceNumber"]) == (team.name, "RC-1042")
