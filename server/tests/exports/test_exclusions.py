from uuid import uuid4

import pytest
from django.utils import timezone

from tests.attachments.factories import AttachmentFactory, UploadedAttachmentFactory
from tests.captions.factories import TranscribedVoiceCaptionFactory, VoiceCaptionFactory
from tests.captures.factories import AnnotationFactory, UploadedAnnotationFactory
from tests.exports.archives import (
    TIME_STEM,
    create_timed_capture,
    create_zip,
    list_paths,
    post_export,
    read_rows,
)
from tests.reports.factories import ReadyReportFactory
from tests.withdrawals import WITHDRAWING_FIELDS, withdraw_capture

REPORT_PATH = "Reports/2027-01-08 Roof damage.pdf"


def create_report(capture):
    return ReadyReportFactory(
        project=capture.project, capture_ids=[capture.id], created_at=capture.taken_at
    )


ROW_FACTORIES_BY_PATH = {
    f"Photos/{TIME_STEM}.jpg": lambda capture: capture,
    f"Photos/{TIME_STEM} (annotated).jpg": lambda capture: UploadedAnnotationFactory(
        capture=capture
    ),
    f"Photos/{TIME_STEM} (voice).m4a": lambda capture: TranscribedVoiceCaptionFactory(
        capture=capture
    ),
    "Files/Permit.pdf": lambda capture: UploadedAttachmentFactory(project=capture.project),
    REPORT_PATH: create_report,
}


@pytest.fixture
def capture(project):
    return create_timed_capture(project)


@pytest.fixture
def lost_capture(project, storage):
    capture = create_timed_capture(project, caption="Lost")
    storage.delete(capture.storage_key)
    return capture


@pytest.mark.parametrize("path", ROW_FACTORIES_BY_PATH)
def test_missing_file_is_named(viewer_client, project, capture, storage, path):
    storage.delete(ROW_FACTORIES_BY_PATH[path](capture).storage_key)

    [row] = read_rows(create_zip(viewer_client, project), "excluded.csv")

    assert (row["File"], row["Reason"]) == (path, "Missing from the server")


def test_missing_original_leaves_the_other_photos(viewer_client, project, capture, lost_capture):
    assert list_paths(create_zip(viewer_client, project), "Photos") == [f"Photos/{TIME_STEM}.jpg"]


def test_missing_original_keeps_its_hash_in_the_manifest(viewer_client, project, lost_capture):
    [row] = read_rows(create_zip(viewer_client, project))

    assert (row["File"], row["SHA-256"]) == ("", lost_capture.sha256)


@pytest.mark.parametrize("is_project_scope", [True, False])
def test_index_page_names_a_missing_file(viewer_client, project, lost_capture, is_project_scope):
    archive = create_zip(viewer_client, project if is_project_scope else None)

    assert f"Photos/{TIME_STEM} Lost.jpg" in archive.read("index.html").decode()


@pytest.mark.parametrize("field_name", WITHDRAWING_FIELDS)
def test_report_of_a_withdrawn_capture_is_left_out(viewer_client, project, capture, field_name):
    create_report(capture)
    withdraw_capture(capture, field_name)

    assert list_paths(create_zip(viewer_client, project), "Reports") == []


def test_report_of_a_deleted_capture_is_excluded_with_team_only_photos_too(viewer_client, project):
    create_report(create_timed_capture(project, deleted_at=timezone.now()))

    [row] = read_rows(create_zip(viewer_client, project, withInternal=True), "excluded.csv")

    assert (row["File"], row["Reason"]) == (REPORT_PATH, "Shows a photo that is not in this export")


def test_files_that_the_server_awaits_are_named(viewer_client, project, capture):
    AttachmentFactory(project=project)
    VoiceCaptionFactory(capture=capture)
    AnnotationFactory(capture=capture)

    rows = read_rows(create_zip(viewer_client, project), "excluded.csv")

    assert [row["File"] for row in rows] == [
        "File · Permit.pdf",
        f"Voice caption · {TIME_STEM}",
        f"Annotated copy · {TIME_STEM}",
    ]


def test_file_that_only_the_phone_knows_is_named(viewer_client, project):
    pending_files = [{"id": uuid4(), "kind": "voiceCaption", "name": ""}]

    archive = create_zip(viewer_client, project, pendingFiles=pending_files)

    [row] = read_rows(archive, "excluded.csv")
    assert (row["File"], row["Reason"]) == ("Voice caption", "Not uploaded yet")


def test_reported_file_that_has_arrived_is_not_excluded(viewer_client, project):
    pending_files = [{"id": UploadedAttachmentFactory(project=project).id, "kind": "attachment"}]

    response = post_export(viewer_client, project, pendingFiles=pending_files)

    assert response.json()["excludedFiles"] == []


def test_awaited_file_of_a_team_only_capture_is_not_named(viewer_client, project):
    VoiceCaptionFactory(capture=create_timed_capture(project, is_internal=True))

    assert "excluded.csv" not in create_zip(viewer_client, project).namelist()
