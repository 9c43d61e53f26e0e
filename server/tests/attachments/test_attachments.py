import uuid

import pytest

from activity.models import Activity
from tests.attachments.factories import PDF, AttachmentFactory, UploadedAttachmentFactory
from tests.mediafiles.transfers import put_file, read_body
from tests.projects.factories import ProjectFactory


@pytest.fixture
def post_attachment(member_client, project):
    def send_request(**overrides):
        body = {
            "id": str(uuid.uuid4()),
            "projectId": str(project.id),
            "name": "Permit.pdf",
            "sizeBytes": len(PDF),
        }
        return member_client.post("/attachments", {**body, **overrides})

    return send_request


@pytest.fixture
def upload_attachment(member_client, post_attachment):
    def send_requests(content):
        url = f"/attachments/{post_attachment(sizeBytes=len(content)).json()['id']}/file"
        put_file(member_client, url, content)
        return url

    return send_requests


def test_viewer_downloads_the_uploaded_bytes(upload_attachment, viewer_client):
    assert read_body(viewer_client.get(upload_attachment(PDF))) == PDF


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(PDF, "application/pdf"), (b"<html><script></script></html>", "application/octet-stream")],
)
def test_content_type_comes_from_the_bytes(
    upload_attachment, viewer_client, content, expected_type
):
    assert viewer_client.get(upload_attachment(content))["Content-Type"] == expected_type


def test_upload_adds_an_activity(upload_attachment):
    upload_attachment(PDF)

    assert Activity.objects.get().type == "file_added"


def test_attachment_is_synced_in_its_project(post_attachment, viewer_client, project):
    attachment = post_attachment().json()

    changes = viewer_client.get("/sync", {"projectId": project.id}).json()["changes"]

    assert [change["entity"] for change in changes] == [attachment]


def test_repeated_id_returns_the_stored_attachment(post_attachment, project):
    response = post_attachment(id=str(AttachmentFactory(project=project).id), name="Other.pdf")

    assert (response.status_code, response.json()["name"]) == (200, "Permit.pdf")


def test_file_above_200_mb_returns_413(post_attachment):
    assert post_attachment(sizeBytes=200_000_001).status_code == 413


def test_project_of_another_team_returns_404(post_attachment):
    assert post_attachment(projectId=str(ProjectFactory().id)).status_code == 404


def test_file_of_another_team_returns_404(member_client):
    assert (
        member_client.get(f"/attachments/{UploadedAttachmentFactory().id}/file").status_code == 404
    )


def test_deleted_attachment_cannot_be_downloaded(admin_client, project):
    attachment = UploadedAttachmentFactory(project=project)

    admin_client.delete(f"/attachments/{attachment.id}")

    assert admin_client.get(f"/attachments/{attachment.id}/file").status_code == 404


def test_member_cannot_delete_a_teammates_attachment(member_client, project):
    attachment = AttachmentFactory(project=project)

    assert member_client.delete(f"/attachments/{attachment.id}").status_code == 403
