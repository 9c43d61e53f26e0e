from datetime import timedelta

import pytest
from django.utils import timezone

from captures.models import Capture
from projects.models import Project
from tests.attachments.factories import UploadedAttachmentFactory
from tests.captures.factories import UploadedAnnotationFactory, UploadedCaptureFactory
from tests.projects.factories import ProjectFactory
from workflows.purge import purge_expired_trash


def subtract_days(day_count):
    return timezone.now() - timedelta(days=day_count)


@pytest.fixture
def run_purge(run_commit_hooks):
    def purge_and_commit():
        with run_commit_hooks():
            purge_expired_trash()

    return purge_and_commit


def test_expired_capture_is_deleted_with_all_its_files(run_purge, storage):
    UploadedAnnotationFactory(capture=UploadedCaptureFactory(deleted_at=subtract_days(31)))

    run_purge()

    assert (Capture.objects.count(), storage.contents) == (0, {})


def test_expired_project_is_deleted_with_all_its_files(run_purge, storage):
    project = ProjectFactory(deleted_at=subtract_days(31))
    UploadedCaptureFactory(project=project)
    UploadedAttachmentFactory(project=project)

    run_purge()

    assert (Project.objects.count(), storage.contents) == (0, {})


def test_expired_attachment_is_deleted_with_its_file(run_purge, storage):
    UploadedAttachmentFactory(deleted_at=subtract_days(31))

    run_purge()

    assert storage.contents == {}


def test_live_and_recently_deleted_captures_keep_their_files(run_purge, storage, project):
    UploadedCaptureFactory(project=project)
    UploadedCaptureFactory(project=project, deleted_at=subtract_days(29))
    UploadedCaptureFactory(project__deleted_at=subtract_days(29))
    expected_keys = set(storage.contents)
    UploadedCaptureFactory(project=project, deleted_at=subtract_days(31))

    run_purge()

    assert set(storage.contents) == expected_keys
