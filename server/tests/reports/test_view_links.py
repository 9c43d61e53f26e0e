import pytest
from django.utils import timezone

from reports.view_links import VIEW_LINK_LIFETIME
from tests.reports.factories import ReadyReportFactory


@pytest.fixture
def view_url(viewer_client, project):
    report = ReadyReportFactory(project=project)
    return viewer_client.get(f"/reports/{report.id}/view-link").json()["url"]


def test_link_shows_the_pdf_inline(anonymous_client, view_url):
    response = anonymous_client.get(view_url)

    assert response["Content-Disposition"] == 'inline; filename="Roof damage.pdf"'


def test_link_expires(anonymous_client, view_url, time_machine):
    time_machine.move_to(timezone.now() + VIEW_LINK_LIFETIME)

    assert anonymous_client.get(view_url).status_code == 410


def test_altered_link_returns_410(anonymous_client, view_url):
    assert anonymous_client.get(f"{view_url}x").status_code == 410


def test_link_ends_when_its_requester_leaves(anonymous_client, viewer, view_url):
    viewer.delete()

    assert anonymous_client.get(view_url).status_code == 410
