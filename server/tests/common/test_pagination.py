import pytest
from django.utils import timezone

from tests.projects.factories import ProjectFactory


def test_rows_with_one_timestamp_appear_once_across_pages(viewer_client, team):
    projects = ProjectFactory.create_batch(4, team=team, created_at=timezone.now())

    first_page = viewer_client.get("/projects?limit=2").json()
    second_page = viewer_client.get(f"/projects?limit=2&cursor={first_page['nextCursor']}").json()

    listed_ids = [result["id"] for result in first_page["results"] + second_page["results"]]
    assert listed_ids == sorted((str(project.id) for project in projects), reverse=True)


def test_full_last_page_has_no_cursor(viewer_client, project):
    assert viewer_client.get("/projects?limit=1").json()["nextCursor"] is None


@pytest.mark.parametrize(("name", "value"), [("cursor", "é"), ("limit", 0), ("limit", 201)])
def test_invalid_parameter_is_named(viewer_client, name, value):
    assert list(viewer_client.get("/projects", {name: value}).json()["fields"]) == [name]
