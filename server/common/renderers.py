from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

IGNORED_FIELDS = api_settings.JSON_UNDERSCOREIZE["ignore_fields"]


class JsonRenderer(JSONRenderer):
    """Renders keys in camelCase. Unlike the package's renderer, it converts each name only once."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(_camelize_keys(data), *args, **kwargs)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_name(key): value if key in IGNORED_FIELDS else _camelize_keys(value)
            for key, value in data.items()
        }
    if isinstance(data, (list, tuple)):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def camelize_name(name: str | int) -> str:
    return camelize_re.sub(underscore_to_camel, str(name))
