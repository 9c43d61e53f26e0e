from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from captures.models import Capture
from library.models import CaptureEntry
from tests.captures.factories import CaptureFactory, CommentFactory
from tests.library.pages import fetch_library_ids
from tests.mediafiles.samples import build_image
from tests.mediafiles.transfers import put_file
from tests.queries import count_queries
from tests.replies import get_error
from tests.tags.factories import create_capture_tag

TAKEN_AT = datetime(2026, 3, 5, 5, tzinfo=UTC)


def create_entries(project, lexemes):
    """Creates a capture for each lexeme, oldest first, and does autovacuum's work."""
    captures = CaptureFactory.build_batch(len(lexemes), project=project, author=None)
    fields = {"team_id": project.team_id, "project_id": project.id, "site_date": TAKEN_AT}
    CaptureEntry.objects.bulk_create(
        CaptureEntry(capture=capture, taken_at=capture.taken_at, lexemes=lexeme, **fields)
        for capture, lexeme in zip(Capture.objects.bulk_create(captures), lexemes, strict=True)
    )
    with connection.cursor() as cursor:
        cursor.execute("SELECT gin_clean_pending_list('capture_entry_lexemes')")
        cursor.execute("ANALYZE library_captureentry")


def test_capture_is_listed_once_its_file_arrives(member_client, member, project):
    content = build_image()
    capture, _pending_capture = CaptureFactory.create_batch(
        2, project=project, author=member.user, size_bytes=len(content)
    )

    put_file(member_client, f"/captures/{capture.id}/file", content)

    assert fetch_library_ids(member_client) == [capture.id]


def test_trashed_capture_is_not_listed(member_client, create_capture):
    member_client.delete(f"/captures/{create_capture().id}")

    assert fetch_library_ids(member_client) == []


def test_restored_capture_is_listed_again(member_client, create_capture):
    capture = create_capture()
    member_client.delete(f"/captures/{capture.id}")

    member_client.post(f"/captures/{capture.id}/restore")

    assert fetch_library_ids(member_client) == [capture.id]


def test_trashed_project_is_not_listed(admin_client, project, create_capture):
    create_capture()

    admin_client.delete(f"/projects/{project.id}")

    assert fetch_library_ids(admin_client) == []


def test_another_team_finds_nothing(outsider_client, project, create_capture):
    create_capture(caption="Crack")

    assert fetch_library_ids(outsider_client, search="crack", projectId=project.id) == []


def test_author_filter(viewer_client, admin, create_capture):
    capture = create_capture(author=admin.user)
    create_capture()

    assert fetch_library_ids(viewer_client, authorId=admin.user_id) == [capture.id]


def test_tag_filter_includes_merged_tags(member_client, member, create_capture):
    first_capture, second_capture, _untagged_capture = (create_capture() for _ in range(3))
    tag = create_capture_tag(member, first_capture, "Leak")
    merged_tag = create_capture_tag(member, second_capture, "Leek")

    member_client.patch(f"/tags/{merged_tag.id}", {"name": "Leak"})

    assert fetch_library_ids(member_client, tagId=tag.id) == [second_capture.id, first_capture.id]


def test_unknown_tag_matches_nothing(viewer_client, create_capture):
    create_capture()

    assert fetch_library_ids(viewer_client, tagId=uuid4()) == []


@pytest.mark.parametrize(
    ("taken_from", "taken_to", "expected_count"),
    [
        ("2026-03-04", "2026-03-04", 1),
        ("2026-03-05", "2026-03-05", 0),
        ("2026-03-04T00:00:00-07:00", "2026-03-04T23:59:59.999Z", 1),
        ("0001-01-01", "9999-12-31", 1),
    ],
)
def test_date_filters_use_the_site_date(
    viewer_client, create_capture, taken_from, taken_to, expected_count
):
    create_capture(taken_at=TAKEN_AT, utc_offset_minutes=-420)

    capture_ids = fetch_library_ids(viewer_client, takenFrom=taken_from, takenTo=taken_to)

    assert len(capture_ids) == expected_count


@pytest.mark.parametrize("query", [{"search": "x" * 101}, {"takenFrom": "May"}, {"cursor": "x"}])
def test_invalid_query_is_refused(viewer_client, query):
    assert get_error(viewer_client.get("/library", query)) == (400, "validation_error")


@pytest.mark.parametrize("recent_entry_count", [1, 3, 100])
def test_pages_hold_each_match_once_newest_first(
    viewer_client, create_capture, monkeypatch, recent_entry_count
):
    monkeypatch.setattr("library.selectors.RECENT_ENTRY_COUNT", recent_entry_count)
    matches = []
    for hours in [0, 1, 1, 1, 2, 3, 3]:
        matches.append(create_capture(caption="Crack", taken_at=TAKEN_AT + timedelta(hours=hours)))
        create_capture(taken_at=TAKEN_AT + timedelta(hours=hours))

    capture_ids = fetch_library_ids(viewer_client, search="crack", limit=2)

    matches.sort(key=lambda capture: (capture.taken_at, capture.id), reverse=True)
    assert capture_ids == [capture.id for capture in matches]


def test_query_count_does_not_grow_with_the_page(viewer_client, member, create_capture):
    create_capture_tag(member, create_capture(), "Leak")
    expected_count = count_queries(fetch_library_ids, viewer_client, search="leak")
    for index in range(10):
        capture = create_capture()
        create_capture_tag(member, capture, f"Leak {index}")
        CommentFactory(capture=capture)

    assert count_queries(fetch_library_ids, viewer_client, search="leak") == expected_count


@pytest.mark.parametrize("search", ["asbestos", "zeppelin"])
def test_rare_and_absent_terms_use_the_gin_index(viewer_client, project, monkeypatch, search):
    monkeypatch.setattr("library.selectors.RECENT_ENTRY_COUNT", 10)
    create_entries(project, ["asbestos", *["roof"] * 3000])
    with CaptureQueriesContext(connection) as queries:
        fetch_library_ids(viewer_client, search=search)
    *_, last_search = (query["sql"] for query in queries if "library_captureentry" in query["sql"])

    with connection.cursor() as cursor:
        cursor.execute(f"EXPLAIN {last_search}")

        assert "capture_entry_lexemes" in str(cursor.fetchall())
