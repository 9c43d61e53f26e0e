from datetime import timedelta

import pytest
from django.utils import timezone

from common.models import apply_changes
from exports.models import ExportJob
from exports.tasks import delete_obsolete_exports_task
from tests.exports.archives import post_export
from tests.mediafiles.transfers import read_body
from tests.teams.factories import MembershipFactory


@pytest.fixture
def export(viewer_client, project):
    post_export(viewer_client, project)
    return ExportJob.objects.get()


def test_link_downloads_the_zip_with_no_account(anonymous_client, export, storage):
    response = anonymous_client.get(export.url)

    assert read_body(response) == storage.contents[export.storage_key]


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=6, hours=23), 200), (timedelta(days=7), 410)]
)
def test_link_lasts_7_days(anonymous_client, export, time_machine, age, expected_status):
    time_machine.move_to(timezone.now() + age)

    assert anonymous_client.head(export.url).status_code == expected_status


def test_expired_file_returns_410_to_its_requester(viewer_client, export):
    apply_changes(export, {"expires_at": timezone.now()})

    assert viewer_client.get(f"/exports/{export.id}/file").status_code == 410


def test_unknown_link_shows_the_unavailable_page(anonymous_client):
    response = anonymous_client.get("/e/unknown")

    assert "This link is no longer available." in response.text


def test_link_ends_when_its_requester_is_removed(anonymous_client, admin_client, viewer, export):
    admin_client.delete(f"/members/{viewer.user_id}")

    assert anonymous_client.get(export.url).status_code == 410


def test_rejoining_does_not_restore_the_link(anonymous_client, admin_client, viewer, export):
    admin_client.delete(f"/members/{viewer.user_id}")

    MembershipFactory(team=viewer.team, user=viewer.user)

    assert anonymous_client.get(export.url).status_code == 410


def test_link_ends_when_its_project_is_deleted(anonymous_client, admin_client, project, export):
    admin_client.delete(f"/projects/{project.id}")

    assert anonymous_client.get(export.url).status_code == 410


def test_link_ends_when_the_export_is_deleted(anonymous_client, viewer_client, export):
    viewer_client.delete(f"/exports/{export.id}")

    assert anonymous_client.get(export.url).status_code == 410


@pytest.mark.parametrize(
    ("age", "is_kept"), [(timedelta(days=6), True), (timedelta(days=7), False)]
)
def test_clean_up_removes_the_file_at_expiry(
    export, storage, time_machine, run_commit_hooks, age, is_kept
):
    time_machine.move_to(timezone.now() + age)

    with run_commit_hooks():
        delete_obsolete_exports_task()

    assert storage.exists(export.storage_key) == is_kept


def test_clean_up_removes_the_file_of_a_former_member(viewer, export, storage, run_commit_hooks):
    viewer.delete()

    with run_commit_hooks():
        delete_obsolete_exports_task()

    assert not storage.exists(export.storage_key)
