"""Requeues jobs, so that each one ends ready or failed whatever happens to Redis or a worker."""

from typing import Any
from uuid import UUID

from celery import Task
from django.db.models import QuerySet

from common.jobs import enqueue_on_commit
from common.leases import build_reset_fields, list_stalled_jobs
from documents.models import UNFINISHED_STATES, JobState


def requeue_stalled_jobs(*, jobs: QuerySet[Any], task: Task) -> None:
    for job in list_stalled_jobs(jobs.filter(state__in=UNFINISHED_STATES).only("id")):
        enqueue_on_commit(task, str(job.id))


def retry_failed_job(*, jobs: QuerySet[Any], job_id: UUID, task: Task) -> None:
    updated_count = jobs.filter(id=job_id, state=JobState.FAILED).update(
        state=JobState.QUEUED, progress=0, failure_reason="", **build_reset_fields()
    )
    if updated_count:
        enqueue_on_commit(task, str(job_id))
