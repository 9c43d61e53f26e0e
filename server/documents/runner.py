"""Runs one attempt of a FileJob. A repeated or concurrent call for the same job does nothing."""

import logging
import time
import uuid
from collections.abc import Callable
from typing import Any, TypeVar

from botocore.exceptions import BotoCoreError, ClientError
from django.db import InterfaceError, OperationalError
from django.db.models import QuerySet
from django.utils import translation

from common.leases import claim_job, update_leased_job
from documents.models import UNFINISHED_STATES, FileJob, JobFailureReason, JobState
from mediafiles.deletion import schedule_file_deletion
from mediafiles.errors import RefusedFileError

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_S = 0.5

JobT = TypeVar("JobT", bound=FileJob)
ProgressCallback = Callable[[float], None]
# The field values of the finished job, including `storage_key` and `size_bytes`.
JobResult = dict[str, Any]


class NoPhotosError(Exception):
    pass


class AttemptRevokedError(Exception):
    """The job was deleted or claimed again while this attempt was running."""


class JobHeartbeat:
    def __init__(self, job: FileJob) -> None:
        self._job = job
        self._next_heartbeat_s = time.monotonic()

    def report_progress(self, progress: float) -> None:
        if time.monotonic() < self._next_heartbeat_s:
            return
        self._next_heartbeat_s = time.monotonic() + HEARTBEAT_INTERVAL_S
        if not update_leased_job(self._job, progress=progress):
            raise AttemptRevokedError


def run_job(
    *,
    jobs: QuerySet[JobT],
    job_id: uuid.UUID,
    build_file: Callable[[JobT, ProgressCallback], JobResult],
) -> JobT | None:
    """Claim and run the job in its own language. Return it if this call made it ready."""
    job = claim_job(jobs.filter(state__in=UNFINISHED_STATES), job_id)
    if job is None:
        return None
    if job.has_exhausted_attempts:
        update_leased_job(job, state=JobState.FAILED, failure_reason=JobFailureReason.INTERRUPTED)
        return None

    update_leased_job(job, state=JobState.RUNNING, progress=0)
    try:
        with translation.override(job.language):
            result = build_file(job, JobHeartbeat(job).report_progress)
    except AttemptRevokedError:
        return None
    except (InterfaceError, OperationalError):
        # The database is unreachable. The job stalls, and is requeued once the database is back.
        raise
    except Exception as error:
        logger.exception("%s %s failed", type(job).__name__, job.id)
        update_leased_job(job, state=JobState.FAILED, failure_reason=_get_failure_reason(error))
        return None

    if not update_leased_job(job, state=JobState.READY, progress=1, **result):
        schedule_file_deletion([result["storage_key"]])
        return None
    return job


def _get_failure_reason(error: Exception) -> JobFailureReason:
    match error:
        case NoPhotosError():
            return JobFailureReason.NO_PHOTOS
        case FileNotFoundError() | RefusedFileError():
            return JobFailureReason.FILE_UNREADABLE
        case OSError() | BotoCoreError() | ClientError():
            return JobFailureReason.STORAGE_UNAVAILABLE
        case _:
            return JobFailureReason.INTERNAL_ERROR
