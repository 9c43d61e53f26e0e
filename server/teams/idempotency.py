"""Makes a write that carries an Idempotency-Key take effect once."""

import json
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.db.models import TextField
from django.db.models.functions import Cast
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from changes.services import lock_team
from common.errors import ApiError
from teams.models import MAX_IDEMPOTENCY_KEY_LENGTH, IdempotencyRecord, Membership

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
RECORD_RETENTION = timedelta(days=90)
PERSONAL_KEY_SUFFIXES = ("_name", "email")

Handler = Callable[..., Response]


def make_idempotent(handler: Handler, *, membership: Membership, key: str) -> Handler:
    """Wrap `handler` in a transaction that also stores its reply. A repeat gets that reply."""
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable():
        message = f"Idempotency-Key takes up to {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters"
        raise ApiError("validation_error", message)

    def handle_once(request: Request, *args: Any, **kwargs: Any) -> Response:
        request_line = f"{request.method} {request.path}"
        with lock_team(membership.team_id):
            record = IdempotencyRecord.objects.filter(membership=membership, key=key).first()
            if record is not None:
                return _replay_response(record, request_line)
            response = handler(request, *args, **kwargs)
            # A member who has just left the team has no membership for a record to refer to.
            if request.method != "DELETE" or Membership.objects.contains(membership):
                IdempotencyRecord.objects.create(
                    membership=membership,
                    key=key,
                    request_line=request_line,
                    status_code=response.status_code,
                    response_body=response.data,
                )
            return response

    return handle_once


def anonymize_stored_replies(*, user: User) -> None:
    """Replace the user's name and email address with null in all stored replies."""
    records = IdempotencyRecord.objects.alias(text=Cast("response_body", TextField()))
    for value in (user.email, user.public_name):
        for record in records.filter(text__contains=json.dumps(value, ensure_ascii=False)):
            record.response_body = _remove_value(record.response_body, value)
            record.save(update_fields=["response_body"])


def delete_expired_records() -> None:
    IdempotencyRecord.objects.filter(created_at__lt=timezone.now() - RECORD_RETENTION).delete()


def _replay_response(record: IdempotencyRecord, request_line: str) -> Response:
    if record.request_line != request_line:
        message = f"Idempotency-Key was already used for {record.request_line}"
        raise ApiError("idempotency_key_reused", message, status_code=422)
    status_code = 200 if record.status_code == 201 else record.status_code
    return Response(record.response_body, status=status_code)


def _remove_value(node: Any, value: str, key: str = "") -> Any:
    if isinstance(node, list):
        return [_remove_value(child, value) for child in node]
    if isinstance(node, dict):
        return {name: _remove_value(child, value, name) for name, child in node.items()}
    return None if node == value and key.endswith(PERSONAL_KEY_SUFFIXES) else node
