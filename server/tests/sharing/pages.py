"""Reads gallery responses."""

import html
import io
import re
import zipfile

from django.utils.html import strip_tags

from tests.mediafiles.transfers import read_body


def list_thumbnail_ids(response):
    return re.findall(r'<img src="[^"]+/media/([0-9a-f-]+)/thumbnail"', response.text)


def list_section_titles(response):
    titles = re.findall(r'<h2 dir="auto">(.*?)</h2>', response.text)
    return [html.unescape(strip_tags(title)) for title in titles]


def get_next_page_query(response):
    match = re.search(r'rel="next" href="([^"]+)"', response.text)
    return match[1] if match else None


def fetch_all_pages(client, link):
    pages = [client.get(f"/g/{link.slug}")]
    while query := get_next_page_query(pages[-1]):
        pages.append(client.get(f"/g/{link.slug}{query}"))
    return pages


def fetch_archive(client, link):
    return zipfile.ZipFile(io.BytesIO(read_body(client.get(f"/g/{link.slug}/zip"))))


def submit_password(client, link, password="secret1"):
    return client.post(f"/g/{link.slug}", {"password": password})
