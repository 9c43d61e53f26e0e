from tests.captures.factories import UploadedCaptureFactory
from tests.projects.factories import ProjectFactory
from tests.replies import get_error
from tests.sharing.factories import ShareLinkFactory, create_selection_link
from tests.sharing.pages import list_thumbnail_ids


def test_link_of_each_project_shows_only_its_own_captures(
    request_merge, source_project, target_project, client
):
    captures = [
        UploadedCaptureFactory(project=project) for project in (source_project, target_project)
    ]
    links = [ShareLinkFactory(project=project) for project in (source_project, target_project)]

    request_merge(source_project, target_project)

    visible_ids = [list_thumbnail_ids(client.get(f"/g/{link.slug}")) for link in links]
    assert visible_ids == [[str(capture.id)] for capture in captures]


def test_link_of_the_target_hides_an_address_filled_from_the_source(
    request_merge, source_project, client
):
    target_project = ProjectFactory(team=source_project.team, address="")
    link = ShareLinkFactory(project=target_project)

    request_merge(source_project, target_project)

    assert source_project.address not in client.get(f"/g/{link.slug}").text


def test_new_link_for_the_source_returns_404(
    request_merge, source_project, target_project, member_client
):
    request_merge(source_project, target_project)

    response = member_client.post("/links", {"projectId": source_project.id, "all": True})

    assert get_error(response) == (404, "not_found")


def test_capture_moved_out_of_a_link_does_not_return(
    request_merge, source_project, target_project, client
):
    link = create_selection_link(source_project, [UploadedCaptureFactory(project=target_project)])

    request_merge(source_project, target_project)

    assert "No photos here yet" in client.get(f"/g/{link.slug}").text


def test_moved_link_does_not_name_the_target(request_merge, source_project, target_project, client):
    link = ShareLinkFactory(project=source_project)

    request_merge(source_project, target_project)

    page = client.get(f"/g/{link.slug}").text
    assert target_project.name not in page
    assert target_project.address not in page
