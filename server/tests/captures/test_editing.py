import uuid

import pytest
from django.utils import timezone

from activity.models import Activity
from tests.captures.factories import CaptureFactory
from tests.projects.factories import ProjectFactory

LOCATION = {"lat": 45.5, "lng": -73.6, "accuracyM": 12.0}


def patch_capture(client, capture, **fields):
    return client.patch(f"/captures/{capture.id}", fields)


def list_capture_tombstone_flags(client, project):
    changes = client.get("/sync", {"projectId": project.id}).json()["changes"]
    return [change["isDeleted"] for change in changes if change["entityType"] == "capture"]


@pytest.fixture
def other_project(team):
    return ProjectFactory(team=team)


def test_patch_changes_only_the_fields_that_it_names(member_client, project):
    capture = CaptureFactory(project=project, area="Kitchen", is_internal=True)

    entity = patch_capture(member_client, capture, stage="after").json()

    assert (entity["stage"], entity["area"], entity["isInternal"]) == ("after", "Kitchen", True)


def test_patch_raises_the_version(member_client, capture):
    assert patch_capture(member_client, capture, area="Attic").json()["version"] > capture.version


def test_typed_caption_is_marked_as_typed(member_client, capture):
    patch_capture(member_client, capture, caption="  Water stain ")

    capture.refresh_from_db()
    assert (capture.caption, capture.is_caption_typed) == ("Water stain", True)


def test_correcting_a_caption_adds_no_second_activity(member_client, capture):
    patch_capture(member_client, capture, caption="Water stian")
    patch_capture(member_client, capture, caption="Water stain")

    assert Activity.objects.get().type == "caption_added"


def test_author_fills_in_a_missing_location(member_client, capture):
    assert patch_capture(member_client, capture, **LOCATION).json().items() >= LOCATION.items()


def test_teammate_cannot_set_the_location(admin_client, capture):
    assert patch_capture(admin_client, capture, **LOCATION).status_code == 403


def test_recorded_location_cannot_change(member_client, capture):
    patch_capture(member_client, capture, **LOCATION)

    assert patch_capture(member_client, capture, lat=1, lng=2).status_code == 400


def test_before_capture_of_another_team_is_refused(member_client, capture):
    response = patch_capture(member_client, capture, beforeCaptureId=CaptureFactory().id)

    assert response.json()["fields"] == {"beforeCaptureId": ["not_found"]}


def test_capture_in_the_trash_cannot_be_edited(member_client, project):
    capture = CaptureFactory(project=project, deleted_at=timezone.now())

    assert patch_capture(member_client, capture, area="Attic").json()["code"] == "capture_deleted"


def test_move_syncs_a_tombstone_and_a_row(member_client, capture, project, other_project):
    patch_capture(member_client, capture, projectId=other_project.id)

    assert list_capture_tombstone_flags(member_client, project) == [True]
    assert list_capture_tombstone_flags(member_client, other_project) == [False]


def test_move_takes_the_activities_along(member_client, upload_capture, other_project):
    patch_capture(member_client, upload_capture(), projectId=other_project.id)

    assert Activity.objects.get().project == other_project


def test_move_detaches_the_checklist_item(member_client, project, other_project):
    capture = CaptureFactory(project=project, checklist_item_id=uuid.uuid4())

    response = patch_capture(member_client, capture, projectId=other_project.id)

    assert response.json()["checklistItemId"] is None


def test_move_to_another_team_returns_404(member_client, capture):
    assert patch_capture(member_client, capture, projectId=ProjectFactory().id).status_code == 404


def test_capture_can_leave_a_deleted_project(member_client, team, project):
    capture = CaptureFactory(project=ProjectFactory(team=team, deleted_at=timezone.now()))

    assert patch_capture(member_client, capture, projectId=project.id).status_code == 200
