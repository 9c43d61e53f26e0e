import logging
from uuid import UUID

from captures.models import RenditionJob, RenditionKind
from common.jobs import enqueue_on_commit
from common.leases import claim_job, list_stalled_jobs

logger = logging.getLogger(__name__)


def create_rendition_job(
    *, capture_id: UUID, kind: RenditionKind, annotation_id: UUID | None = None
) -> None:
    job = RenditionJob.objects.create(capture_id=capture_id, annotation_id=annotation_id, kind=kind)
    _enqueue_rendition_job(job)


def _enqueue_rendition_job(job: RenditionJob) -> None:
    # The tasks module imports this one.
    from captures.tasks import generate_images_task, generate_playback_task

    task = generate_playback_task if job.kind == RenditionKind.PLAYBACK else generate_images_task
    enqueue_on_commit(task, job.id)


def requeue_stalled_rendition_jobs() -> None:
    # Each kind has its own batch, so that a backlog of videos can't hold thumbnails back.
    for kind in RenditionKind:
        for job in list_stalled_jobs(RenditionJob.objects.filter(kind=kind)):
            _enqueue_rendition_job(job)


def claim_rendition_job(job_id: int) -> RenditionJob | None:
    job = claim_job(RenditionJob.objects.all(), job_id)
    if job is not None and job.has_exhausted_attempts:
        fail_rendition_job(job, f"None of {job.max_attempt_count} attempts finished")
        return None
    return job


def fail_rendition_job(job: RenditionJob, reason: str) -> None:
    logger.warning("Could not generate the %s: %s", job, reason)
    RenditionJob.objects.filter(id=job.id).update(available_at=None, failure_reason=reason)
