import uuid

import pytest
from django.utils import timezone

from changes.services import record_change
from tests.captures.factories import UploadedCaptureFactory
from tests.checklists.factories import ChecklistTemplateFactory
from tests.exports.factories import ReadyExportJobFactory
from tests.projects.factories import ProjectFactory
from tests.queries import count_queries
from tests.reports.factories import ReadyReportFactory
from tests.sharing.factories import create_selection_link
from tests.tags.factories import create_capture_tag
from tests.teams.factories import InviteFactory, MembershipFactory


def create_tag(admin, project):
    create_capture_tag(admin, UploadedCaptureFactory(project=project), uuid.uuid4().hex[:8])


def create_link(admin, project):
    create_selection_link(project, [UploadedCaptureFactory(project=project)])


ROW_FACTORIES_BY_PATH = {
    "/checklist-templates": lambda admin, project: ChecklistTemplateFactory(team=admin.team),
    "/exports": lambda admin, project: ReadyExportJobFactory(
        membership=admin, scope="project", project=project
    ),
    "/invites": lambda admin, project: InviteFactory(team=admin.team),
    "/links": create_link,
    "/members": lambda admin, project: MembershipFactory(team=admin.team),
    "/projects": lambda admin, project: ProjectFactory(team=admin.team, created_by=admin.user),
    "/reports": lambda admin, project: ReadyReportFactory(project=project),
    "/tags": create_tag,
    "/trash": lambda admin, project: UploadedCaptureFactory(
        project=project, deleted_at=timezone.now()
    ),
}


@pytest.mark.parametrize("path", ROW_FACTORIES_BY_PATH)
def test_list_query_count_is_constant(path, admin, admin_client, project):
    create_row = ROW_FACTORIES_BY_PATH[path]
    # A team's first write also creates its change counter.
    record_change(project)
    create_row(admin, project)
    expected_count = count_queries(admin_client.get, path)

    for _ in range(4):
        create_row(admin, project)

    assert count_queries(admin_client.get, path) == expected_count
    assert len(admin_client.get(path).json()["results"]) >= 5
