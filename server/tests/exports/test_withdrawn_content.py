"""A finished ZIP holds something that the team has since withdrawn."""

import pytest

from common.models import apply_changes
from exports.models import ExportJob
from tests.attachments.factories import UploadedAttachmentFactory
from tests.captures.factories import UploadedCaptureFactory
from tests.exports.archives import post_export
from tests.withdrawals import WITHDRAWING_FIELDS, withdraw_capture


@pytest.fixture
def capture(project):
    return UploadedCaptureFactory(project=project)


@pytest.fixture
def create_export(viewer_client, capture):
    def create_ready_export(project=None, **fields):
        return ExportJob.objects.get(id=post_export(viewer_client, project, **fields).json()["id"])

    return create_ready_export


@pytest.fixture
def outdated_export(create_export, project, capture):
    export = create_export(project)
    withdraw_capture(capture, "is_internal")
    return export


@pytest.mark.parametrize("field_name", WITHDRAWING_FIELDS)
def test_link_of_a_project_export_ends(client, create_export, project, capture, field_name):
    export = create_export(project)

    withdraw_capture(capture, field_name)

    assert client.get(export.url).status_code == 410


@pytest.mark.parametrize(
    ("field_name", "expected_status"), [("is_internal", 410), ("deleted_at", 410), ("project", 200)]
)
def test_link_of_all_projects_survives_only_a_move(
    client, create_export, capture, field_name, expected_status
):
    export = create_export()

    withdraw_capture(capture, field_name)

    assert client.get(export.url).status_code == expected_status


def test_link_of_all_projects_ends_when_one_is_deleted(
    client, admin_client, create_export, project
):
    export = create_export()

    admin_client.delete(f"/projects/{project.id}")

    assert client.get(export.url).status_code == 410


def test_link_ends_when_a_project_file_is_deleted(client, admin_client, create_export, project):
    attachment = UploadedAttachmentFactory(project=project)
    export = create_export(project)

    admin_client.delete(f"/attachments/{attachment.id}")

    assert client.get(export.url).status_code == 410


def test_link_that_includes_team_only_photos_survives_the_mark(client, create_export, capture):
    export = create_export(withInternal=True)

    withdraw_capture(capture, "is_internal")

    assert client.get(export.url).status_code == 200


def test_link_survives_the_deletion_of_a_later_capture(client, create_export, project):
    export = create_export(project)

    withdraw_capture(UploadedCaptureFactory(project=project), "deleted_at")

    assert client.get(export.url).status_code == 200


def test_undoing_the_withdrawal_restores_the_link(client, outdated_export, capture):
    apply_changes(capture, {"is_internal": False})

    assert client.get(outdated_export.url).status_code == 200


def test_requester_is_told_why_there_is_no_link(viewer_client, outdated_export):
    body = viewer_client.get(f"/exports/{outdated_export.id}").json()

    assert (body["url"], body["hasWithdrawnContent"]) == (None, True)


def test_requester_still_downloads_the_zip(viewer_client, outdated_export):
    assert viewer_client.get(f"/exports/{outdated_export.id}/file").status_code == 200
