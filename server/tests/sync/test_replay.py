import pytest

from teams.models import Role
from tests.routes import ROUTES
from tests.sync.replica import Replica, read_server_entities
from tests.teams.factories import MembershipFactory

WRITE_ROUTES = [route for route in ROUTES if route.method != "get"]


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=str)
def test_replaying_the_change_log_reproduces_the_server(route, team, admin, admin_client):
    MembershipFactory(team=team, role=Role.ADMIN)
    example = route.build_example(admin)
    replica = Replica(team.id)

    response = route.send_example(admin_client, example)
    replica.pull_changes()

    assert response.status_code < 300, response.text
    assert replica.entities == read_server_entities(team.id)
