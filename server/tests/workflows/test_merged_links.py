from tests.captures.factories import UploadedCaptureFactory
from tests.projects.factories import ProjectFactory
from tests.replies import get_error
from tests.sharing.factories import ShareLinkFactory
from tests.sharing.pages import list_thumbnail_ids


def test_link_of_each_project_shows_only_its_own_captures(request_merge, source, target, client):
    captures = [UploadedCaptureFactory(project=project) for project in (source, target)]
    links = [ShareLinkFactory(project=project) for project in (source, target)]

    request_merge(source, target)

    visible_ids = [list_thumbnail_ids(client.get(f"/g/{link.slug}")) for link in links]
    assert visible_ids == [[str(capture.id)] for capture in captures]


def test_link_of_the_target_hides_an_address_filled_from_the_source(request_merge, source, client):
    target = ProjectFactory(team=source.team, address="")
    link = ShareLinkFactory(project=target)

    request_merge(source, target)

    assert source.address not in client.get(f"/g/{link.slug}").text


def test_new_link_for_the_source_returns_404(request_merge, source, target, member_client):
    request_merge(source, target)

    response = member_client.post("/links", {"projectId": source.id, "all": True})

    assert get_error(response) == (404, "not_found")
