from urllib.parse import urlsplit

from csp import constants as csp
from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import IS_DEVELOPMENT, env, get_required_variable

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY = get_required_variable(
    "SECRET_KEY", development_default="django-insecure-key-that-is-used-in-development-only"
)
PUBLIC_URL = get_required_variable(
    "PUBLIC_URL", development_default=f"http://localhost:{env.int('PORT', default=8000)}"
).rstrip("/")

CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

if IS_DEVELOPMENT:
    # A phone reaches the development server by its address on the local network.
    ALLOWED_HOSTS = ["*"]
else:
    if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
        raise ImproperlyConfigured(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters")
    if not PUBLIC_URL.startswith("https://"):
        raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, got {PUBLIC_URL}")
    ALLOWED_HOSTS = [str(urlsplit(PUBLIC_URL).hostname), "127.0.0.1"]
    CSRF_COOKIE_SECURE = True
    SESSION_COOKIE_SECURE = True
    SECURE_HSTS_INCLUDE_SUBDOMAINS = True
    SECURE_HSTS_PRELOAD = True
    SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
    SECURE_REDIRECT_EXEMPT = [r"^health$"]
    SECURE_SSL_REDIRECT = True

PASSWORD_HASHERS = ["accounts.hashers.BoundedArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": [csp.SELF],
        "img-src": [csp.SELF, "data:"],
        "script-src": [csp.SELF, csp.NONCE],
        "style-src": [csp.SELF, csp.NONCE],
        "base-uri": [csp.NONE],
        "form-action": [csp.SELF],
        "frame-ancestors": [csp.NONE],
        "object-src": [csp.NONE],
    }
}
