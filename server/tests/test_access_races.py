"""A member loses their access after the request's access check, and before its write."""

import pytest
from django.urls import resolve

from changes.services import set_lock_precondition
from teams.access import TeamView
from teams.models import Invite, Role
from teams.services.members import change_role, remove_member
from tests.clients import create_team_client
from tests.replies import get_error
from tests.teams.factories import MembershipFactory
from tests.test_access_matrix import list_denied_routes
from workflows.account_deletion import delete_account

WRITE_ROUTES = [route for route in list_denied_routes("anonymous") if route.method != "get"]
LINK_INVITE = {"kind": "link", "role": "member"}


@pytest.fixture
def second_admin(admin):
    return MembershipFactory(team=admin.team, role=Role.ADMIN)


@pytest.fixture
def run_after_access_check(monkeypatch):
    def patch_view(view_class, change_access):
        check_access = view_class.initial

        def check_then_change_access(*args, **kwargs):
            check_access(*args, **kwargs)
            # The change stands for another request, which has its own precondition.
            with set_lock_precondition(lambda: None):
                change_access()

        monkeypatch.setattr(view_class, "initial", check_then_change_access)

    return patch_view


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("route", WRITE_ROUTES, ids=str)
def test_write_by_a_deleted_account_is_no_server_error(route, second_admin, run_after_access_check):
    example = route.build_example(second_admin)
    run_after_access_check(
        resolve(example.path.partition("?")[0]).func.view_class,
        lambda: delete_account(user=second_admin.user, delete_teams=False),
    )

    response = route.send_example(create_team_client(second_admin), example)

    assert response.status_code < 500


def test_removed_admin_creates_no_invite(admin, second_admin, run_after_access_check):
    run_after_access_check(
        TeamView, lambda: remove_member(actor=admin, user_id=second_admin.user_id)
    )

    response = create_team_client(second_admin).post("/invites", LINK_INVITE)

    assert (get_error(response), Invite.objects.count()) == ((404, "not_a_member"), 0)


def test_demoted_admin_cannot_restore_their_role(second_admin, run_after_access_check):
    run_after_access_check(
        TeamView,
        lambda: change_role(
            team_id=second_admin.team_id, user_id=second_admin.user_id, role="viewer"
        ),
    )

    response = create_team_client(second_admin).patch(
        f"/members/{second_admin.user_id}", {"role": "admin"}
    )

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.django_db(transaction=True)
def test_member_leaves_with_an_idempotency_key(member, member_client):
    response = member_client.delete(f"/members/{member.user_id}", headers={"Idempotency-Key": "a"})

    assert response.status_code == 204
