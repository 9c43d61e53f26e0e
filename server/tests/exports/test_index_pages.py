import html
import posixpath
import re
from urllib.parse import unquote

import pytest

from exports.index_pages import TILES_MARKER
from tests.captures.factories import CaptureFactory, UploadedAnnotationFactory
from tests.exports.archives import create_timed_capture, create_zip
from tests.projects.factories import ProjectFactory
from tests.reports.factories import SPECIAL_CHARACTER_TEXTS, ReadyReportFactory


def read_index(archive):
    return archive.read("index.html").decode()


def list_linked_paths(archive):
    return {
        posixpath.normpath(posixpath.join(posixpath.dirname(page_path), unquote(url)))
        for page_path in archive.namelist()
        if page_path.endswith("index.html")
        for url in re.findall(r'(?:href|src)="([^"]+)"', archive.read(page_path).decode())
    }


@pytest.mark.parametrize("text", [*SPECIAL_CHARACTER_TEXTS, "#4 100%"])
def test_pages_link_to_every_file_and_to_nothing_else(viewer_client, team, text):
    project = ProjectFactory(team=team, name=text)
    UploadedAnnotationFactory(capture=create_timed_capture(project, caption=text, area=text))
    ReadyReportFactory(project=project, title=text)

    archive = create_zip(viewer_client)

    assert list_linked_paths(archive) == set(archive.namelist())


@pytest.mark.parametrize("text", SPECIAL_CHARACTER_TEXTS)
def test_caption_stays_text(viewer_client, project, text):
    create_timed_capture(project, caption=text)

    page = read_index(create_zip(viewer_client, project))

    assert f'<p class="caption">{html.escape(text)}</p>' in page


def test_no_name_becomes_markup(viewer_client, team):
    name = "<script>"
    project = ProjectFactory(team=team, name=name, address=name, customer_name=name)
    create_timed_capture(project, caption=name, area=name, author__display_name=name)

    assert name not in read_index(create_zip(viewer_client, project))


def test_page_counts_the_team_only_captures_left_out(viewer_client, project):
    create_timed_capture(project, is_internal=True)

    assert "1 team-only photo is left out." in read_index(create_zip(viewer_client, project))


def test_page_counts_the_pending_captures(viewer_client, project):
    CaptureFactory.create_batch(2, project=project)

    assert "2 photos had not been uploaded" in read_index(create_zip(viewer_client, project))


def test_tiles_are_under_the_heading_of_their_section(viewer_client, project):
    for stage in ["after", "before"]:
        create_timed_capture(project, stage=stage, caption=f"{stage} shot")

    page = read_index(create_zip(viewer_client, project))

    texts = re.findall(r'<(?:h2|p class="caption")>([^<]+)', page)
    assert texts[:4] == ["Before", "before shot", "After", "after shot"]


def test_tiles_marker_in_a_name_stays_text(viewer_client, project):
    create_timed_capture(project, area=TILES_MARKER)

    assert html.escape(TILES_MARKER) in read_index(create_zip(viewer_client, project))
