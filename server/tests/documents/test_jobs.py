"""The job mechanism that reports and exports share."""

import pytest
from django.db import OperationalError
from django.utils import timezone

from captures.models import Capture
from common.leases import STALL_TIMEOUT
from config.celery import app as celery_app
from documents.models import JobState
from documents.runner import run_job
from exports.tasks import generate_export_task
from reports.models import Report
from reports.services import generate_report
from reports.tasks import generate_report_task, requeue_stalled_reports_task
from tests.mediafiles.factories import store_team_file
from tests.reports.factories import ReadyReportFactory, ReportFactory


def read_outcome(report):
    report.refresh_from_db()
    return report.state, report.failure_reason


def create_stalled_report(**fields):
    return ReportFactory(available_at=timezone.now() - STALL_TIMEOUT, **fields)


@pytest.mark.parametrize("task", [generate_report_task, generate_export_task], ids=["pdf", "zip"])
def test_job_is_routed_to_the_slow_queue(task):
    assert celery_app.amqp.router.route({}, task.name, task_type=task)["queue"].name == "slow"


def test_repeated_task_stores_no_second_file(storage):
    report = ReportFactory()
    generate_report(report_id=report.id)
    expected_keys = set(storage.contents)

    generate_report(report_id=report.id)

    assert set(storage.contents) == expected_keys


def test_progress_is_stored_while_the_job_runs():
    report = ReportFactory()
    stored_progress = []

    def build_file(job, report_progress):
        report_progress(0.4)
        stored_progress.append(Report.objects.get().progress)
        return {}

    run_job(jobs=Report.objects.all(), job_id=report.id, build_file=build_file)

    assert stored_progress == [0.4]


def test_deleted_job_stops_at_its_next_heartbeat():
    report = ReportFactory()
    completed_steps = []

    def build_file(job, report_progress):
        Report.objects.all().delete()
        report_progress(0.4)
        completed_steps.append("after heartbeat")

    run_job(jobs=Report.objects.all(), job_id=report.id, build_file=build_file)

    assert completed_steps == []


def test_file_of_a_job_deleted_while_running_is_removed(storage, run_commit_hooks):
    report = ReportFactory()
    storage_key = store_team_file(report.team, b"%PDF")

    def build_file(job, report_progress):
        Report.objects.all().delete()
        return {"storage_key": storage_key}

    with run_commit_hooks():
        run_job(jobs=Report.objects.all(), job_id=report.id, build_file=build_file)

    assert not storage.exists(storage_key)


def test_database_outage_leaves_the_job_to_be_requeued():
    report = ReportFactory()

    def build_file(job, report_progress):
        raise OperationalError("connection lost")

    with pytest.raises(OperationalError):
        run_job(jobs=Report.objects.all(), job_id=report.id, build_file=build_file)

    assert read_outcome(report) == ("running", "")


def test_broken_storage_fails_the_job(storage):
    report = ReportFactory()
    storage.is_broken = True

    generate_report(report_id=report.id)

    assert read_outcome(report) == ("failed", "storage_unavailable")


def test_missing_photo_fails_the_job(storage):
    report = ReportFactory()
    storage.contents.clear()

    generate_report(report_id=report.id)

    assert read_outcome(report) == ("failed", "file_unreadable")


def test_capture_marked_team_only_while_queued_is_not_printed():
    report = ReportFactory()
    Capture.objects.update(is_internal=True)

    generate_report(report_id=report.id)

    assert read_outcome(report) == ("failed", "no_photos")


@pytest.mark.parametrize("state", [JobState.QUEUED, JobState.RUNNING])
def test_stalled_job_is_run_again(run_commit_hooks, state):
    report = create_stalled_report(state=state)

    with run_commit_hooks():
        requeue_stalled_reports_task()

    assert read_outcome(report) == ("ready", "")


def test_job_with_a_recent_heartbeat_keeps_running(run_commit_hooks):
    report = ReportFactory(state=JobState.RUNNING)

    with run_commit_hooks():
        requeue_stalled_reports_task()

    assert read_outcome(report) == ("running", "")


def test_job_that_stalls_on_every_attempt_fails(run_commit_hooks):
    report = create_stalled_report(state=JobState.RUNNING, attempt_count=Report.max_attempt_count)

    with run_commit_hooks():
        requeue_stalled_reports_task()

    assert read_outcome(report) == ("failed", "interrupted")


def test_retry_runs_a_failed_job(member_client, project):
    report = ReportFactory(project=project, state=JobState.FAILED, failure_reason="interrupted")

    member_client.post(f"/reports/{report.id}/retry")

    assert read_outcome(report) == ("ready", "")


def test_retry_keeps_the_file_of_a_ready_job(member_client, project):
    report = ReadyReportFactory(project=project)

    member_client.post(f"/reports/{report.id}/retry")

    assert Report.objects.get().storage_key == report.storage_key


def test_lost_preview_does_not_fail_the_job(storage):
    report = ReportFactory()
    storage.delete(Capture.objects.get().preview_key)

    generate_report(report_id=report.id)

    assert read_outcome(report) == ("ready", "")


def test_undecodable_photo_does_not_fail_the_job(storage):
    report = ReportFactory()
    Capture.objects.update(preview_key="")
    storage.contents[Capture.objects.get().storage_key] = b"damaged"

    generate_report(report_id=report.id)

    assert read_outcome(report) == ("ready", "")
