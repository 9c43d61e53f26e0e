import io
from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone
from PIL import Image

from captures.models import RenditionJob, RenditionKind
from captures.services.rendition_jobs import (
    claim_rendition_job,
    requeue_stalled_rendition_jobs,
)
from captures.services.renditions import generate_renditions
from mediafiles.transcoding import is_browser_playable
from tests.captures.factories import UploadedCaptureFactory
from tests.mediafiles.samples import build_image, build_video
from tests.mediafiles.transfers import read_body


def download_variant(client, capture, variant):
    return io.BytesIO(read_body(client.get(f"/captures/{capture.id}/file", {"variant": variant})))


@pytest.fixture
def job(project):
    """A job whose task message was lost five minutes ago."""
    return RenditionJob.objects.create(
        capture=UploadedCaptureFactory(
            project=project, preview_key="", print_copy_key="", thumbnail_key=""
        ),
        kind=RenditionKind.IMAGES,
        available_at=timezone.now() - timedelta(minutes=5),
    )


def test_uploaded_photo_gets_a_thumbnail(member_client, upload_capture):
    capture = upload_capture(build_image(size=(1200, 900)))

    assert Image.open(download_variant(member_client, capture, "thumbnail")).size == (480, 360)


def test_png_gets_a_full_resolution_jpeg_copy(member_client, upload_capture):
    capture = upload_capture(build_image(size=(2400, 2000), image_format="PNG"))

    image = Image.open(download_variant(member_client, capture, "jpeg"))

    assert (image.format, image.size) == ("JPEG", (2400, 2000))


def test_rotated_video_gets_its_upright_size(upload_capture):
    capture = upload_capture(build_video(size=(64, 48), rotation=90), kind="video")

    assert (capture.width, capture.height) == (48, 64)


def test_h264_original_is_its_own_playback(member_client, upload_capture):
    video = build_video()

    capture = upload_capture(video, kind="video")

    assert download_variant(member_client, capture, "playback").read() == video


def test_other_codec_gets_an_h264_playback_copy(member_client, upload_capture):
    capture = upload_capture(build_video(codec="mpeg4"), kind="video")

    assert is_browser_playable(download_variant(member_client, capture, "playback"))


def test_stalled_job_is_requeued(job, run_commit_hooks):
    with run_commit_hooks():
        requeue_stalled_rendition_jobs()

    job.capture.refresh_from_db()
    assert job.capture.rendition_key is not None


def test_leased_job_cannot_be_claimed_again(job):
    claim_rendition_job(job.id)

    assert claim_rendition_job(job.id) is None


def test_job_fails_after_its_last_attempt(job):
    RenditionJob.objects.update(attempt_count=RenditionJob.max_attempt_count)

    generate_renditions(job_id=job.id)

    assert RenditionJob.objects.get().available_at is None


def test_undecodable_original_fails_its_job_at_once(job, storage):
    storage.contents[job.capture.storage_key] = b"damaged"

    generate_renditions(job_id=job.id)

    assert RenditionJob.objects.get().available_at is None


def test_storage_failure_leaves_the_job_for_a_later_attempt(job, storage):
    storage.is_broken = True

    with pytest.raises(OSError, match="is_broken"):
        generate_renditions(job_id=job.id)

    assert RenditionJob.objects.get().available_at is not None


def test_rebuild_command_replaces_a_lost_rendition(capture, storage, run_commit_hooks):
    storage.delete(capture.thumbnail_key)

    with run_commit_hooks():
        call_command("rebuild_renditions", stdout=io.StringIO())

    capture.refresh_from_db()
    assert set(storage.contents) == {
        capture.storage_key,
        capture.preview_key,
        capture.print_copy_key,
        capture.thumbnail_key,
    }
