from unittest.mock import patch

import pytest
from django.db import DatabaseError
from django.utils import timezone

from captures.changes import record_capture_change
from changes.services import record_change
from library.models import ProjectEntry
from projects.models import Project
from sharing.models import ShareLink
from tests.activity.factories import ActivityFactory
from tests.attachments.factories import UploadedAttachmentFactory
from tests.captures.factories import CaptureFactory, UploadedCaptureFactory
from tests.checklists.factories import ChecklistFactory, ChecklistItemFactory
from tests.exports.factories import ExportJobFactory, ReadyExportJobFactory
from tests.projects.factories import ProjectFactory
from tests.queries import count_queries
from tests.replies import get_error
from tests.reports.factories import ReadyReportFactory, ReportFactory
from tests.sharing.factories import ShareLinkFactory
from workflows.project_merge import SYNCED_MODELS, UNSYNCED_MODELS, merge_projects


@pytest.mark.parametrize(
    "factory",
    [
        CaptureFactory,
        UploadedCaptureFactory,
        ChecklistFactory,
        ActivityFactory,
        UploadedAttachmentFactory,
        ShareLinkFactory,
        ReadyReportFactory,
    ],
)
def test_merge_moves_each_kind_of_row(request_merge, source_project, target_project, factory):
    row = factory(project=source_project)

    request_merge(source_project, target_project)

    row.refresh_from_db()
    assert row.project_id == target_project.id


def test_merge_covers_every_model_that_deleting_the_source_would_cascade_to():
    relations = Project._meta.get_fields(include_hidden=True)
    dependent_models = {field.related_model for field in relations if not field.concrete}

    assert dependent_models <= {*SYNCED_MODELS, *UNSYNCED_MODELS, ShareLink, ProjectEntry}


def test_export_of_the_source_still_downloads(
    request_merge, source_project, target_project, admin, admin_client
):
    export = ReadyExportJobFactory(membership=admin, scope="project", project=source_project)

    request_merge(source_project, target_project)

    assert admin_client.get(f"/exports/{export.id}/file").status_code == 200


def test_trashed_capture_is_restored_into_the_target(
    request_merge, source_project, target_project, admin_client
):
    capture = UploadedCaptureFactory(project=source_project, deleted_at=timezone.now())
    request_merge(source_project, target_project)

    response = admin_client.post(f"/captures/{capture.id}/restore")

    assert response.json()["projectId"] == str(target_project.id)


def test_photo_item_stays_done(request_merge, source_project, target_project, admin_client):
    item = ChecklistItemFactory(checklist__project=source_project)
    UploadedCaptureFactory(project=source_project, checklist_item_id=item.id)

    request_merge(source_project, target_project)

    assert admin_client.get(f"/checklists/{item.checklist_id}").json()["items"][0]["done"]


def test_before_and_after_photos_stay_paired(request_merge, source_project, target_project):
    before = UploadedCaptureFactory(project=source_project)
    after = UploadedCaptureFactory(project=source_project, before_capture_id=before.id)

    request_merge(source_project, target_project)

    after.refresh_from_db()
    assert after.before_capture_id == before.id


def test_library_lists_merged_captures_in_the_target(
    request_merge, source_project, target_project, admin_client
):
    capture = UploadedCaptureFactory(project=source_project)
    record_capture_change(capture)

    request_merge(source_project, target_project)

    results = admin_client.get(f"/library?projectId={target_project.id}").json()["results"]
    assert [result["id"] for result in results] == [str(capture.id)]


def test_target_counts_the_captures_of_both(request_merge, source_project, target_project):
    UploadedCaptureFactory(project=source_project)
    UploadedCaptureFactory(project=target_project)

    assert request_merge(source_project, target_project).json()["captureCount"] == 2


def test_empty_fields_of_the_target_are_filled(request_merge, team):
    source_project = ProjectFactory(team=team, claim_number="27-1", lat=41.5, lng=-87.5)
    target_project = ProjectFactory(team=team, claim_number="", lat=None, lng=None)

    reply = request_merge(source_project, target_project).json()

    assert (reply["claimNumber"], reply["lat"], reply["lng"]) == ("27-1", 41.5, -87.5)


def test_filled_fields_of_the_target_are_kept(request_merge, team):
    source_project = ProjectFactory(team=team, claim_number="27-1", lat=41.5, lng=-87.5)
    target_project = ProjectFactory(team=team, claim_number="27-2", lat=51.5, lng=0)

    reply = request_merge(source_project, target_project).json()

    assert (reply["claimNumber"], reply["lat"], reply["lng"]) == ("27-2", 51.5, 0)


def test_conflicting_details_and_notes_of_the_source_join_the_notes(request_merge, team):
    source_project = ProjectFactory(team=team, address="", claim_number="27-1", notes="Dog in yard")
    target_project = ProjectFactory(team=team, claim_number="27-2", notes="Gate code 4471")

    reply = request_merge(source_project, target_project).json()

    assert reply["notes"] == "Gate code 4471\n27-1\nDog in yard"


def test_merge_with_too_many_notes_returns_409(request_merge, team):
    source_project = ProjectFactory(team=team, notes="a" * 1500)
    target_project = ProjectFactory(team=team, notes="b" * 1500)

    response = request_merge(source_project, target_project)

    assert (response.status_code, response.json()["code"]) == (409, "notes_too_long")


def test_source_is_not_in_the_trash(request_merge, source_project, target_project, admin_client):
    request_merge(source_project, target_project)

    assert admin_client.get("/trash").json()["projects"] == []


def test_repeated_merge_returns_the_unchanged_target(request_merge, source_project, target_project):
    first_reply = request_merge(source_project, target_project).json()

    assert request_merge(source_project, target_project).json() == first_reply


def test_merge_into_itself_returns_400(request_merge, source_project):
    assert get_error(request_merge(source_project, source_project)) == (400, "validation_error")


def test_merge_into_a_project_of_another_team_returns_404(request_merge, source_project):
    assert get_error(request_merge(source_project, ProjectFactory())) == (404, "not_found")


def test_merge_into_a_trashed_project_returns_409(request_merge, source_project, team):
    target_project = ProjectFactory(team=team, deleted_at=timezone.now())

    assert get_error(request_merge(source_project, target_project)) == (409, "project_deleted")


def test_merge_during_report_generation_returns_409(request_merge, source_project, target_project):
    ReportFactory(project=source_project)

    assert get_error(request_merge(source_project, target_project)) == (409, "project_busy")


def test_merge_during_an_export_of_all_projects_returns_409(
    request_merge, source_project, target_project, admin
):
    ExportJobFactory(membership=admin)

    assert get_error(request_merge(source_project, target_project)) == (409, "project_busy")


def test_failure_in_the_last_step_moves_nothing(source_project, target_project):
    capture = CaptureFactory(project=source_project)

    with patch.object(Project, "delete", side_effect=DatabaseError), pytest.raises(DatabaseError):
        merge_projects(
            team_id=source_project.team_id, source_id=source_project.id, target_id=target_project.id
        )

    capture.refresh_from_db()
    assert capture.project_id == source_project.id


def count_merge_queries(team, capture_count):
    source_project, target_project = ProjectFactory.create_batch(2, team=team)
    record_change(source_project)
    CaptureFactory.create_batch(capture_count, project=source_project)
    return count_queries(
        merge_projects, team_id=team.id, source_id=source_project.id, target_id=target_project.id
    )


def test_query_count_does_not_grow_with_the_captures(team):
    assert count_merge_queries(team, 20) == count_merge_queries(team, 2)
