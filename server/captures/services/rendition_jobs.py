"""The state of rendition jobs, which outlives a lost task message or a killed worker."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from captures.models import RenditionJob, RenditionKind
from common.jobs import enqueue_on_commit
from common.models import apply_changes

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 10
# How long the first attempt may run before the job is available again. It doubles each attempt.
LEASE_DURATIONS: dict[str, timedelta] = {
    RenditionKind.IMAGES: timedelta(minutes=1),
    RenditionKind.PLAYBACK: timedelta(minutes=20),
}
STALL_TIMEOUT = timedelta(seconds=30)
REQUEUE_BATCH_SIZE = 500


def create_rendition_job(
    *, capture_id: UUID, kind: RenditionKind, annotation_id: UUID | None = None
) -> None:
    job = RenditionJob.objects.create(capture_id=capture_id, annotation_id=annotation_id, kind=kind)
    enqueue_rendition_job(job)


def enqueue_rendition_job(job: RenditionJob) -> None:
    # The tasks module imports this one.
    from captures.tasks import generate_images_task, generate_playback_task

    task = generate_playback_task if job.kind == RenditionKind.PLAYBACK else generate_images_task
    enqueue_on_commit(task, job.id)


def requeue_stalled_rendition_jobs() -> None:
    jobs = RenditionJob.objects.filter(available_at__lt=timezone.now() - STALL_TIMEOUT)
    for job in jobs.order_by("kind", "available_at")[:REQUEUE_BATCH_SIZE]:
        enqueue_rendition_job(job)


@transaction.atomic
def claim_rendition_job(job_id: int) -> RenditionJob | None:
    """Lease the job, or return None if it has ended or another worker holds it."""
    now = timezone.now()
    job = RenditionJob.objects.select_for_update().filter(id=job_id, available_at__lte=now).first()
    if job is None:
        return None
    if job.attempt_count >= MAX_ATTEMPT_COUNT:
        fail_rendition_job(job, f"None of {job.attempt_count} attempts finished")
        return None
    available_at = now + LEASE_DURATIONS[job.kind] * 2**job.attempt_count
    apply_changes(job, {"attempt_count": job.attempt_count + 1, "available_at": available_at})
    return job


def fail_rendition_job(job: RenditionJob, reason: str) -> None:
    logger.warning("Could not generate the %s: %s", job, reason)
    RenditionJob.objects.filter(id=job.id).update(available_at=None, failure_reason=reason)
