"""Requests from a phone that was offline during the merge, and still names the source."""

from uuid import uuid4

import pytest

from tests.captures.factories import CaptureFactory
from tests.checklists.factories import ChecklistItemFactory
from tests.mediafiles.samples import build_image
from tests.mediafiles.transfers import put_file
from tests.projects.factories import ProjectFactory
from tests.replies import get_error
from tests.sharing.factories import ShareLinkFactory
from tests.sharing.pages import list_thumbnail_ids

CAPTURE_FIELDS = {"kind": "photo", "takenAt": "2027-01-08T09:12:00-06:00", "sizeBytes": 10}


def post_record(client, path, project, fields):
    return client.post(path, {"id": uuid4(), "projectId": project.id, **fields})


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/captures", CAPTURE_FIELDS),
        ("/checklists", {"name": "Roof", "items": []}),
        ("/attachments", {"name": "Permit.pdf", "sizeBytes": 10}),
    ],
)
def test_new_record_goes_to_the_target(
    request_merge, source_project, target_project, member_client, path, fields
):
    request_merge(source_project, target_project)

    response = post_record(member_client, path, source_project, fields)

    assert response.json()["projectId"] == str(target_project.id)


def test_new_capture_follows_two_merges(
    request_merge, source_project, target_project, project, member_client
):
    request_merge(source_project, target_project)
    request_merge(target_project, project)

    response = post_record(member_client, "/captures", source_project, CAPTURE_FIELDS)

    assert response.json()["projectId"] == str(project.id)


def test_new_capture_completes_its_checklist_item(
    request_merge, source_project, target_project, member_client
):
    item = ChecklistItemFactory(checklist__project=source_project)
    request_merge(source_project, target_project)

    post_record(
        member_client, "/captures", source_project, {**CAPTURE_FIELDS, "checklistItemId": item.id}
    )

    assert member_client.get(f"/checklists/{item.checklist_id}").json()["items"][0]["done"]


def test_new_capture_appears_in_no_link(
    request_merge, source_project, target_project, member_client, client
):
    link = ShareLinkFactory(project=target_project)
    request_merge(source_project, target_project)
    content = build_image()
    fields = {**CAPTURE_FIELDS, "sizeBytes": len(content)}

    capture = post_record(member_client, "/captures", source_project, fields).json()
    response = put_file(member_client, f"/captures/{capture['id']}/file", content)

    assert response.json()["uploadState"] == "uploaded"
    assert list_thumbnail_ids(client.get(f"/g/{link.slug}")) == []


def test_move_to_the_source_goes_to_the_target(
    request_merge, source_project, target_project, admin_client
):
    capture = CaptureFactory(project=ProjectFactory(team=source_project.team))
    request_merge(source_project, target_project)

    response = admin_client.patch(f"/captures/{capture.id}", {"projectId": source_project.id})

    assert response.json()["projectId"] == str(target_project.id)


def test_repeated_create_returns_the_target(
    request_merge, source_project, target_project, member_client
):
    request_merge(source_project, target_project)

    response = member_client.post(
        "/projects", {"id": source_project.id, "name": source_project.name}
    )

    assert (response.status_code, response.json()["id"]) == (200, str(target_project.id))


def test_deleting_the_source_leaves_the_target(
    request_merge, source_project, target_project, admin_client
):
    request_merge(source_project, target_project)

    admin_client.delete(f"/projects/{source_project.id}")

    assert admin_client.get(f"/projects/{target_project.id}").status_code == 200


def test_another_team_cannot_use_the_source_id(
    request_merge, source_project, target_project, outsider_client
):
    request_merge(source_project, target_project)

    response = post_record(outsider_client, "/captures", source_project, CAPTURE_FIELDS)

    assert get_error(response) == (404, "not_found")
