import codecs
import hashlib
import uuid
from datetime import UTC, datetime

import pytest

from tests.captures.factories import CaptureFactory
from tests.exports.archives import create_timed_capture, create_zip, read_rows

RECEIVED_AT = datetime(2027, 1, 8, 18, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("fields", "column", "expected_value"),
    [
        ({}, "Time taken", "2027-01-08 09:12:05"),
        ({}, "Time zone", "UTC-06:00"),
        ({}, "Latitude", ""),
        ({"received_at": RECEIVED_AT}, "Time received by server", "2027-01-08 12:00:00"),
        ({"lat": 41.87811, "lng": -87.6298}, "Latitude", "41.87811"),
        ({"lat": 41.87811, "lng": -87.6298}, "Longitude", "-87.6298"),
        ({"accuracy_m": 10.0}, "Location accuracy (m)", "10"),
        ({"is_location_mocked": True}, "Simulated location", "Yes"),
        ({"source": "import"}, "Source", "Imported"),
        ({"author__display_name": "Dana Reyes"}, "Author", "Dana Reyes"),
        ({"author": None}, "Author", "Former member"),
        ({"caption": 'Façade "A" & Ñ,\n👍'}, "Caption", 'Façade "A" & Ñ,\n👍'),
    ],
)
def test_column_holds_its_value(viewer_client, project, fields, column, expected_value):
    create_timed_capture(project, **fields)

    [row] = read_rows(create_zip(viewer_client, project))

    assert row[column] == expected_value


def test_hash_matches_the_file_that_the_row_names(viewer_client, project):
    create_timed_capture(project)

    archive = create_zip(viewer_client)

    [row] = read_rows(archive)
    assert hashlib.sha256(archive.read(row["File"])).hexdigest() == row["SHA-256"]


@pytest.mark.parametrize("caption", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "007", "1" * 13])
def test_text_that_excel_would_change_gets_an_apostrophe(viewer_client, project, caption):
    create_timed_capture(project, caption=caption)

    [row] = read_rows(create_zip(viewer_client, project))

    assert row["Caption"] == f"'{caption}"


def test_manifest_starts_with_a_byte_order_mark(viewer_client, project):
    assert create_zip(viewer_client, project).read("manifest.csv").startswith(codecs.BOM_UTF8)


def test_french_manifest_uses_semicolons_and_decimal_commas(viewer_client, project):
    create_timed_capture(project, lat=48.8566, lng=2.3522)

    archive = create_zip(viewer_client, project, language="fr", region="FR")

    assert read_rows(archive, delimiter=";")[0]["Latitude"] == "48,8566"


def test_pending_captures_of_the_phone_and_the_server_are_listed(viewer_client, project):
    phone_capture = {"id": str(uuid.uuid4()), "takenAt": "2020-01-08T09:40:00-06:00"}
    server_capture = CaptureFactory(project=project)

    archive = create_zip(viewer_client, project, pendingCaptures=[phone_capture])

    excluded_ids = [row["ID"] for row in read_rows(archive, "excluded.csv")]
    assert excluded_ids == [phone_capture["id"], str(server_capture.id)]
