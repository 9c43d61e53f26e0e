from typing import Any

from django.core.management.base import BaseCommand

from workflows.restore import finish_backup_restore


class Command(BaseCommand):
    help = "Run after restoring a backup: phones resend files; links, exports and invites end."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Started epoch {finish_backup_restore()}")
