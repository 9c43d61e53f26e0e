from datetime import datetime

from activity.models import Activity, ActivityType
from tests.checklists.api import build_checklist_body, build_item_body, get_item_path


def list_completions():
    return list(Activity.objects.filter(type=ActivityType.ITEM_DONE))


def test_check_adds_an_entry_at_its_own_time(member_client, member, check_item):
    done_at = "2027-01-04T15:30:00-06:00"

    member_client.patch(get_item_path(check_item), {"done": True, "doneAt": done_at})

    [activity] = list_completions()
    assert (activity.actor, activity.at) == (member.user, datetime.fromisoformat(done_at))


def test_entry_names_the_checklist_and_the_item(member_client, checklist, scan_item):
    member_client.patch(get_item_path(scan_item), {"scanValue": "PANEL-4"})

    [activity] = list_completions()
    assert activity.details == {
        "checklistId": str(checklist.id),
        "checklistName": "Roof inspection",
        "itemTitle": "Chimney flashing",
    }


def test_two_photos_of_one_item_make_one_entry(photo_item, post_item_capture):
    post_item_capture(photo_item.id)

    post_item_capture(photo_item.id, takenAt="2027-01-08T10:00:00-06:00")

    assert len(list_completions()) == 1


def test_checklist_that_arrives_after_its_capture_adds_an_entry(
    member_client, project, post_item_capture
):
    item = build_item_body()
    post_item_capture(item["id"])

    member_client.post("/checklists", build_checklist_body(project, items=[item]))

    assert len(list_completions()) == 1


def test_reopening_removes_the_entry(member_client, photo_item, post_item_capture):
    capture = post_item_capture(photo_item.id).json()

    member_client.delete(f"/captures/{capture['id']}")

    assert list_completions() == []


def test_deleting_the_checklist_removes_its_entries(member_client, check_item):
    member_client.patch(get_item_path(check_item), {"done": True})

    member_client.delete(f"/checklists/{check_item.checklist_id}")

    assert list_completions() == []
