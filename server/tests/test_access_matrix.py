import pytest

from teams.models import Role
from teams.services.members import remove_member
from tests.clients import create_team_client, create_user_client
from tests.replies import get_error
from tests.routes import ROUTES, collect_declarations
from tests.teams.factories import MembershipFactory

ACCESS_LEVELS = ["anonymous", "account", "viewer", "member", "admin"]
MINIMUM_ACCESS = collect_declarations("access", "MINIMUM_ACCESS")


def list_allowed_routes(access_level):
    allowed_levels = ACCESS_LEVELS[: ACCESS_LEVELS.index(access_level) + 1]
    return [route for route in ROUTES if MINIMUM_ACCESS.get(route.operation_id) in allowed_levels]


def list_denied_routes(access_level):
    allowed_routes = list_allowed_routes(access_level)
    return [route for route in ROUTES if route not in allowed_routes]


ALLOWED_CALLS = [(route, role) for role in Role.values for route in list_allowed_routes(role)]
DENIED_CALLS = [(route, role) for role in Role.values for route in list_denied_routes(role)]
TEAM_ROUTES = list_denied_routes("account")
RESOURCE_ROUTES = [route for route in TEAM_ROUTES if route.has_path_parameter]


def test_every_route_states_its_minimum_access():
    assert set(MINIMUM_ACCESS) == {route.operation_id for route in ROUTES}


@pytest.mark.parametrize("route", list_allowed_routes("anonymous"), ids=str)
def test_anonymous_request_is_allowed(route, anonymous_client, admin):
    response = route.send_example(anonymous_client, route.build_example(admin))

    assert response.status_code < 300, response.text


@pytest.mark.parametrize("route", list_denied_routes("anonymous"), ids=str)
def test_anonymous_request_is_denied(route, anonymous_client, admin):
    response = route.send_example(anonymous_client, route.build_example(admin))

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(("route", "role"), ALLOWED_CALLS, ids=str)
def test_role_is_allowed(route, role, admin):
    membership = MembershipFactory(team=admin.team, role=role)

    response = route.send_example(create_team_client(membership), route.build_example(membership))

    assert response.status_code < 300, response.text


@pytest.mark.parametrize(("route", "role"), DENIED_CALLS, ids=str)
def test_role_is_denied(route, role, admin):
    membership = MembershipFactory(team=admin.team, role=role)

    response = route.send_example(create_team_client(membership), route.build_example(membership))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("route", TEAM_ROUTES, ids=str)
def test_removed_member_is_denied(route, admin, member, member_client):
    example = route.build_example(member)
    remove_member(actor=admin, user_id=member.user_id)

    response = route.send_example(member_client, example)

    assert get_error(response) == (404, "not_a_member")


@pytest.mark.parametrize("route", list_allowed_routes("account"), ids=str)
def test_removed_member_keeps_the_account_routes(route, admin, member, member_client):
    example = route.build_example(member)
    remove_member(actor=admin, user_id=member.user_id)

    response = route.send_example(member_client, example)

    assert response.status_code < 300, response.text


@pytest.mark.parametrize("route", TEAM_ROUTES, ids=str)
def test_admin_of_another_team_cannot_use_the_team_id(route, admin):
    outsider = MembershipFactory(role=Role.ADMIN)
    client = create_user_client(outsider.user, admin.team_id)

    response = route.send_example(client, route.build_example(admin))

    assert get_error(response) == (404, "not_a_member")


@pytest.mark.parametrize("route", RESOURCE_ROUTES, ids=str)
def test_admin_of_another_team_cannot_use_a_resource_id(route, admin, outsider_client):
    response = route.send_example(outsider_client, route.build_example(admin))

    assert response.status_code == 404
