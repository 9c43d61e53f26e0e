from uuid import uuid4

import pytest
from django.utils import timezone

from captions.limits import MAX_DURATION_S, MAX_SIZE_BYTES
from common.models import apply_changes
from tests.captions.factories import VoiceCaptionFactory
from tests.captures.factories import CaptureFactory
from tests.replies import get_error


@pytest.fixture
def request_body(capture):
    return {"id": str(uuid4()), "captureId": str(capture.id), "language": "en", "sizeBytes": 900}


def test_new_voice_caption_is_pending(member_client, request_body):
    response = member_client.post("/voice-captions", request_body)

    expected = {**request_body, "transcribeState": "pending", "text": None, "failureReason": None}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


def test_fractional_duration_is_rounded(member_client, request_body):
    response = member_client.post("/voice-captions", {**request_body, "durationS": 2.7})

    assert response.json()["durationS"] == 3


def test_repeated_creation_returns_the_stored_record(member_client, request_body):
    first_response = member_client.post("/voice-captions", request_body)

    response = member_client.post("/voice-captions", {**request_body, "language": "fr"})

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_change_pull_holds_the_voice_caption_inside_its_capture(
    member_client, request_body, project
):
    member_client.post("/voice-captions", request_body)

    (change,) = member_client.get("/sync", {"projectId": project.id}).json()["changes"]

    assert [entry["id"] for entry in change["entity"]["voiceCaptions"]] == [request_body["id"]]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"language": "de"}, (400, "validation_error")),
        ({"durationS": -1}, (400, "validation_error")),
        ({"durationS": MAX_DURATION_S + 1}, (413, "too_large")),
        ({"sizeBytes": MAX_SIZE_BYTES + 1}, (413, "too_large")),
        ({"sizeBytes": 0}, (422, "empty_file")),
    ],
)
def test_invalid_field_is_refused(member_client, request_body, overrides, expected_error):
    response = member_client.post("/voice-captions", {**request_body, **overrides})

    assert get_error(response) == expected_error


def test_capture_of_another_team_returns_404(member_client, request_body):
    response = member_client.post(
        "/voice-captions", {**request_body, "captureId": CaptureFactory().id}
    )

    assert get_error(response) == (404, "not_found")


def test_id_that_another_team_uses_returns_404(member_client, request_body):
    response = member_client.post(
        "/voice-captions", {**request_body, "id": VoiceCaptionFactory().id}
    )

    assert get_error(response) == (404, "not_found")


def test_capture_in_the_trash_is_refused(member_client, request_body, capture):
    apply_changes(capture, {"deleted_at": timezone.now()})

    response = member_client.post("/voice-captions", request_body)

    assert get_error(response) == (409, "capture_deleted")


def test_project_in_the_trash_is_refused(member_client, request_body, project):
    apply_changes(project, {"deleted_at": timezone.now()})

    response = member_client.post("/voice-captions", request_body)

    assert get_error(response) == (409, "project_deleted")
