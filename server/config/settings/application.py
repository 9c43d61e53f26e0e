from config.settings.environment import BASE_DIR, IS_DEVELOPMENT

DEBUG = IS_DEVELOPMENT

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "csp",
    "common",
    "changes",
    "mediafiles",
    "accounts",
    "teams",
    "projects",
    "activity",
    "captures",
    "captions",
    "tags",
    "checklists",
    "attachments",
    "library",
    "documents",
    "reports",
    "exports",
    "sharing",
    "sync",
    "workflows",
]

MIDDLEWARE = [
    "common.logs.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "csp.middleware.CSPMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
    "common.middleware.OutagePageMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
AUTH_USER_MODEL = "accounts.User"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.i18n",
                "django.template.context_processors.request",
            ]
        },
    }
]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español"), ("fr", "Français")]
TIME_ZONE = "UTC"

STATIC_URL = "/static/"
STATIC_ROOT = None if IS_DEVELOPMENT else BASE_DIR / "staticfiles"
STATICFILES_DIRS = [("photoswipe", BASE_DIR.parent / "node_modules/photoswipe/dist")]
WHITENOISE_AUTOREFRESH = IS_DEVELOPMENT
WHITENOISE_USE_FINDERS = IS_DEVELOPMENT

APP_URL_SCHEME = "fieldjobphoto"
