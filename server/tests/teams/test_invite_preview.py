from tests.replies import get_error
from tests.teams.factories import InviteFactory


def preview_invite(client, invite):
    return client.post("/invites/preview", {"token": invite.token})


def test_preview_names_the_team_role_and_inviter(outsider_client, team):
    response = preview_invite(outsider_client, InviteFactory(team=team, role="viewer"))

    expected = {"teamName": team.name, "role": "viewer", "inviterName": team.owner.public_name}
    assert response.json() == expected


def test_preview_adds_no_member(outsider_client, team):
    preview_invite(outsider_client, InviteFactory(team=team))

    assert not team.memberships.exists()


def test_preview_refuses_another_address(outsider_client):
    response = preview_invite(outsider_client, InviteFactory(email="other@example.com"))

    assert get_error(response) == (403, "invite_email_mismatch")
