"""Converts every failure to the `{code, message, fields?}` reply."""

import logging
from collections.abc import Iterator
from typing import Any

from botocore.exceptions import BotoCoreError, ClientError
from django.core.exceptions import PermissionDenied
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from common.errors import ApiError

logger = logging.getLogger(__name__)

# OSError covers disk storage and SMTP.
BACKEND_ERRORS = (OperationalError, InterfaceError, OSError, BotoCoreError, ClientError)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    if error.status_code >= 500:
        logger.error("Request failed with %s", error.code, exc_info=exception)
    return Response(error.build_body(), status=error.status_code, headers=error.headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "Malformed request"}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Resource not found"}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error"}, status=500)


def _convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return _convert_validation_error(exception)
    if isinstance(exception, exceptions.NotAuthenticated | exceptions.AuthenticationFailed):
        return ApiError(
            "not_authenticated",
            "The token is missing, expired or revoked",
            status_code=401,
            headers={"WWW-Authenticate": "Bearer"},
        )
    if isinstance(exception, exceptions.APIException):
        return ApiError(exception.default_code, str(exception), status_code=exception.status_code)
    if isinstance(exception, Http404):
        return ApiError("not_found", str(exception) or "Resource not found", status_code=404)
    if isinstance(exception, PermissionDenied):
        return ApiError("permission_denied", str(exception) or "Access denied", status_code=403)
    if isinstance(exception, BACKEND_ERRORS):
        message = "The database, storage or SMTP server is unavailable"
        return ApiError("service_unavailable", message, status_code=503)
    return None


def _convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    detail = exception.detail
    nested_details = detail if isinstance(detail, dict) else {"non_field_errors": detail}
    details = {name: list(_flatten_details(value)) for name, value in nested_details.items()}
    message = " ".join(f"{name}: {errors[0]}" for name, errors in details.items())
    fields = {
        name: list(dict.fromkeys(error.code for error in errors))
        for name, errors in details.items()
    }
    # A message can quote the input, whose lone surrogates have no UTF-8 encoding.
    encodable_message = message.encode(errors="replace").decode()
    return ApiError("validation_error", encodable_message, extra={"fields": fields})


def _flatten_details(detail: Any) -> Iterator[exceptions.ErrorDetail]:
    if isinstance(detail, exceptions.ErrorDetail):
        yield detail
        return
    for child in detail.values() if isinstance(detail, dict) else detail:
        yield from _flatten_details(child)
