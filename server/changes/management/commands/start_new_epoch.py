from typing import Any

from django.core.management.base import BaseCommand

from changes.epoch import start_new_epoch


class Command(BaseCommand):
    help = "Run after restoring a backup: phones then pull again and resend the files they hold."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Started epoch {start_new_epoch()}")
