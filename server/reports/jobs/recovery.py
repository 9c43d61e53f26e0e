"""Requeues jobs, so that each one ends ready or failed whatever happens to Redis or a worker."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Task
from django.db.models import QuerySet
from django.utils import timezone

from common.jobs import enqueue_on_commit
from reports.jobs.models import JobFailureReason, JobState

MAX_ATTEMPT_COUNT = 3
STALL_TIMEOUT = timedelta(minutes=2)
RECOVERY_INTERVAL = timedelta(minutes=1)


def requeue_stalled_jobs(*, jobs: QuerySet[Any], task: Task) -> None:
    """Requeue running jobs whose heartbeat stopped, and queued jobs whose message may be lost."""
    stalled_jobs = jobs.filter(
        state__in=[JobState.QUEUED, JobState.RUNNING],
        heartbeat_at__lt=timezone.now() - STALL_TIMEOUT,
    )
    stalled_jobs.filter(attempt_count__gte=MAX_ATTEMPT_COUNT).update(
        state=JobState.FAILED, failure_reason=JobFailureReason.INTERRUPTED, attempt_id=None
    )
    for job_id in stalled_jobs.values_list("id", flat=True):
        _requeue_job(stalled_jobs, job_id, task)


def retry_failed_job(*, jobs: QuerySet[Any], job_id: UUID, task: Task) -> None:
    _requeue_job(jobs.filter(state=JobState.FAILED), job_id, task, attempt_count=0)


def _requeue_job(jobs: QuerySet[Any], job_id: UUID, task: Task, **fields: Any) -> None:
    updated_count = jobs.filter(id=job_id).update(
        state=JobState.QUEUED,
        progress=0,
        failure_reason="",
        attempt_id=None,
        heartbeat_at=timezone.now(),
        **fields,
    )
    if updated_count:
        enqueue_on_commit(task, str(job_id))
