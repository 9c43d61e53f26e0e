import uuid

import pytest

from captures import registry
from captures.selectors import list_synced_captures
from captures.serializers import CaptureSerializer
from tests.captures.factories import AnnotationFactory, CaptureFactory, CommentFactory
from tests.projects.factories import ProjectFactory
from tests.queries import count_queries

ITEM_ID = uuid.uuid4()


@pytest.fixture
def notified_item_ids(monkeypatch):
    item_ids = []
    listeners = [lambda capture, item_id: item_ids.append(item_id)]
    monkeypatch.setattr(registry, "checklist_item_listeners", listeners)
    return item_ids


def add_commented_capture(project):
    CommentFactory(capture=AnnotationFactory(capture__project=project).capture)


def serialize_captures(team):
    assert CaptureSerializer(list_synced_captures(team_id=team.id), many=True).data


def test_query_count_does_not_grow_with_the_number_of_captures(team, project):
    add_commented_capture(project)
    expected_count = count_queries(serialize_captures, team)

    add_commented_capture(project)

    assert count_queries(serialize_captures, team) == expected_count


def test_change_listener_receives_the_changed_capture(member_client, capture, monkeypatch):
    areas = []
    monkeypatch.setattr(registry, "change_listeners", [lambda capture: areas.append(capture.area)])

    member_client.patch(f"/captures/{capture.id}", {"area": "Attic"})

    assert areas == ["Attic"]


def test_deletion_notifies_the_checklist_item(admin_client, project, notified_item_ids):
    capture = CaptureFactory(project=project, checklist_item_id=ITEM_ID)

    admin_client.delete(f"/captures/{capture.id}")

    assert notified_item_ids == [ITEM_ID]


def test_move_notifies_the_former_checklist_item(admin_client, team, project, notified_item_ids):
    capture = CaptureFactory(project=project, checklist_item_id=ITEM_ID)

    admin_client.patch(f"/captures/{capture.id}", {"projectId": ProjectFactory(team=team).id})

    assert notified_item_ids == [ITEM_ID]
