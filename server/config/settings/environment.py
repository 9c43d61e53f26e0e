from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()

IS_DEVELOPMENT = env.str("APP_ENV", default="production") == "development"


def get_required_variable(name: str, *, development_default: str) -> str:
    value: str = env.str(name, default="")
    if value:
        return value
    if IS_DEVELOPMENT:
        return development_default
    raise ImproperlyConfigured(f"{name} must be set unless APP_ENV is development")
