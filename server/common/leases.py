"""Job attempts. Their state is in PostgreSQL, so it outlives a lost message or a killed worker.

A worker claims a job by moving its `available_at` to the end of a lease. If the attempt does not
end the job, the lease expires and a periodic task enqueues the job again.
"""

from datetime import timedelta
from typing import Any, TypeVar

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from common.models import LeasedJob, apply_changes

# How long an available job waits for a worker before its task message is presumed lost.
STALL_TIMEOUT = timedelta(seconds=30)
REQUEUE_INTERVAL = timedelta(minutes=1)
REQUEUE_BATCH_SIZE = 500

JobT = TypeVar("JobT", bound=LeasedJob)


@transaction.atomic
def claim_job(unfinished_jobs: QuerySet[JobT], job_id: Any) -> JobT | None:
    """Lease the job, or return None if it has ended or another worker holds it.

    The caller fails a job that `has_exhausted_attempts`, and runs any other.
    """
    now = timezone.now()
    job = unfinished_jobs.filter(pk=job_id, available_at__lte=now).select_for_update().first()
    if job is not None:
        changes = {"attempt_count": job.attempt_count + 1, "available_at": now + job.lease_duration}
        apply_changes(job, changes)
    return job


def update_leased_job(job: LeasedJob, **fields: Any) -> bool:
    """Save `fields` and renew the lease, or return False if `job` was deleted or reclaimed."""
    lease_end = timezone.now() + job.lease_duration
    held_rows = type(job)._base_manager.filter(pk=job.pk, available_at=job.available_at)
    is_held = held_rows.update(available_at=lease_end, **fields) == 1
    if is_held:
        job.available_at = lease_end
    return is_held


def build_reset_fields() -> dict[str, Any]:
    """Return the field values that make a job available now, with all of its attempts."""
    return {"attempt_count": 0, "available_at": timezone.now()}


def list_stalled_jobs(unfinished_jobs: QuerySet[JobT]) -> QuerySet[JobT]:
    stalled_jobs = unfinished_jobs.filter(available_at__lt=timezone.now() - STALL_TIMEOUT)
    return stalled_jobs.order_by("available_at")[:REQUEUE_BATCH_SIZE]
