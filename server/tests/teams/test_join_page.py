import pytest
from django.utils import timezone

from teams.models import InviteState
from tests.teams.factories import InviteFactory


def test_page_links_to_the_app(client):
    invite = InviteFactory()

    response = client.get(f"/join/{invite.token}")

    assert f'href="fieldjobphoto://join/{invite.token}"' in response.text


def test_opening_the_page_uses_nothing_up(client):
    invite = InviteFactory(email="ana@example.com")

    client.get(f"/join/{invite.token}")

    invite.refresh_from_db()
    assert invite.state == InviteState.OPEN


def test_page_follows_the_browser_language(client):
    invite = InviteFactory()

    response = client.get(f"/join/{invite.token}", headers={"Accept-Language": "es-MX,es;q=0.9"})

    assert "Únete a Summit Roofing" in response.text


def test_team_name_stays_text(client):
    invite = InviteFactory(team__name="<script>")

    response = client.get(f"/join/{invite.token}")

    assert "<script>" not in response.text


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"revoked": True}, "was revoked"),
        ({"expires_at": timezone.now()}, "has expired"),
        ({"email": "ana@example.com", "used_count": 1}, "already used"),
    ],
)
def test_unavailable_invite_has_its_own_message(client, fields, expected_text):
    invite = InviteFactory(**fields)

    response = client.get(f"/join/{invite.token}")

    assert response.status_code == 410
    assert expected_text in response.text


def test_used_invite_links_to_the_app_without_its_token(client):
    invite = InviteFactory(email="ana@example.com", used_count=1)

    response = client.get(f"/join/{invite.token}")

    assert 'href="fieldjobphoto://"' in response.text


def test_revoked_invite_hides_the_team_name(client):
    invite = InviteFactory(revoked=True)

    assert invite.team.name not in client.get(f"/join/{invite.token}").text


def test_unknown_token_returns_404(client):
    assert client.get("/join/unknown").status_code == 404
