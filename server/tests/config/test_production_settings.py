import subprocess
import sys

import pytest
from django.conf import settings
from django.utils.crypto import get_random_string

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": get_random_string(64),
    "PUBLIC_URL": "https://photos.example.com",
    "DATABASE_URL": "postgres://127.0.0.1/unused",
    "REDIS_URL": "redis://127.0.0.1",
    "EMAIL_URL": "smtp://127.0.0.1:587",
    "EMAIL_FROM": "photos@example.com",
}


def run_python(*arguments, **variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={**PRODUCTION_ENVIRONMENT, **variables},
        capture_output=True,
        text=True,
    )


def test_deployment_checks_pass():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", ""),
        ("PUBLIC_URL", "http://photos.example.com"),
        ("DATABASE_URL", ""),
    ],
)
def test_start_up_names_a_missing_or_unsafe_variable(name, value):
    result = run_python("-c", "import config.settings", **{name: value})

    assert f"ImproperlyConfigured: {name}" in result.stderr


def test_plain_smtp_address_uses_starttls():
    result = run_python("-c", "from config import settings; print(settings.EMAIL_USE_TLS)")

    assert result.stdout.strip() == "True"
