import pytest

from tests.captures.factories import CaptureFactory


def get_status(client, capture, variant):
    return client.get(f"/captures/{capture.id}/file", {"variant": variant}).status_code


def test_pending_capture_has_no_file(member_client, project):
    assert get_status(member_client, CaptureFactory(project=project), "original") == 404


@pytest.mark.parametrize("variant", ["annotated", "playback"])
def test_variant_that_does_not_exist_returns_404(member_client, capture, variant):
    assert get_status(member_client, capture, variant) == 404


def test_unknown_variant_returns_400(member_client, capture):
    assert get_status(member_client, capture, "huge") == 400


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
def test_file_of_another_team_returns_404(outsider_client, capture, variant):
    assert get_status(outsider_client, capture, variant) == 404


def test_file_in_a_deleted_project_returns_404(admin_client, capture):
    admin_client.delete(f"/projects/{capture.project_id}")

    assert get_status(admin_client, capture, "original") == 404


def test_original_in_the_trash_returns_404(member_client, capture):
    member_client.delete(f"/captures/{capture.id}")

    assert get_status(member_client, capture, "original") == 404


def test_thumbnail_in_the_trash_is_for_those_who_may_restore_it(
    member_client, viewer_client, capture
):
    member_client.delete(f"/captures/{capture.id}")

    assert get_status(member_client, capture, "thumbnail") == 200
    assert get_status(viewer_client, capture, "thumbnail") == 404
