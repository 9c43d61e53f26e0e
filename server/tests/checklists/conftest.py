from uuid import uuid4

import pytest

from tests.checklists.factories import ChecklistFactory, ChecklistItemFactory


@pytest.fixture
def checklist(project):
    return ChecklistFactory(project=project)


@pytest.fixture
def photo_item(checklist):
    return ChecklistItemFactory(checklist=checklist, type="photo")


@pytest.fixture
def scan_item(checklist):
    return ChecklistItemFactory(checklist=checklist, type="scan")


@pytest.fixture
def check_item(checklist):
    return ChecklistItemFactory(checklist=checklist, type="check")


@pytest.fixture
def post_item_capture(member_client, project):
    def post_capture(item_id, *, client=member_client, **fields):
        body = {
            "id": uuid4(),
            "projectId": project.id,
            "kind": "photo",
            "takenAt": "2027-01-08T09:12:00-06:00",
            "sizeBytes": 100,
            "checklistItemId": item_id,
        }
        return client.post("/captures", {**body, **fields})

    return post_capture
