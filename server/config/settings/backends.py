"""PostgreSQL, Redis, file storage and SMTP."""

from typing import Any

from config.settings.environment import BASE_DIR, IS_DEVELOPMENT, env, get_required_variable

DATABASE_URL = get_required_variable(
    "DATABASE_URL", development_default="postgres://127.0.0.1:5432/field_job_photo"
)
DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=10)
# Requests hold no connection during file and mail I/O, so more can run than the pool serves.
MAX_CONCURRENT_REQUEST_COUNT = 2 * DATABASE_POOL_SIZE
DATABASES = {"default": env.db_url_config(DATABASE_URL)}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": DATABASE_POOL_SIZE,
    "max_idle": 60,
}

REDIS_URL = get_required_variable("REDIS_URL", development_default="redis://127.0.0.1:6379/0")
REDIS_CONNECT_TIMEOUT_S = 2

# The pub/sub layer stores nothing in Redis, so sockets keep their groups when Redis is emptied.
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_S}]
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_S,
    # Applies to publishing only. Periodic tasks requeue the jobs that were not published.
    "max_retries": 0,
    # Job leases redeliver instead. With this on, a busy worker exits when Redis stops, because
    # kombu tries to restore its unacknowledged messages through the closed connection.
    "ack_emulation": False,
}
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ROUTES = ["common.jobs.route_task"]
# A crafted file can keep a decoder busy for hours. SlowTask has a longer limit.
CELERY_TASK_TIME_LIMIT = 5 * 60
CELERY_WORKER_CANCEL_LONG_RUNNING_TASKS_ON_CONNECTION_LOSS = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

SPEECH_MODEL_ROOT = env.str("SPEECH_MODEL_ROOT", default=str(BASE_DIR / "speech_models"))
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
S3_BUCKET = env.str("S3_BUCKET", default="")

DISK_STORAGE = {"BACKEND": "mediafiles.backends.disk.DurableFileSystemStorage"}

STORAGES: dict[str, dict[str, Any]] = {
    "default": DISK_STORAGE,
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
if IS_DEVELOPMENT:
    STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
if S3_BUCKET:
    STORAGES["default"] = {
        "BACKEND": "mediafiles.backends.s3.StreamingS3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
            "access_key": env.str("S3_ACCESS_KEY_ID", default=None),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY", default=None),
        },
    }

EMAIL_URL = get_required_variable("EMAIL_URL", development_default="smtp://127.0.0.1:1025")
_email = env.email_url_config(EMAIL_URL)
EMAIL_HOST = _email["EMAIL_HOST"]
EMAIL_HOST_USER = _email["EMAIL_HOST_USER"] or ""
EMAIL_HOST_PASSWORD = _email["EMAIL_HOST_PASSWORD"] or ""
EMAIL_USE_SSL = _email.get("EMAIL_USE_SSL", False)
# In production, a plain smtp:// address also requires STARTTLS.
EMAIL_USE_TLS = not EMAIL_USE_SSL and _email.get("EMAIL_USE_TLS", not IS_DEVELOPMENT)
EMAIL_PORT = _email["EMAIL_PORT"] or (465 if EMAIL_USE_SSL else 587)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_variable(
    "EMAIL_FROM", development_default="Field Job Photo <no-reply@example.com>"
)
