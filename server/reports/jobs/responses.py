from django.http import HttpRequest
from django.http.response import HttpResponseBase

from common.errors import ApiError
from mediafiles.responses import build_file_response
from reports.jobs.models import FileJob, JobState


def build_job_file_response(
    request: HttpRequest, job: FileJob, *, content_type: str, file_name: str
) -> HttpResponseBase:
    if job.state != JobState.READY:
        raise ApiError("not_found", f"Job {job.id} is {job.state} and has no file", status_code=404)
    return build_file_response(
        request,
        key=job.storage_key,
        content_type=content_type,
        filename=file_name,
        as_attachment=True,
    )
