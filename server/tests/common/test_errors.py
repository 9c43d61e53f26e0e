from unittest.mock import Mock

import pytest
from django.db import OperationalError
from pytest_django.asserts import assertContains

from projects.views import ProjectListView
from tests.captures.factories import UploadedCaptureFactory
from tests.clients import create_user_client
from tests.replies import get_error
from tests.sharing.factories import ShareLinkFactory


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b"[" * 100_000], ids=["truncated", "not UTF-8", "nested"]
)
def test_malformed_json_returns_400(member_client, body):
    response = member_client.post("/projects", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize("body", [b"[]", b"null", b"7", b'{"lat": NaN}', rb'{"status": "\ud800"}'])
def test_unexpected_json_returns_400(member_client, body):
    response = member_client.post("/projects", body, content_type="application/json")

    assert get_error(response) == (400, "validation_error")


def test_unknown_route_returns_a_json_404(anonymous_client):
    assert get_error(anonymous_client.get("/projects/12")) == (404, "not_found")


def test_unsupported_method_returns_405(member_client):
    assert get_error(member_client.put("/projects")) == (405, "method_not_allowed")


@pytest.mark.parametrize("team_id", [None, "12"])
def test_missing_or_malformed_team_id_returns_400(member, team_id):
    response = create_user_client(member.user, team_id).get("/projects")

    assert get_error(response) == (400, "validation_error")


def test_method_with_no_stated_role_is_denied(admin_client, monkeypatch):
    monkeypatch.setattr(ProjectListView, "minimum_roles", {})

    assert get_error(admin_client.get("/projects")) == (403, "permission_denied")


def test_database_outage_returns_503(member_client, monkeypatch):
    monkeypatch.setattr("projects.selectors.list_projects", Mock(side_effect=OperationalError))

    assert get_error(member_client.get("/projects")) == (503, "service_unavailable")


def test_storage_outage_on_a_browser_route_returns_a_503_page(client, project, storage):
    link = ShareLinkFactory(project=project)
    capture = UploadedCaptureFactory(project=project)
    storage.is_broken = True

    response = client.get(f"/g/{link.slug}/download/{capture.id}/original")

    assertContains(response, "Try again in a few minutes", status_code=503)
