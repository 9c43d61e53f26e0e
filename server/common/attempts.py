"""Attempt limits, counted under a row lock so that concurrent requests can't exceed them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.throttling import BaseThrottle

from common.errors import ApiError
from common.models import AttemptCounter


@dataclass(frozen=True, kw_only=True)
class AttemptLimit:
    scope: str
    max_count: int
    window: timedelta


class TooManyAttemptsError(ApiError):
    def __init__(self, limit: AttemptLimit, retry_after: timedelta) -> None:
        super().__init__(
            "too_many_attempts",
            f"{limit.scope} allows {limit.max_count} attempts in {limit.window}",
            status_code=429,
            headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
        )


def consume_attempt(limit: AttemptLimit, key: str) -> None:
    """Count one attempt for `key`, or raise TooManyAttemptsError.

    Call it before checking the secret, and outside any transaction that a failure rolls back.
    """
    now = timezone.now()
    with transaction.atomic():
        counter, _ = AttemptCounter.objects.select_for_update().get_or_create(
            key_hash=_hash_key(limit, key), defaults={"expires_at": now + limit.window}
        )
        if counter.expires_at <= now or counter.attempt_count == 0:
            counter.attempt_count = 0
            counter.expires_at = now + limit.window
        if counter.attempt_count >= limit.max_count:
            raise TooManyAttemptsError(limit, counter.expires_at - now)
        counter.attempt_count += 1
        counter.save()


def refund_attempt(limit: AttemptLimit, key: str) -> None:
    counters = AttemptCounter.objects.filter(key_hash=_hash_key(limit, key), attempt_count__gt=0)
    counters.update(attempt_count=F("attempt_count") - 1)


def reset_attempts(limit: AttemptLimit, key: str) -> None:
    AttemptCounter.objects.filter(key_hash=_hash_key(limit, key)).update(attempt_count=0)


def delete_expired_counters() -> None:
    AttemptCounter.objects.filter(expires_at__lt=timezone.now()).delete()


def get_client_address(request: Any) -> str:
    """Return the client's IP address, trusting only PROXY_COUNT entries of X-Forwarded-For."""
    return str(BaseThrottle().get_ident(request))


def _hash_key(limit: AttemptLimit, key: str) -> str:
    # Keys are email and IP addresses, which must not outlive an account.
    return salted_hmac(limit.scope, key, algorithm="sha256").hexdigest()
