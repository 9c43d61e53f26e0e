import pytest
from django.utils import timezone

from common.models import apply_changes
from mediafiles.storage import save_bytes
from sharing.gallery.access import GalleryView
from sharing.gallery.urls import urlpatterns
from tests.captures.factories import CaptureFactory, UploadedCaptureFactory
from tests.mediafiles.samples import build_image
from tests.sharing.factories import create_selection_link
from tests.sharing.pages import fetch_archive, submit_password
from tests.withdrawals import WITHDRAWING_FIELDS, withdraw_capture

CAPTURE_PATHS = ["/media/{id}/thumbnail", "/media/{id}/preview", "/download/{id}/original"]


@pytest.fixture(params=["", "/check", "/logo", "/zip", *CAPTURE_PATHS])
def route_url(request, team, locked_link, capture):
    save_bytes("logo.png", build_image(image_format="PNG"))
    apply_changes(team, {"logo_key": "logo.png"})
    return f"/g/{locked_link.slug}{request.param.format(id=capture.id)}"


@pytest.fixture
def unlocked_client(client, locked_link):
    submit_password(client, locked_link)
    return client


def assert_capture_is_unreachable(client, link, capture):
    assert str(capture.id) not in client.get(f"/g/{link.slug}").text
    assert not any(capture.caption in name for name in fetch_archive(client, link).namelist())
    for path in CAPTURE_PATHS:
        assert client.get(f"/g/{link.slug}{path.format(id=capture.id)}").status_code == 404


def test_every_public_route_inherits_the_access_check():
    assert all(issubclass(pattern.callback.view_class, GalleryView) for pattern in urlpatterns)


def test_locked_route_asks_for_the_password(client, route_url):
    assert 'type="password"' in client.get(route_url).text


def test_password_unlocks_the_route(unlocked_client, route_url):
    response = unlocked_client.get(route_url)

    assert response.status_code == 200
    assert response.streaming or 'type="password"' not in response.text


def test_revoked_link_returns_410_to_an_unlocked_browser(unlocked_client, locked_link, route_url):
    apply_changes(locked_link, {"revoked_at": timezone.now()})

    response = unlocked_client.get(route_url)

    assert response.status_code == 410
    assert "This link is no longer available." in response.text


def test_expired_link_returns_410_to_an_unlocked_browser(unlocked_client, locked_link, route_url):
    apply_changes(locked_link, {"expires_at": timezone.now()})

    assert unlocked_client.get(route_url).status_code == 410


def test_new_password_locks_out_an_unlocked_browser(
    unlocked_client, member_client, locked_link, route_url
):
    member_client.patch(f"/links/{locked_link.id}", {"password": "secret2"})

    assert 'type="password"' in unlocked_client.get(route_url).text


def test_response_cannot_be_reused_without_a_new_check(unlocked_client, route_url):
    cache_control = unlocked_client.get(route_url).headers["Cache-Control"]

    assert cache_control in ("private, no-store", "private, no-cache")


def test_response_forbids_indexing_and_referrers(unlocked_client, route_url):
    headers = unlocked_client.get(route_url).headers

    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_link_of_a_trashed_project_returns_410(client, link, project):
    apply_changes(project, {"deleted_at": timezone.now()})

    assert client.get(f"/g/{link.slug}").status_code == 410


def test_unknown_slug_returns_404(client):
    assert client.get("/g/unknown").status_code == 404


@pytest.mark.parametrize("field_name", WITHDRAWING_FIELDS)
@pytest.mark.parametrize("is_whole_project", [True, False])
def test_internal_deleted_or_moved_capture_leaves_the_link(
    client, team, project, link, capture, field_name, is_whole_project
):
    link = link if is_whole_project else create_selection_link(project, [capture])

    withdraw_capture(capture, field_name)

    assert_capture_is_unreachable(client, link, capture)


def test_unselected_capture_is_unreachable(client, project, capture):
    link = create_selection_link(project, [UploadedCaptureFactory(project=project)])

    assert_capture_is_unreachable(client, link, capture)


def test_pending_capture_is_unreachable(client, project, link):
    assert_capture_is_unreachable(client, link, CaptureFactory(project=project, caption="Pending"))
