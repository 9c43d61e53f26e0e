import logging

import redis
from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.utils.crypto import get_random_string

logger = logging.getLogger(__name__)


def _check_database() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")


def check_redis() -> None:
    timeout_s = settings.REDIS_CONNECT_TIMEOUT_S
    with redis.Redis.from_url(
        settings.REDIS_URL, socket_connect_timeout=timeout_s, socket_timeout=timeout_s
    ) as client:
        client.ping()


def _check_storage() -> None:
    key = default_storage.save(f"health/{get_random_string(16)}", ContentFile(b"ok"))
    default_storage.delete(key)


def list_unavailable_backends() -> list[str]:
    checks = {"database": _check_database, "redis": check_redis, "storage": _check_storage}
    unavailable_backends = []
    for name, check in checks.items():
        try:
            check()
        except Exception as error:
            logger.warning("Health check of %s failed: %r", name, error)
            unavailable_backends.append(name)
    return unavailable_backends
