"""Covers the lists whose own app has no query-count test."""

import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from tests.captures.factories import UploadedCaptureFactory
from tests.checklists.factories import ChecklistTemplateFactory
from tests.clients import create_team_client
from tests.exports.factories import ReadyExportJobFactory
from tests.reports.factories import ReadyReportFactory
from tests.teams.factories import InviteFactory


def create_tag(admin, project):
    capture = UploadedCaptureFactory(project=project)
    create_team_client(admin).post(f"/captures/{capture.id}/tags", {"name": uuid.uuid4().hex[:8]})


ROW_FACTORIES_BY_PATH = {
    "/checklist-templates": lambda admin, project: ChecklistTemplateFactory(team=admin.team),
    "/exports": lambda admin, project: ReadyExportJobFactory(
        membership=admin, scope="project", project=project
    ),
    "/invites": lambda admin, project: InviteFactory(team=admin.team),
    "/reports": lambda admin, project: ReadyReportFactory(project=project),
    "/tags": create_tag,
    "/trash": lambda admin, project: UploadedCaptureFactory(
        project=project, deleted_at=timezone.now()
    ),
}


@pytest.mark.parametrize("path", ROW_FACTORIES_BY_PATH)
def test_list_query_count_is_constant(
    path, admin, admin_client, project, django_assert_num_queries
):
    create_row = ROW_FACTORIES_BY_PATH[path]
    url = f"{path}?projectId={project.id}"
    create_row(admin, project)
    with CaptureQueriesContext(connection) as queries:
        admin_client.get(url)
    expected_count = len(queries)
    for _ in range(4):
        create_row(admin, project)

    with django_assert_num_queries(expected_count):
        response = admin_client.get(url)

    assert len(response.json()["results"]) == 5
