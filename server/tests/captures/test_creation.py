import uuid

import pytest
from django.utils import timezone

from captures.models import Capture
from tests.captures.factories import CaptureFactory
from tests.projects.factories import ProjectFactory


@pytest.fixture
def post_capture(member_client, project):
    def send_request(**overrides):
        body = {
            "id": str(uuid.uuid4()),
            "projectId": str(project.id),
            "kind": "photo",
            "takenAt": "2026-05-04T09:30:00-07:00",
            "sizeBytes": 1000,
        }
        return member_client.post("/captures", {**body, **overrides})

    return send_request


def test_new_capture_is_pending(post_capture):
    response = post_capture()

    assert (response.status_code, response.json()["uploadState"]) == (201, "pending")


def test_author_is_the_requester(post_capture, member):
    response = post_capture(authorId=str(uuid.uuid4()))

    assert response.json()["authorId"] == str(member.user_id)


@pytest.mark.parametrize("taken_at", ["2026-05-04T23:30:00-07:00", "1970-01-01T00:00:00+05:45"])
def test_taken_at_keeps_its_utc_offset(post_capture, taken_at):
    assert post_capture(takenAt=taken_at).json()["takenAt"] == taken_at


def test_optional_fields_are_stored(post_capture):
    fields = {
        "lat": 45.5,
        "lng": -73.6,
        "accuracyM": 8.5,
        "isLocationMocked": True,
        "source": "import",
        "area": "North slope",
        "stage": "before",
        "isInternal": True,
        "caption": "Loose shingle",
    }

    assert post_capture(**fields).json().items() >= fields.items()


def test_repeated_id_returns_the_stored_capture(post_capture, capture):
    response = post_capture(id=str(capture.id), caption="Changed")

    assert (response.status_code, response.json()["caption"]) == (200, "")


def test_repeated_id_does_not_restore_a_deleted_capture(post_capture, project):
    capture = CaptureFactory(project=project, deleted_at=timezone.now())

    assert post_capture(id=str(capture.id)).json()["deletedAt"] is not None


def test_id_of_another_teams_capture_returns_404(post_capture):
    assert post_capture(id=str(CaptureFactory().id)).status_code == 404


def test_project_of_another_team_returns_404(post_capture):
    assert post_capture(projectId=str(ProjectFactory().id)).status_code == 404


def test_deleted_project_returns_project_deleted(post_capture, team):
    project = ProjectFactory(team=team, deleted_at=timezone.now())

    assert post_capture(projectId=str(project.id)).json()["code"] == "project_deleted"


def test_archived_project_accepts_a_capture(post_capture, team):
    project = ProjectFactory(team=team, status="archived")

    assert post_capture(projectId=str(project.id)).status_code == 201


def test_before_capture_is_linked(post_capture, capture):
    response = post_capture(beforeCaptureId=str(capture.id))

    assert response.json()["beforeCaptureId"] == str(capture.id)


def test_unknown_before_capture_is_dropped(post_capture):
    assert post_capture(beforeCaptureId=str(uuid.uuid4())).json()["beforeCaptureId"] is None


def test_unknown_checklist_item_is_accepted(post_capture):
    assert post_capture(checklistItemId=str(uuid.uuid4())).status_code == 201


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"takenAt": "2026-05-04T09:30:00"}, "takenAt"),
        ({"takenAt": "0001-01-01T00:00:00+12:00"}, "takenAt"),
        ({"lat": 45.5}, "lng"),
        ({"lat": "NaN", "lng": 0}, "lat"),
        ({"caption": "a\x00b"}, "caption"),
        ({"caption": "x" * 2001}, "caption"),
        ({"kind": "audio"}, "kind"),
    ],
)
def test_invalid_field_is_named_in_the_error(post_capture, fields, field_name):
    assert list(post_capture(**fields).json()["fields"]) == [field_name]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"sizeBytes": 0}, "empty_file"),
        ({"sizeBytes": 100_000_001}, "too_large"),
        ({"kind": "video", "sizeBytes": 2_000_000_001}, "too_large"),
        ({"kind": "video", "durationS": 360}, "too_large"),
    ],
)
def test_capture_outside_a_limit_is_refused(post_capture, fields, expected_code):
    response = post_capture(**fields)

    assert response.json()["code"] == expected_code
    assert not Capture.objects.exists()
