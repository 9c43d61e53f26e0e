import pytest
from django.test import Client

from sharing.gallery.paging import FIRST_PAGE_TILE_COUNT
from tests.captures.factories import UploadedCaptureFactory
from tests.concurrency import run_concurrently
from tests.sharing.pages import fetch_all_pages, submit_password


def get_counts(link):
    link.refresh_from_db()
    return {"views": link.view_count, "downloads": link.download_count}


def test_each_page_open_is_one_view(client, link):
    client.get(f"/g/{link.slug}")
    client.get(f"/g/{link.slug}")

    assert get_counts(link) == {"views": 2, "downloads": 0}


def test_prompt_and_password_attempts_are_not_views(client, locked_link):
    client.get(f"/g/{locked_link.slug}")
    submit_password(client, locked_link, "incorrect")
    submit_password(client, locked_link)

    assert get_counts(locked_link)["views"] == 0


def test_further_pages_are_not_views(client, project, link):
    UploadedCaptureFactory.create_batch(FIRST_PAGE_TILE_COUNT + 1, project=project)

    pages = fetch_all_pages(client, link)

    assert (len(pages), get_counts(link)["views"]) == (2, 1)


@pytest.mark.parametrize(
    "headers",
    [
        {"User-Agent": "Slackbot-LinkExpanding 1.0"},
        {"User-Agent": "WhatsApp/2.23.20.0 A"},
        {"User-Agent": "Mozilla/5.0 (Macintosh) facebookexternalhit/1.1 Facebot Twitterbot/1.0"},
        {"User-Agent": "Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5"},
        {"User-Agent": "TelegramBot (like TwitterBot)"},
    ],
)
def test_link_preview_is_not_a_view(client, link, headers):
    client.get(f"/g/{link.slug}", headers=headers)

    assert get_counts(link)["views"] == 0


def test_phone_whose_brand_ends_in_bot_is_a_view(client, link):
    client.get(f"/g/{link.slug}", headers={"User-Agent": "Mozilla/5.0 (Android 13; CUBOT X70)"})

    assert get_counts(link)["views"] == 1


@pytest.mark.parametrize("path", ["", "/zip", "/download/{id}/original"])
def test_head_request_counts_nothing(client, link, capture, path):
    client.head(f"/g/{link.slug}{path.format(id=capture.id)}")

    assert get_counts(link) == {"views": 0, "downloads": 0}


@pytest.mark.parametrize("path", ["/zip", "/download/{id}/original"])
def test_file_or_zip_is_one_download(client, link, capture, path):
    client.get(f"/g/{link.slug}{path.format(id=capture.id)}")

    assert get_counts(link) == {"views": 0, "downloads": 1}


@pytest.mark.parametrize("path", ["/media/{id}/thumbnail", "/media/{id}/preview", "/check"])
def test_browsing_counts_nothing(client, link, capture, path):
    client.get(f"/g/{link.slug}{path.format(id=capture.id)}")

    assert get_counts(link) == {"views": 0, "downloads": 0}


def test_resumed_download_counts_once(client, link, capture):
    url = f"/g/{link.slug}/download/{capture.id}/original"

    client.get(url, headers={"Range": "bytes=0-99"})
    client.get(url, headers={"Range": "bytes=100-"})

    assert get_counts(link)["downloads"] == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_are_all_counted(link, capture):
    paths = [f"/g/{link.slug}", f"/g/{link.slug}/zip"] * 6

    run_concurrently([lambda path=path: Client().get(path) for path in paths])

    assert get_counts(link) == {"views": 6, "downloads": 6}
