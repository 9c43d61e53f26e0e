import pytest
from django.utils import timezone

from captures.models import Capture
from reports.view_links import VIEW_LINK_LIFETIME
from tests.captures.factories import UploadedCaptureFactory
from tests.replies import get_error
from tests.reports.factories import ReadyReportFactory, ReportFactory
from tests.withdrawals import WITHDRAWING_FIELDS, withdraw_capture


@pytest.fixture
def view_url(viewer_client, project):
    report = ReadyReportFactory(project=project)
    return viewer_client.get(f"/reports/{report.id}/view-link").json()["url"]


@pytest.fixture
def outdated_report(project):
    capture = UploadedCaptureFactory(project=project, is_internal=True)
    return ReadyReportFactory(project=project, capture_ids=[capture.id])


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


@pytest.mark.parametrize("field_name", WITHDRAWING_FIELDS)
def test_link_ends_when_a_photo_is_withdrawn(anonymous_client, view_url, field_name):
    withdraw_capture(Capture.objects.get(), field_name)

    assert anonymous_client.get(view_url).status_code == 410


def test_outdated_report_gets_no_link(viewer_client, outdated_report):
    response = viewer_client.get(f"/reports/{outdated_report.id}/view-link")

    assert get_error(response) == (409, "report_outdated")


def test_outdated_report_is_marked(viewer_client, outdated_report):
    assert viewer_client.get(f"/reports/{outdated_report.id}").json()["hasWithdrawnContent"]


def test_team_still_downloads_an_outdated_report(viewer_client, outdated_report):
    assert viewer_client.get(f"/reports/{outdated_report.id}/file").status_code == 200


def test_link_to_an_unfinished_report_returns_410(anonymous_client, viewer_client, project):
    report = ReportFactory(project=project)
    view_url = viewer_client.get(f"/reports/{report.id}/view-link").json()["url"]

    assert anonymous_client.get(view_url).status_code == 410
