from datetime import timedelta

from django.utils import timezone

from tests.captures.factories import UploadedCaptureFactory


def list_trashed_ids(client, list_name="results"):
    return [entity["id"] for entity in client.get("/trash").json()[list_name]]


def test_deleted_capture_returns_404(member_client, capture):
    member_client.delete(f"/captures/{capture.id}")

    assert member_client.get(f"/captures/{capture.id}").status_code == 404


def test_repeated_deletion_returns_204(member_client, capture):
    member_client.delete(f"/captures/{capture.id}")

    assert member_client.delete(f"/captures/{capture.id}").status_code == 204


def test_member_cannot_delete_a_teammates_capture(member_client, project):
    capture = UploadedCaptureFactory(project=project)

    assert member_client.delete(f"/captures/{capture.id}").status_code == 403


def test_member_cannot_restore_a_teammates_capture(member_client, project):
    capture = UploadedCaptureFactory(project=project, deleted_at=timezone.now())

    assert member_client.post(f"/captures/{capture.id}/restore").status_code == 403


def test_restored_capture_is_synced_again(admin_client, capture, project):
    admin_client.delete(f"/captures/{capture.id}")

    entity = admin_client.post(f"/captures/{capture.id}/restore").json()

    changes = admin_client.get("/sync", {"projectId": project.id}).json()["changes"]
    assert [change["entity"] for change in changes] == [entity]


def test_members_trash_lists_only_their_own_captures(member_client, capture, project):
    UploadedCaptureFactory(project=project, deleted_at=timezone.now())
    member_client.delete(f"/captures/{capture.id}")

    assert list_trashed_ids(member_client) == [str(capture.id)]


def test_admins_trash_lists_the_captures_of_their_team(admin_client, capture):
    UploadedCaptureFactory(deleted_at=timezone.now())
    admin_client.delete(f"/captures/{capture.id}")

    assert list_trashed_ids(admin_client) == [str(capture.id)]


def test_only_admins_see_deleted_projects(admin_client, member_client, project):
    admin_client.delete(f"/projects/{project.id}")

    assert list_trashed_ids(admin_client, "projects") == [str(project.id)]
    assert list_trashed_ids(member_client, "projects") == []


def test_retention_restarts_when_the_file_arrives(upload_capture):
    capture = upload_capture(deleted_at=timezone.now() - timedelta(days=29))

    assert capture.deleted_at >= capture.received_at


def test_change_inside_a_deleted_project_keeps_its_tombstone(admin_client, capture, project):
    admin_client.delete(f"/projects/{project.id}")

    admin_client.delete(f"/captures/{capture.id}")

    changes = admin_client.get("/sync").json()["changes"]
    assert [change["isDeleted"] for change in changes if change["entityType"] == "project"] == [
        True
    ]
