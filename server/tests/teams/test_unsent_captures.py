from datetime import timedelta

from django.utils import timezone

from teams.models import UnsentCaptureCount
from teams.tasks import delete_expired_rows_task

PROJECT_ID = "01900000-0000-7000-8000-000000000001"
MONDAY = "2027-01-04T09:00:00Z"
TUESDAY = "2027-01-05T09:00:00Z"


def build_count(count, since=MONDAY):
    return {"projectId": PROJECT_ID, "count": count, "since": since}


def report_counts(client, projects, device_id="phone"):
    return client.put("/me/unsent-captures", {"deviceId": device_id, "projects": projects})


def test_teammate_pulls_the_reported_count(member_client, viewer_client):
    report_counts(member_client, [build_count(3)])

    [change] = viewer_client.get("/sync").json()["changes"]

    assert change["entity"]["unsentCaptures"] == [build_count(3)]


def test_two_devices_add_up_from_the_earliest_time(member_client):
    report_counts(member_client, [build_count(3, TUESDAY)])

    response = report_counts(member_client, [build_count(2, MONDAY)], device_id="tablet")

    assert response.json()["unsentCaptures"] == [build_count(5, MONDAY)]


def test_empty_report_clears_only_that_device(member_client):
    report_counts(member_client, [build_count(3)])
    report_counts(member_client, [build_count(2)], device_id="tablet")

    response = report_counts(member_client, [])

    assert response.json()["unsentCaptures"] == [build_count(2)]


def test_unchanged_report_keeps_the_version(member_client):
    first_response = report_counts(member_client, [build_count(3)])

    second_response = report_counts(member_client, [build_count(3)])

    assert second_response.json()["version"] == first_response.json()["version"]


def test_duplicate_project_is_refused(member_client):
    response = report_counts(member_client, [build_count(3), build_count(1)])

    assert response.json()["fields"] == {"projects": ["duplicate"]}


def test_counts_are_deleted_60_days_after_the_last_report(member_client, time_machine):
    report_counts(member_client, [build_count(3)])
    time_machine.move_to(timezone.now() + timedelta(days=61))

    delete_expired_rows_task()

    assert not UnsentCaptureCount.objects.exists()
