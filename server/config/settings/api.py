from datetime import timedelta

from config.settings.environment import IS_DEVELOPMENT, env

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_FILE_BODY_BYTES = 32 * 1024 * 1024
# BodyLimitMiddleware applies the lower limit of the routes that take no file.
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_FILE_BODY_BYTES
# Each request body in transit holds this much memory before it moves to a temporary file.
FILE_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["common.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.parsers.JsonNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.schema.ApiSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0 if IS_DEVELOPMENT else 1),
}

JSON_CAMEL_CASE = {
    "JSON_UNDERSCOREIZE": {
        # Keeps sha256 and md5 intact.
        "no_underscore_before_number": True,
        # These fields hold JSON documents that are stored as they were sent.
        "ignore_fields": ("layer", "details"),
    }
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Field Job Photo API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "common.schema.camelize_path_parameters",
    ],
}
