import uuid

import pytest

from activity.models import Activity, ActivityType
from reports.models import MAX_CAPTURE_COUNT, Report
from tests.captures.factories import CaptureFactory, UploadedCaptureFactory
from tests.reports.documents import post_report
from tests.reports.factories import ReadyReportFactory, ReportFactory

TAKEN_AT = "2027-01-08T09:40:00-06:00"


@pytest.fixture
def capture(project):
    return UploadedCaptureFactory(project=project)


def test_new_report_is_generating(member_client, capture):
    response = post_report(member_client, [capture])

    assert (response.status_code, response.json()["state"]) == (201, "generating")


def test_report_becomes_ready(member_client, capture):
    report_id = post_report(member_client, [capture]).json()["id"]

    report = member_client.get(f"/reports/{report_id}").json()

    assert (report["state"], report["progress"], report["pageCount"]) == ("ready", 1, 2)


def test_repeated_id_returns_the_stored_report(member_client, capture):
    report_id = str(uuid.uuid4())
    post_report(member_client, [capture], id=report_id)

    response = post_report(member_client, [capture], id=report_id)

    assert (response.status_code, Report.objects.count()) == (200, 1)


def test_capture_awaiting_its_file_is_excluded(member_client, project, capture):
    pending_capture = CaptureFactory(project=project)

    report = post_report(member_client, [capture, pending_capture]).json()

    assert report["excludedCaptureIds"] == [str(pending_capture.id)]
    assert report["captureIds"] == [str(capture.id)]


def test_capture_known_only_to_the_phone_is_excluded(member_client, capture):
    pending_captures = [{"id": str(uuid.uuid4()), "takenAt": TAKEN_AT}]

    report = post_report(member_client, [capture], pendingCaptures=pending_captures).json()

    assert report["excludedCaptures"] == pending_captures


def test_included_capture_is_not_also_excluded(member_client, capture):
    pending_captures = [{"id": str(capture.id), "takenAt": TAKEN_AT}]

    report = post_report(member_client, [capture], pendingCaptures=pending_captures).json()

    assert report["excludedCaptures"] == []


def test_team_only_capture_is_left_out_and_counted(member_client, project, capture):
    internal_capture = UploadedCaptureFactory(project=project, is_internal=True)

    report = post_report(member_client, [capture, internal_capture]).json()

    assert (report["captureIds"], report["excludedInternalCount"]) == ([str(capture.id)], 1)


def test_pending_team_only_capture_is_not_listed(member_client, project, capture):
    CaptureFactory(project=project, is_internal=True)

    report = post_report(member_client, [capture]).json()

    assert report["excludedCaptures"] == []


def test_report_with_no_uploaded_capture_is_refused(member_client, project):
    response = post_report(member_client, [CaptureFactory(project=project)])

    assert response.json()["fields"] == {"captureIds": ["no_photos"]}


def test_capture_of_another_team_is_refused(member_client, capture):
    response = post_report(member_client, [capture, UploadedCaptureFactory()])

    assert response.json()["fields"] == {"captureIds": ["not_found"]}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "  "),
        ("perPage", 3),
        ("region", "../"),
        ("captureIds", []),
        ("captureIds", [str(uuid.UUID(int=1))] * (MAX_CAPTURE_COUNT + 1)),
    ],
)
def test_invalid_field_is_refused(member_client, capture, field_name, value):
    response = post_report(member_client, [capture], **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_ready_report_appears_in_the_feed(member_client, member, capture):
    report_id = post_report(member_client, [capture]).json()["id"]

    activity = Activity.objects.get(type=ActivityType.REPORT_MADE)

    assert (str(activity.ref_id), activity.actor_id) == (report_id, member.user_id)


def test_list_holds_only_the_reports_of_the_project(viewer_client, team, project):
    report = ReportFactory(project=project)
    ReportFactory(project__team=team)

    results = viewer_client.get(f"/reports?projectId={project.id}").json()["results"]

    assert [result["id"] for result in results] == [str(report.id)]


def test_report_of_a_former_member_has_no_author_name(viewer_client, project):
    report = ReportFactory(project=project, author=None)

    assert viewer_client.get(f"/reports/{report.id}").json()["authorName"] is None


def test_unfinished_report_has_no_file(member_client, project):
    report = ReportFactory(project=project)

    assert member_client.get(f"/reports/{report.id}/file").status_code == 404


def test_file_of_another_team_returns_404(outsider_client, project):
    report = ReadyReportFactory(project=project)

    assert outsider_client.get(f"/reports/{report.id}/file").status_code == 404


@pytest.mark.parametrize(
    ("title", "expected_parameter"),
    [
        ("../x", 'filename="x.pdf"'),
        ("CON", 'filename="CON_.pdf"'),
        ("<script>", 'filename="script.pdf"'),
        ('Façade "A" 👍', "filename*=utf-8''Fa%C3%A7ade%20A%20%F0%9F%91%8D.pdf"),
    ],
)
def test_title_becomes_a_safe_download_name(viewer_client, project, title, expected_parameter):
    report = ReadyReportFactory(project=project, title=title)

    response = viewer_client.get(f"/reports/{report.id}/file")

    assert response["Content-Disposition"] == f"attachment; {expected_parameter}"


def test_deleting_a_report_removes_its_file(member_client, project, storage):
    report = ReadyReportFactory(project=project)

    member_client.delete(f"/reports/{report.id}")

    assert not storage.exists(report.storage_key)


def test_deleting_a_report_removes_its_feed_entry(member_client, capture):
    report_id = post_report(member_client, [capture]).json()["id"]

    member_client.delete(f"/reports/{report_id}")

    assert not Activity.objects.filter(type=ActivityType.REPORT_MADE).exists()
