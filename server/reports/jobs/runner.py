"""Runs one attempt of a FileJob. A repeated or concurrent call for the same job does nothing."""

import logging
import time
import uuid
from collections.abc import Callable
from typing import Any, TypeVar

from botocore.exceptions import BotoCoreError, ClientError
from django.db import InterfaceError, OperationalError
from django.db.models import F, QuerySet
from django.utils import timezone, translation

from mediafiles.deletion import schedule_file_deletion
from mediafiles.errors import RefusedFileError
from reports.jobs.models import FileJob, JobFailureReason, JobState

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_S = 0.5

JobT = TypeVar("JobT", bound=FileJob)
ProgressCallback = Callable[[float], None]
# The field values of the finished job, including `storage_key` and `size_bytes`.
JobResult = dict[str, Any]


class NoPhotosError(Exception):
    pass


class AttemptRevokedError(Exception):
    """The job was deleted or requeued while this attempt was running."""


class JobAttempt:
    def __init__(self, rows: QuerySet[Any]) -> None:
        self._rows = rows
        self._next_heartbeat_s = time.monotonic()

    def update_job(self, **fields: Any) -> bool:
        """Return False, with no change, if this attempt no longer holds the job."""
        return self._rows.update(heartbeat_at=timezone.now(), **fields) == 1

    def report_progress(self, progress: float) -> None:
        if time.monotonic() < self._next_heartbeat_s:
            return
        self._next_heartbeat_s = time.monotonic() + HEARTBEAT_INTERVAL_S
        if not self.update_job(progress=progress):
            raise AttemptRevokedError


def run_job(
    *,
    jobs: QuerySet[JobT],
    job_id: uuid.UUID,
    build_file: Callable[[JobT, ProgressCallback], JobResult],
) -> JobT | None:
    """Claim and run the job in its own language. Return it if this call made it ready."""
    attempt_id = uuid.uuid4()
    jobs.filter(id=job_id, state=JobState.QUEUED).update(
        state=JobState.RUNNING,
        attempt_id=attempt_id,
        attempt_count=F("attempt_count") + 1,
        heartbeat_at=timezone.now(),
    )
    claimed_rows = jobs.filter(id=job_id, attempt_id=attempt_id)
    job = claimed_rows.first()
    if job is None:
        return None

    attempt = JobAttempt(claimed_rows)
    try:
        with translation.override(job.language):
            result = build_file(job, attempt.report_progress)
    except AttemptRevokedError:
        return None
    except (InterfaceError, OperationalError):
        # The database is unreachable. The job stalls, and is requeued once the database is back.
        raise
    except Exception as error:
        logger.exception("%s %s failed", type(job).__name__, job.id)
        attempt.update_job(state=JobState.FAILED, failure_reason=_get_failure_reason(error))
        return None

    if not attempt.update_job(state=JobState.READY, progress=1, **result):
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
