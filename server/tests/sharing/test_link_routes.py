import uuid
from datetime import timedelta

import pytest
from django.contrib.auth.hashers import check_password
from django.utils import timezone

from activity.models import Activity
from sharing.models import ShareLink
from tests.captures.factories import CaptureFactory, UploadedCaptureFactory
from tests.projects.factories import ProjectFactory
from tests.sharing.factories import ShareLinkFactory, create_selection_link


@pytest.fixture
def post_link(member_client, project):
    return lambda **fields: member_client.post("/links", {"projectId": project.id, **fields})


def test_created_link_has_a_public_url_with_a_22_character_slug(post_link, settings):
    response = post_link(all=True)

    assert response.status_code == 201
    assert len(response.json()["url"].removeprefix(f"{settings.PUBLIC_URL}/g/")) == 22


def test_created_link_counts_only_its_selected_captures(post_link, project, capture):
    UploadedCaptureFactory(project=project)

    body = post_link(captureIds=[capture.id]).json()

    assert (body["captureCount"], body["captureIds"]) == (1, [str(capture.id)])


def test_repeated_create_returns_the_stored_link(post_link):
    link_id = uuid.uuid4()
    expected = post_link(id=link_id, all=True, label="First").json()

    response = post_link(id=link_id, all=True, label="Second")

    assert (response.status_code, response.json()) == (200, expected)


def test_create_with_the_id_of_another_teams_link_returns_404(post_link):
    assert post_link(id=ShareLinkFactory().id, all=True).status_code == 404


def test_create_records_link_created_activity(post_link):
    link_id = post_link(all=True).json()["id"]

    assert Activity.objects.get(ref_id=link_id).type == "link_created"


def test_link_created_activity_has_the_label(post_link):
    link_id = post_link(all=True, label="For the adjuster").json()["id"]

    assert Activity.objects.get(ref_id=link_id).details == {"linkLabel": "For the adjuster"}


def test_password_is_stored_hashed(post_link):
    post_link(all=True, password="secret1")

    password_hash = ShareLink.objects.get().password_hash
    assert "secret1" not in password_hash
    assert check_password("secret1", password_hash)


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"all": True, "password": "short"}, {"password": ["min_length"]}),
        ({"all": True, "expiresAt": "2020-01-01T00:00:00Z"}, {"expiresAt": ["not_in_future"]}),
        ({}, {"captureIds": ["invalid"]}),
        ({"captureIds": []}, {"captureIds": ["invalid"]}),
        ({"all": True, "captureIds": [uuid.UUID(int=1)]}, {"captureIds": ["invalid"]}),
        ({"captureIds": [uuid.UUID(int=1)] * 5_001}, {"captureIds": ["max_length"]}),
    ],
)
def test_invalid_field_is_named_in_the_error(post_link, fields, expected_errors):
    assert post_link(**fields).json()["fields"] == expected_errors


def test_capture_of_another_project_is_refused(post_link):
    response = post_link(captureIds=[UploadedCaptureFactory().id])

    assert response.json()["fields"] == {"captureIds": ["not_found"]}
    assert not ShareLink.objects.exists()


def test_expiry_keeps_the_creators_offset(post_link):
    expires_at = "2099-01-15T23:59:59-08:00"

    assert post_link(all=True, expiresAt=expires_at).json()["expiresAt"] == expires_at


def test_update_leaves_omitted_fields_unchanged(member_client, locked_link):
    body = member_client.patch(f"/links/{locked_link.id}", {"label": "Adjuster"}).json()

    assert (body["label"], body["hasPassword"], body["all"]) == ("Adjuster", True, True)


def test_null_password_removes_the_password(member_client, locked_link):
    response = member_client.patch(f"/links/{locked_link.id}", {"password": None})

    assert response.json()["hasPassword"] is False


def test_capture_ids_narrow_a_whole_project_link(member_client, link, capture):
    body = member_client.patch(f"/links/{link.id}", {"captureIds": [capture.id]}).json()

    assert (body["all"], body["captureIds"]) == (False, [str(capture.id)])


def test_removing_the_expiry_reactivates_an_expired_link(member_client, project):
    link = ShareLinkFactory(project=project, expires_at=timezone.now() - timedelta(days=1))

    response = member_client.patch(f"/links/{link.id}", {"expiresAt": None})

    assert response.json()["state"] == "active"


def test_revoked_link_cannot_be_updated(member_client, link):
    member_client.post(f"/links/{link.id}/revoke")

    response = member_client.patch(f"/links/{link.id}", {"label": "Again"})

    assert (response.status_code, response.json()["code"]) == (409, "link_revoked")


def test_repeated_revoke_keeps_the_first_time(member_client, link):
    expected = member_client.post(f"/links/{link.id}/revoke").json()["revokedAt"]

    assert member_client.post(f"/links/{link.id}/revoke").json()["revokedAt"] == expected


def test_link_counts_excluded_captures_by_reason(member_client, team, project, capture):
    link = create_selection_link(
        project,
        [
            capture,
            CaptureFactory(project=project),
            *UploadedCaptureFactory.create_batch(2, project=project, is_internal=True),
            UploadedCaptureFactory(project=project, is_internal=True, deleted_at=timezone.now()),
            UploadedCaptureFactory(project=ProjectFactory(team=team)),
        ],
    )

    body = member_client.get(f"/links/{link.id}").json()

    assert body["excludedCounts"] == {"deleted": 1, "moved": 1, "internal": 2, "pending": 1}


def test_list_is_filtered_by_project(member_client, team, link):
    ShareLinkFactory(project=ProjectFactory(team=team))

    results = member_client.get("/links", {"projectId": link.project_id}).json()["results"]

    assert [result["id"] for result in results] == [str(link.id)]


@pytest.mark.parametrize(
    "path", ["/links", "/links/{link.id}", "/sync?projectId={link.project_id}"]
)
def test_viewer_receives_the_link_without_its_slug(post_link, viewer_client, path):
    post_link(all=True)
    link = ShareLink.objects.get()

    response = viewer_client.get(path.format(link=link))

    assert str(link.id) in response.text
    assert link.slug not in response.text
