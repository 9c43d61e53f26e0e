import pytest
from django.utils import timezone

from teams.models import Role
from tests.accounts.factories import UserFactory
from tests.clients import create_user_client
from tests.replies import get_error
from tests.teams.factories import InviteFactory


@pytest.fixture
def user():
    return UserFactory()


def accept_invite(user, token):
    return create_user_client(user).post("/invites/accept", {"token": token})


def test_link_gives_its_role(team, user):
    invite = InviteFactory(team=team, role=Role.VIEWER)

    membership = accept_invite(user, invite.token).json()

    assert (membership["teamId"], membership["role"]) == (str(team.id), "viewer")


def test_link_counts_each_person_once(user):
    invite = InviteFactory()

    for joining_user in [user, user, UserFactory()]:
        accept_invite(joining_user, invite.token)

    invite.refresh_from_db()
    assert invite.used_count == 2


def test_current_member_keeps_their_role(team, viewer):
    invite = InviteFactory(team=team, role=Role.MEMBER)

    assert accept_invite(viewer.user, invite.token).json()["role"] == "viewer"


def test_email_invite_refuses_another_address(user):
    invite = InviteFactory(email="other@example.com")

    assert get_error(accept_invite(user, invite.token)) == (403, "invite_email_mismatch")


def test_email_invite_works_once(user):
    invite = InviteFactory(email=user.email)
    accept_invite(user, invite.token)
    user.memberships.get().delete()

    assert get_error(accept_invite(user, invite.token)) == (410, "invite_used")


def test_expired_invite_is_refused(user):
    invite = InviteFactory(expires_at=timezone.now())

    assert get_error(accept_invite(user, invite.token)) == (410, "invite_expired")


def test_revoked_invite_is_refused(admin_client, team, user):
    invite = InviteFactory(team=team)
    admin_client.post(f"/invites/{invite.id}/revoke")

    assert get_error(accept_invite(user, invite.token)) == (410, "invite_revoked")


def test_unknown_token_returns_404(user):
    assert get_error(accept_invite(user, "unknown")) == (404, "not_found")


def test_removal_revokes_earlier_links_for_every_account(admin_client, team, member, user):
    invite = InviteFactory(team=team)

    admin_client.delete(f"/members/{member.user_id}")

    assert get_error(accept_invite(user, invite.token)) == (410, "invite_revoked")


def test_removal_keeps_the_email_invites_of_others(admin_client, team, member, user):
    invite = InviteFactory(team=team, email=user.email)

    admin_client.delete(f"/members/{member.user_id}")

    assert accept_invite(user, invite.token).status_code == 200


def test_removed_member_can_return_by_a_new_link(admin_client, team, member):
    admin_client.delete(f"/members/{member.user_id}")
    invite = InviteFactory(team=team)

    assert accept_invite(member.user, invite.token).status_code == 200


def test_demoted_member_cannot_regain_the_role_by_leaving_and_rejoining(
    admin_client, member_client, team, member
):
    invite = InviteFactory(team=team, role=Role.MEMBER)
    admin_client.patch(f"/members/{member.user_id}", {"role": "viewer"})
    member_client.delete(f"/members/{member.user_id}")

    assert get_error(accept_invite(member.user, invite.token)) == (410, "invite_revoked")
