import pytest

from checklists.models import MAX_ITEM_COUNT
from tests.checklists.api import build_item_body, fetch_item, get_item_path
from tests.checklists.factories import ChecklistItemFactory

DONE_AT = "2027-01-04T15:30:00-06:00"


def test_check_keeps_the_time_and_offset_that_the_phone_sent(member_client, member, check_item):
    member_client.patch(get_item_path(check_item), {"done": True, "doneAt": DONE_AT})

    item = fetch_item(member_client, check_item)
    assert (item["done"], item["doneBy"], item["doneAt"]) == (True, str(member.user_id), DONE_AT)


def test_second_check_keeps_the_first_author(member_client, admin_client, member, check_item):
    member_client.patch(get_item_path(check_item), {"done": True})

    admin_client.patch(get_item_path(check_item), {"done": True})

    assert fetch_item(member_client, check_item)["doneBy"] == str(member.user_id)


def test_unchecking_clears_the_completion(member_client, check_item):
    member_client.patch(get_item_path(check_item), {"done": True})

    member_client.patch(get_item_path(check_item), {"done": False})

    item = fetch_item(member_client, check_item)
    assert (item["done"], item["doneBy"], item["doneAt"]) == (False, None, None)


def test_edits_of_different_fields_merge(member_client, admin_client, check_item):
    member_client.patch(get_item_path(check_item), {"done": True})

    admin_client.patch(get_item_path(check_item), {"title": "  Ladder  tied off "})

    item = fetch_item(member_client, check_item)
    assert (item["title"], item["done"]) == ("Ladder tied off", True)


@pytest.mark.parametrize("value", ["PANEL-4", " 010\x1d21A\n", "<script>x</script>", "007"])
def test_scan_stores_the_exact_value_and_its_format(member_client, scan_item, value):
    member_client.patch(get_item_path(scan_item), {"scanValue": value, "scanFormat": "qr"})

    item = fetch_item(member_client, scan_item)
    assert (item["done"], item["scanValue"], item["scanFormat"]) == (True, value, "qr")


def test_value_with_no_format_is_marked_as_typed(member_client, scan_item):
    member_client.patch(get_item_path(scan_item), {"scanValue": "PANEL-4"})

    assert fetch_item(member_client, scan_item)["scanFormat"] == "typed"


def test_null_value_reopens_a_scan_item(member_client, scan_item):
    member_client.patch(get_item_path(scan_item), {"scanValue": "PANEL-4"})

    member_client.patch(get_item_path(scan_item), {"scanValue": None})

    item = fetch_item(member_client, scan_item)
    assert (item["done"], item["scanValue"], item["scanFormat"]) == (False, None, None)


def test_scan_item_cannot_be_checked(member_client, scan_item):
    response = member_client.patch(get_item_path(scan_item), {"done": True})

    assert response.json()["fields"] == {"done": ["wrong_item_type"]}


@pytest.mark.parametrize("item_type", ["photo", "scan", "check"])
def test_any_item_can_be_not_applicable(member_client, checklist, item_type):
    item = ChecklistItemFactory(checklist=checklist, type=item_type)

    member_client.patch(get_item_path(item), {"isNotApplicable": True})

    assert fetch_item(member_client, item)["isNotApplicable"]


def test_not_applicable_item_is_not_done(member_client, check_item):
    member_client.patch(get_item_path(check_item), {"done": True, "isNotApplicable": True})

    assert not fetch_item(member_client, check_item)["done"]


def test_removed_item_leaves_the_checklist(member_client, check_item):
    assert member_client.delete(get_item_path(check_item)).json()["items"] == []


def test_restored_item_shows_an_edit_made_while_it_was_removed(member_client, scan_item):
    member_client.delete(get_item_path(scan_item))
    member_client.patch(get_item_path(scan_item), {"scanValue": "PANEL-4"})

    member_client.post(f"{get_item_path(scan_item)}/restore")

    assert fetch_item(member_client, scan_item)["scanValue"] == "PANEL-4"


def test_repeated_addition_returns_200_and_adds_nothing(member_client, checklist):
    body = {"items": [build_item_body()]}
    first_response = member_client.post(f"/checklists/{checklist.id}/items", body)

    response = member_client.post(f"/checklists/{checklist.id}/items", body)

    assert (first_response.status_code, response.status_code) == (201, 200)
    assert response.json() == first_response.json()


def test_id_of_another_checklists_item_is_refused(member_client, checklist):
    body = {"items": [build_item_body(id=ChecklistItemFactory().id)]}

    response = member_client.post(f"/checklists/{checklist.id}/items", body)

    assert response.json()["fields"] == {"items": ["unique"]}


def test_item_of_another_checklist_returns_404(member_client, team, checklist):
    item = ChecklistItemFactory(checklist__project__team=team, type="check")

    response = member_client.patch(f"/checklists/{checklist.id}/items/{item.id}", {"done": True})

    assert response.status_code == 404


def test_addition_beyond_the_item_limit_is_refused(member_client, photo_item):
    body = {"items": [build_item_body() for _ in range(MAX_ITEM_COUNT)]}

    response = member_client.post(f"/checklists/{photo_item.checklist_id}/items", body)

    assert response.json()["fields"] == {"items": ["max_length"]}
