"""Deletes a file only after the transaction that dropped its reference has committed."""

from collections.abc import Iterable
from typing import Any

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from common.jobs import enqueue_on_commit
from mediafiles.models import FileDeletion
from mediafiles.references import iterate_cascading_keys

BATCH_SIZE = 500


def schedule_file_deletion(keys: Iterable[str]) -> None:
    # The tasks module imports this one.
    from mediafiles.tasks import delete_scheduled_files_task

    if deletions := [FileDeletion(key=key) for key in keys if key]:
        FileDeletion.objects.bulk_create(deletions, batch_size=BATCH_SIZE)
        enqueue_on_commit(delete_scheduled_files_task)


@transaction.atomic
def delete_with_files(rows: QuerySet[Any]) -> None:
    """Delete `rows`, all rows that cascade from them, and the stored files of both."""
    schedule_file_deletion(iterate_cascading_keys(rows))
    rows.delete()


def delete_scheduled_files() -> None:
    while keys_by_id := dict(FileDeletion.objects.values_list("id", "key")[:BATCH_SIZE]):
        for key in keys_by_id.values():
            default_storage.delete(key)
        FileDeletion.objects.filter(id__in=keys_by_id).delete()
