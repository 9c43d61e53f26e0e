import uuid

from django.utils import timezone

from common.leases import STALL_TIMEOUT
from documents.models import JobState
from exports.models import ExportJob
from exports.services import MAX_UNFINISHED_EXPORT_COUNT
from exports.tasks import requeue_stalled_exports_task
from tests.exports.archives import create_timed_capture, post_export
from tests.exports.factories import ExportJobFactory, ReadyExportJobFactory


def create_export(client, project, **fields):
    export_id = post_export(client, project, **fields).json()["id"]
    return client.get(f"/exports/{export_id}").json()


def test_new_export_is_queued(viewer_client, project):
    response = post_export(viewer_client, project)

    assert (response.status_code, response.json()["state"]) == (201, "queued")


def test_export_becomes_ready(viewer_client, project):
    create_timed_capture(project)

    export = create_export(viewer_client, project)

    assert (export["state"], export["progress"], export["captureCount"]) == ("ready", 1, 1)


def test_export_counts_the_team_only_captures_left_out(viewer_client, project):
    create_timed_capture(project, is_internal=True)

    assert create_export(viewer_client, project)["excludedInternalCount"] == 1


def test_capture_uploaded_before_the_job_ran_is_not_excluded(viewer_client, project):
    capture = create_timed_capture(project)
    pending_captures = [{"id": str(capture.id), "takenAt": capture.taken_at.isoformat()}]

    export = create_export(viewer_client, project, pendingCaptures=pending_captures)

    assert export["excludedCaptures"] == []


def test_repeated_id_returns_the_stored_export(viewer_client, project):
    export_id = str(uuid.uuid4())
    post_export(viewer_client, project, id=export_id)

    response = post_export(viewer_client, project, id=export_id)

    assert (response.status_code, ExportJob.objects.count()) == (200, 1)


def test_project_scope_needs_a_project(viewer_client):
    response = viewer_client.post("/exports", {"scope": "project"})

    assert response.json()["fields"] == {"projectId": ["required"]}


def test_scope_all_refuses_a_project(viewer_client, project):
    response = post_export(viewer_client, project, scope="all")

    assert response.json()["fields"] == {"projectId": ["invalid"]}


def test_project_of_another_team_returns_404(outsider_client, project):
    assert post_export(outsider_client, project).status_code == 404


def test_unfinished_exports_are_limited(viewer_client, viewer):
    ExportJobFactory.create_batch(MAX_UNFINISHED_EXPORT_COUNT, membership=viewer)

    assert post_export(viewer_client).json()["code"] == "too_many_exports"


def test_list_holds_only_the_callers_exports(admin_client, admin, viewer):
    own_export = ExportJobFactory(membership=admin)
    ExportJobFactory(membership=viewer)

    results = admin_client.get("/exports").json()["results"]

    assert [result["id"] for result in results] == [str(own_export.id)]


def test_file_of_a_teammates_export_returns_404(admin_client, viewer):
    export = ReadyExportJobFactory(membership=viewer)

    assert admin_client.get(f"/exports/{export.id}/file").status_code == 404


def test_export_counts_its_missing_files(viewer_client, project, storage):
    storage.delete(create_timed_capture(project).storage_key)

    export = create_export(viewer_client, project)

    assert (export["state"], export["captureCount"], export["missingFileCount"]) == ("ready", 0, 1)


def test_storage_outage_fails_the_export(viewer_client, project, storage):
    create_timed_capture(project)
    storage.is_broken = True

    export = create_export(viewer_client, project)

    assert (export["state"], export["failureReason"]) == ("failed", "storage_unavailable")


def test_retry_runs_a_failed_export(viewer_client, viewer):
    export = ExportJobFactory(membership=viewer, state=JobState.FAILED)

    viewer_client.post(f"/exports/{export.id}/retry")

    assert ExportJob.objects.get().state == JobState.READY


def test_stalled_export_is_run_again(run_commit_hooks):
    ExportJobFactory(state=JobState.RUNNING, available_at=timezone.now() - STALL_TIMEOUT)

    with run_commit_hooks():
        requeue_stalled_exports_task()

    assert ExportJob.objects.get().state == JobState.READY
