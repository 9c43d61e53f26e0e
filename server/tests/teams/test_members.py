from functools import partial

import pytest

from teams.models import Role
from tests.clients import create_team_client
from tests.concurrency import run_concurrently
from tests.replies import get_error
from tests.teams.factories import MembershipFactory


@pytest.fixture
def second_admin(team):
    return MembershipFactory(team=team, role=Role.ADMIN)


def demote_member(client, membership):
    return client.patch(f"/members/{membership.user_id}", {"role": "viewer"})


def remove_member(client, membership):
    return client.delete(f"/members/{membership.user_id}")


def test_list_holds_only_this_team(viewer_client, viewer, member):
    MembershipFactory()

    results = viewer_client.get("/members").json()["results"]

    assert {result["id"] for result in results} == {str(viewer.user_id), str(member.user_id)}


def test_demotion_applies_to_the_next_request(admin_client, member_client, member, project):
    demote_member(admin_client, member)

    response = member_client.patch(f"/projects/{project.id}", {"name": "Renamed"})

    assert get_error(response) == (403, "permission_denied")


def test_removal_applies_to_the_next_request(admin_client, member_client, member):
    remove_member(admin_client, member)

    assert get_error(member_client.get("/projects")) == (404, "not_a_member")


def test_repeated_removal_returns_204(admin_client, member):
    remove_member(admin_client, member)

    assert remove_member(admin_client, member).status_code == 204


def test_viewer_can_leave(viewer_client, viewer):
    remove_member(viewer_client, viewer)

    assert viewer_client.get("/me").json()["memberships"] == []


def test_member_cannot_remove_a_teammate(member_client, viewer):
    assert get_error(remove_member(member_client, viewer)) == (403, "permission_denied")


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_member_of_another_team_returns_404(outsider_client, member, change_member):
    assert get_error(change_member(outsider_client, member)) == (404, "not_found")


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_last_admin_stays(admin_client, admin, member, change_member):
    assert get_error(change_member(admin_client, admin)) == (409, "last_admin")


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_ownership_passes_to_another_admin(admin_client, admin, second_admin, team, change_member):
    change_member(admin_client, admin)

    team.refresh_from_db()
    assert team.owner == second_admin.user


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_admins_who_change_each_other_at_once_leave_one(team, admin, second_admin, change_member):
    run_concurrently(
        [
            partial(change_member, create_team_client(admin), second_admin),
            partial(change_member, create_team_client(second_admin), admin),
        ]
    )

    assert team.memberships.filter(role=Role.ADMIN).count() == 1


@pytest.mark.django_db(transaction=True)
def test_admins_who_leave_at_once_leave_one(admin, second_admin):
    responses = run_concurrently(
        [
            partial(remove_member, create_team_client(admin), admin),
            partial(remove_member, create_team_client(second_admin), second_admin),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
