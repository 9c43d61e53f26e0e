"""Compares the stored files with the rows of every app that refer to them."""

import hashlib
import posixpath
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

from django.apps import apps
from django.core.files.storage import default_storage
from django.db.models import Model
from django.utils import timezone

from mediafiles.models import FileDeletion, UploadedFile
from mediafiles.references import iterate_keys, list_key_field_names
from mediafiles.storage import get_file_size, iterate_file

# A file is written before the row that refers to it commits, so a recent one is no orphan.
MIN_ORPHAN_AGE = timedelta(hours=1)


@dataclass(frozen=True)
class FileProblem:
    kind: Literal["missing", "corrupt", "orphaned"]
    key: str
    owner: str = ""


def find_damaged_files(*, verify_checksums: bool) -> Iterator[FileProblem]:
    for row, key in _iterate_references():
        owner = f"{row._meta.label} {row.pk}"
        if not default_storage.exists(key):
            yield FileProblem("missing", key, owner)
        elif isinstance(row, UploadedFile) and key == row.storage_key:
            has_wrong_size = get_file_size(key) != row.size_bytes
            if has_wrong_size or (verify_checksums and _compute_sha256(key) != row.sha256):
                yield FileProblem("corrupt", key, owner)


def find_orphaned_files() -> Iterator[FileProblem]:
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    known_keys = set(FileDeletion.objects.values_list("key", flat=True))
    for model in apps.get_models():
        known_keys.update(iterate_keys(model._base_manager.all()))
    for key in _iterate_stored_keys(""):
        if key not in known_keys and default_storage.get_modified_time(key) < cutoff:
            yield FileProblem("orphaned", key)


def _iterate_references() -> Iterator[tuple[Model, str]]:
    for model in apps.get_models():
        if field_names := list_key_field_names(model):
            for row in model._base_manager.iterator():
                keys = (getattr(row, field_name) for field_name in field_names)
                yield from ((row, key) for key in keys if key)


def _iterate_stored_keys(directory: str) -> Iterator[str]:
    try:
        subdirectories, filenames = default_storage.listdir(directory)
    except FileNotFoundError:
        return
    for filename in filenames:
        yield posixpath.join(directory, filename)
    for subdirectory in subdirectories:
        yield from _iterate_stored_keys(posixpath.join(directory, subdirectory))


def _compute_sha256(key: str) -> str:
    sha256 = hashlib.sha256()
    for block in iterate_file(key):
        sha256.update(block)
    return sha256.hexdigest()
