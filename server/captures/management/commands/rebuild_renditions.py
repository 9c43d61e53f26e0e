from typing import Any

from django.core.management.base import BaseCommand

from captures.services.rebuilding import queue_missing_renditions


class Command(BaseCommand):
    help = "Queues the previews, thumbnails, JPEG copies and H.264 copies that the storage lacks."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Queued rendition jobs: {queue_missing_renditions()}")
