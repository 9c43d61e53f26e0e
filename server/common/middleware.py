import logging

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.deprecation import MiddlewareMixin
from django.utils.translation import gettext

from common.error_handlers import BACKEND_ERRORS

logger = logging.getLogger(__name__)


class OutagePageMiddleware(MiddlewareMixin):
    """Answers 503 on the browser routes. The API's exception handler does so on the others."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not isinstance(exception, BACKEND_ERRORS):
            return None
        logger.error("Request failed with service_unavailable", exc_info=exception)
        context = {
            "title": gettext("We can’t open this right now."),
            "hint": gettext("The problem is on our side. Try again in a few minutes."),
        }
        return render(request, "common/notice.html", context, status=503)
