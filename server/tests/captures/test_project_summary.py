from datetime import UTC, datetime

import pytest

from tests.captures.factories import UploadedCaptureFactory
from tests.projects.factories import ProjectFactory


@pytest.fixture
def newer_capture(upload_capture):
    return upload_capture(taken_at=datetime(2026, 5, 2, tzinfo=UTC))


@pytest.fixture
def older_capture(upload_capture, newer_capture):
    return upload_capture(taken_at=datetime(2026, 5, 1, tzinfo=UTC))


def fetch_project(client, project):
    return client.get(f"/projects/{project.id}").json()


def test_counters_cover_uploaded_captures_only(
    member_client, project, older_capture, declare_capture
):
    declare_capture(b"pending")

    entity = fetch_project(member_client, project)

    assert (entity["captureCount"], entity["lastCaptureAt"]) == (2, "2026-05-02T00:00:00Z")


def test_default_cover_is_the_newest_capture(member_client, project, older_capture, newer_capture):
    expected = {"id": str(newer_capture.id), "renditionKey": newer_capture.rendition_key}

    assert fetch_project(member_client, project)["cover"] == expected


def test_chosen_cover_replaces_the_default(member_client, project, older_capture):
    response = member_client.patch(f"/projects/{project.id}", {"coverCaptureId": older_capture.id})

    assert response.json()["cover"]["id"] == str(older_capture.id)


def test_deleting_the_chosen_cover_restores_the_default(
    member_client, project, older_capture, newer_capture
):
    member_client.patch(f"/projects/{project.id}", {"coverCaptureId": older_capture.id})

    member_client.delete(f"/captures/{older_capture.id}")

    assert fetch_project(member_client, project)["cover"]["id"] == str(newer_capture.id)


def test_cover_from_another_project_is_refused(member_client, project):
    body = {"coverCaptureId": UploadedCaptureFactory().id}

    assert member_client.patch(f"/projects/{project.id}", body).status_code == 400


def test_move_updates_both_counters(member_client, team, project, newer_capture):
    destination = ProjectFactory(team=team)

    member_client.patch(f"/captures/{newer_capture.id}", {"projectId": destination.id})

    assert fetch_project(member_client, project)["captureCount"] == 0
    assert fetch_project(member_client, destination)["captureCount"] == 1
