from itertools import chain
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from mediafiles.audit import find_damaged_files, find_orphaned_files


class Command(BaseCommand):
    help = "Lists missing, corrupt and orphaned files, and exits with 1 if any exist. Read-only."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--skip-checksums",
            action="store_true",
            help="Compare only the size of each original, instead of reading it for its SHA-256.",
        )

    def handle(self, *args: Any, skip_checksums: bool, **options: Any) -> None:
        problem_count = 0
        damaged_files = find_damaged_files(verify_checksums=not skip_checksums)
        for problem in chain(damaged_files, find_orphaned_files()):
            problem_count += 1
            self.stdout.write(f"{problem.kind}\t{problem.key}\t{problem.owner}".rstrip())
        if problem_count:
            raise CommandError(f"Files with problems: {problem_count}")
        self.stdout.write("No missing, corrupt or orphaned files.")
