from functools import partial

import pytest
from django.core.files.storage import storages
from django.utils import translation

from common import jobs
from config.settings import backends
from teams.models import Role
from tests.clients import CommittingClient, create_team_client
from tests.projects.factories import ProjectFactory
from tests.teams.factories import MembershipFactory, TeamFactory


@pytest.fixture(autouse=True)
def _enable_database(db):
    """Gives every test the database."""


@pytest.fixture(autouse=True)
def _publish_synchronously(monkeypatch):
    monkeypatch.setattr(jobs.publish_executor, "submit", lambda function: function())


@pytest.fixture(autouse=True)
def _reset_language():
    """A request's language stays active in its thread."""
    translation.deactivate()


@pytest.fixture(autouse=True)
def storage(settings):
    fake_backend = {"BACKEND": "tests.storage_fake.FakeStorage"}
    settings.STORAGES = {**settings.STORAGES, "default": fake_backend}
    return storages["default"]


@pytest.fixture
def disk_storage(storage, settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    settings.STORAGES = {**settings.STORAGES, "default": backends.DISK_STORAGE}
    return storages["default"]


@pytest.fixture
def run_commit_hooks(django_capture_on_commit_callbacks):
    return partial(django_capture_on_commit_callbacks, execute=True)


@pytest.fixture
def team():
    return TeamFactory()


@pytest.fixture
def admin(team):
    return MembershipFactory(team=team, user=team.owner, role=Role.ADMIN)


@pytest.fixture
def member(team):
    return MembershipFactory(team=team, role=Role.MEMBER)


@pytest.fixture
def viewer(team):
    return MembershipFactory(team=team, role=Role.VIEWER)


@pytest.fixture
def project(team):
    return ProjectFactory(team=team)


@pytest.fixture
def anonymous_client():
    return CommittingClient()


@pytest.fixture
def admin_client(admin):
    return create_team_client(admin)


@pytest.fixture
def member_client(member):
    return create_team_client(member)


@pytest.fixture
def viewer_client(viewer):
    return create_team_client(viewer)


@pytest.fixture
def outsider_client():
    """The admin of another team, who sends that team's X-Team-Id."""
    return create_team_client(MembershipFactory(role=Role.ADMIN))
