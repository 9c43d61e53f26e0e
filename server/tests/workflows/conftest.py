import pytest

from tests.projects.factories import ProjectFactory


@pytest.fixture
def source(team):
    return ProjectFactory(team=team, name="Duplicate", address="9 Source Road")


@pytest.fixture
def target(team):
    return ProjectFactory(team=team, name="Original", address="12 Target Street")


@pytest.fixture
def request_merge(admin_client):
    def post_merge(source, target):
        return admin_client.post(f"/projects/{source.id}/merge", {"targetProjectId": target.id})

    return post_merge
