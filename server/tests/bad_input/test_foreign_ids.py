"""Replaces each id in a request body with the id of the same kind of row in another team."""

import pytest

from teams.models import Role
from tests.bad_input.bodies import JSON_ROUTES, list_ids, send_with_value
from tests.captures.factories import UploadedCaptureFactory
from tests.checklists.factories import ChecklistItemFactory
from tests.clients import create_team_client
from tests.routes import ROUTES
from tests.teams.factories import MembershipFactory

ROUTES_BY_ID = {route.operation_id: route for route in ROUTES}
# The server stores the ids of shapes and of unsent projects, and never looks them up.
OPAQUE_FIELD_NAMES = {"layer", "projects"}


@pytest.fixture
def send_field(admin, admin_client):
    def send_example(operation_id, field_name, value):
        route = ROUTES_BY_ID[operation_id]
        example = route.build_example(admin)
        return send_with_value(admin_client, route, example, (field_name,), str(value))

    return send_example


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_foreign_id_in_a_required_field_is_refused(route, admin, admin_client):
    outsider = MembershipFactory(role=Role.ADMIN)
    foreign_example = route.build_example(outsider)
    route.send_example(create_team_client(outsider), foreign_example)
    example = route.build_example(admin)

    statuses = {
        location: send_with_value(admin_client, route, example, location, foreign_id).status_code
        for location, foreign_id in list_ids(foreign_example.body).items()
        if location[0] not in OPAQUE_FIELD_NAMES
    }

    assert set(statuses.values()) <= {400, 404}, statuses


@pytest.mark.parametrize(
    ("operation_id", "field_name", "factory"),
    [
        ("updateProject", "coverCaptureId", UploadedCaptureFactory),
        ("updateCapture", "beforeCaptureId", UploadedCaptureFactory),
        ("createCapture", "checklistItemId", ChecklistItemFactory),
    ],
)
def test_foreign_id_in_an_optional_field_is_named(send_field, operation_id, field_name, factory):
    response = send_field(operation_id, field_name, factory().id)

    assert list(response.json()["fields"]) == [field_name]


def test_new_capture_is_kept_without_its_foreign_before_photo(send_field):
    response = send_field("createCapture", "beforeCaptureId", UploadedCaptureFactory().id)

    assert response.json()["beforeCaptureId"] is None
