"""Requests exports through the API and reads their ZIPs."""

import csv
import io
from datetime import UTC, datetime
from zipfile import ZipFile

from tests.captures.factories import UploadedCaptureFactory
from tests.mediafiles.transfers import read_body

TIME_STEM = "2027-01-08 09.12.05"


def create_timed_capture(project, **fields):
    """Return an uploaded capture whose file names start with TIME_STEM."""
    taken_at = datetime(2027, 1, 8, 15, 12, 5, tzinfo=UTC)
    return UploadedCaptureFactory(
        project=project, taken_at=taken_at, utc_offset_minutes=-360, **fields
    )


def post_export(client, project=None, **fields):
    scope = {"scope": "project", "projectId": str(project.id)} if project else {"scope": "all"}
    return client.post("/exports", {**scope, **fields})


def create_zip(client, project=None, **fields):
    export_id = post_export(client, project, **fields).json()["id"]
    return ZipFile(io.BytesIO(read_body(client.get(f"/exports/{export_id}/file"))))


def list_paths(archive, directory):
    return [path for path in archive.namelist() if path.startswith(f"{directory}/")]


def read_rows(archive, path="manifest.csv", delimiter=","):
    text = archive.read(path).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))
