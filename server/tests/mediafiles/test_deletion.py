import pytest
from django.db import transaction

from mediafiles.deletion import delete_scheduled_files, schedule_file_deletion
from mediafiles.storage import save_bytes


def test_rolled_back_deletion_keeps_the_file(storage):
    with transaction.atomic():
        schedule_file_deletion([save_bytes("a.jpg", b"photo")])
        transaction.set_rollback(True)

    delete_scheduled_files()

    assert storage.exists("a.jpg")


def test_deletion_is_retried_after_a_storage_failure(storage):
    schedule_file_deletion([save_bytes("a.jpg", b"photo")])
    storage.is_broken = True
    with pytest.raises(OSError, match="is_broken"):
        delete_scheduled_files()
    storage.is_broken = False

    delete_scheduled_files()

    assert not storage.exists("a.jpg")
