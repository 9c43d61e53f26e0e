import pytest

from tests.captures.factories import UploadedCaptureFactory
from tests.replies import get_error
from tests.sharing.factories import ShareLinkFactory
from tests.sharing.pages import list_thumbnail_ids


@pytest.fixture
def frozen_link(admin_client, member_client, member, link, capture):
    member_client.get(f"/links/{link.id}")
    admin_client.delete(f"/members/{member.user_id}")
    return link


def fetch_is_frozen(client, link_id):
    return client.get(f"/links/{link_id}").json()["isFrozen"]


def test_frozen_link_keeps_its_captures_and_gains_none(client, project, frozen_link, capture):
    UploadedCaptureFactory(project=project)

    assert list_thumbnail_ids(client.get(f"/g/{frozen_link.slug}")) == [str(capture.id)]


@pytest.mark.parametrize("path", ["/members/{member.user_id}", "/me"])
def test_link_freezes_when_its_creator_leaves(admin_client, member_client, member, project, path):
    link_id = member_client.post("/links", {"projectId": project.id, "all": True}).json()["id"]

    member_client.delete(path.format(member=member))

    assert fetch_is_frozen(admin_client, link_id)


def test_link_that_a_removed_member_listed_freezes(admin_client, member_client, member, link):
    member_client.get("/links")

    admin_client.delete(f"/members/{member.user_id}")

    assert fetch_is_frozen(admin_client, link.id)


def test_link_that_a_removed_member_never_received_stays_live(admin_client, member, link):
    admin_client.delete(f"/members/{member.user_id}")

    assert not fetch_is_frozen(admin_client, link.id)


def test_link_that_a_removed_viewer_listed_stays_live(admin_client, viewer_client, viewer, link):
    viewer_client.get("/links")

    admin_client.delete(f"/members/{viewer.user_id}")

    assert not fetch_is_frozen(admin_client, link.id)


def test_link_in_another_team_of_the_member_stays_live(admin_client, member):
    link = ShareLinkFactory()
    link.disclosed_to.add(member.user)

    admin_client.delete(f"/members/{member.user_id}")

    link.refresh_from_db()
    assert not link.is_frozen


def test_frozen_link_cannot_cover_the_whole_project(admin_client, frozen_link):
    response = admin_client.patch(f"/links/{frozen_link.id}", {"all": True})

    assert get_error(response) == (409, "link_frozen")


def test_frozen_link_takes_no_further_capture(admin_client, project, frozen_link):
    body = {"captureIds": [UploadedCaptureFactory(project=project).id]}

    assert get_error(admin_client.patch(f"/links/{frozen_link.id}", body)) == (409, "link_frozen")


def test_frozen_link_takes_a_password(admin_client, frozen_link):
    response = admin_client.patch(f"/links/{frozen_link.id}", {"password": "secret1"})

    assert response.json()["hasPassword"]
