import pytest

from tests.projects.factories import ProjectFactory


@pytest.fixture
def source_project(team):
    return ProjectFactory(team=team, name="Duplicate", address="9 Source Road")


@pytest.fixture
def target_project(team):
    return ProjectFactory(team=team, name="Other customer", address="12 Target Street")


@pytest.fixture
def request_merge(admin_client):
    def post_merge(source_project, target_project):
        return admin_client.post(
            f"/projects/{source_project.id}/merge", {"targetProjectId": target_project.id}
        )

    return post_merge
