from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.shortcuts import render
from django.utils.translation import gettext

from common.errors import ApiError
from documents.models import FileJob, JobState
from mediafiles.responses import build_file_response


def build_job_file_response(
    request: HttpRequest, job: FileJob, *, as_attachment: bool = True
) -> HttpResponseBase:
    if job.state != JobState.READY:
        raise ApiError("not_found", f"Job {job.id} is {job.state} and has no file", status_code=404)
    response = build_file_response(
        request,
        key=job.storage_key,
        content_type=job.content_type,
        filename=job.file_name,
        as_attachment=as_attachment,
    )
    response["X-Robots-Tag"] = "noindex"
    return response


def build_unavailable_link_response(request: HttpRequest, *, hint: str) -> HttpResponseBase:
    context = {"title": gettext("This link is no longer available."), "hint": hint}
    return render(request, "common/notice.html", context, status=410)
