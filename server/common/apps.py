from pathlib import Path

from django.apps import AppConfig
from django.conf import settings

from common.catalogs import compile_stale_catalogs


class CommonConfig(AppConfig):
    name = "common"

    def ready(self) -> None:
        compile_stale_catalogs(Path(settings.BASE_DIR))
