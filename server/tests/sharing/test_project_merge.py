import pytest

from captures.models import Capture
from sharing.services.freezing import merge_share_links
from tests.captures.factories import UploadedCaptureFactory
from tests.projects.factories import ProjectFactory
from tests.sharing.factories import create_selection_link
from tests.sharing.pages import list_thumbnail_ids


@pytest.fixture
def other_project(team):
    return ProjectFactory(team=team, name="Other customer", address="9 Other Road")


def merge_projects(source_project, target_project):
    merge_share_links(source_project=source_project, target_project=target_project)
    Capture.objects.filter(project=source_project).update(project=target_project)
    source_project.delete()


def test_link_of_the_source_project_keeps_its_captures(
    client, project, other_project, link, capture
):
    UploadedCaptureFactory(project=other_project)

    merge_projects(project, other_project)

    assert list_thumbnail_ids(client.get(f"/g/{link.slug}")) == [str(capture.id)]


def test_link_of_the_target_project_gains_no_merged_capture(
    client, project, other_project, link, capture
):
    UploadedCaptureFactory(project=other_project)

    merge_projects(other_project, project)

    assert list_thumbnail_ids(client.get(f"/g/{link.slug}")) == [str(capture.id)]


def test_capture_moved_out_of_a_link_does_not_return(client, project, other_project, capture):
    moved_capture = UploadedCaptureFactory(project=other_project)
    link = create_selection_link(project, [capture, moved_capture])

    merge_projects(project, other_project)

    assert list_thumbnail_ids(client.get(f"/g/{link.slug}")) == [str(capture.id)]


def test_moved_link_does_not_name_the_target_project(client, project, other_project, link):
    merge_projects(project, other_project)

    page = client.get(f"/g/{link.slug}").text
    assert other_project.name not in page
    assert other_project.address not in page
