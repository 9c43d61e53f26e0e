import io
from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command

from mediafiles.storage import save_bytes
from tests.attachments.factories import UploadedAttachmentFactory
from tests.captures.factories import UploadedCaptureFactory


def list_problems():
    output = io.StringIO()
    with pytest.raises(CommandError):
        call_command("check_files", stdout=output)
    return [tuple(line.split("\t")[:2]) for line in output.getvalue().splitlines()]


def test_intact_and_recently_written_files_pass(capsys):
    UploadedCaptureFactory()
    save_bytes("teams/uncommitted.jpg", b"photo")

    call_command("check_files")

    assert capsys.readouterr().out == "No missing, corrupt or orphaned files.\n"


def test_missing_file_is_reported(storage):
    key = UploadedAttachmentFactory().storage_key
    storage.delete(key)

    assert list_problems() == [("missing", key)]


def test_changed_original_of_the_same_size_is_reported(storage):
    key = UploadedCaptureFactory().storage_key
    storage.contents[key] = storage.contents[key][::-1]

    assert list_problems() == [("corrupt", key)]


def test_old_file_without_a_row_is_reported(storage):
    key = save_bytes("teams/orphan.jpg", b"photo")
    storage.modified_times[key] -= timedelta(days=1)

    assert list_problems() == [("orphaned", key)]
