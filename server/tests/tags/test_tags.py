from functools import partial

import pytest

from activity.models import Activity, ActivityType
from tags.models import Tag
from tags.selectors import get_tag_names_by_id, list_capture_tag_names
from tests.captures.factories import CaptureFactory, UploadedCaptureFactory
from tests.concurrency import run_concurrently
from tests.exports.archives import create_zip, read_rows
from tests.replies import get_error
from tests.tags.factories import create_capture_tag
from tests.teams.factories import MembershipFactory


@pytest.fixture
def capture(project, member):
    return UploadedCaptureFactory(project=project, author=member.user)


@pytest.fixture
def tag(member, capture):
    return create_capture_tag(member, capture, "Dégât")


@pytest.fixture
def other_tag(member, project):
    return create_capture_tag(member, CaptureFactory(project=project), "Hail")


def list_names(capture):
    names_by_id = get_tag_names_by_id(team_id=capture.team_id)
    return list_capture_tag_names(capture=capture, names_by_id=names_by_id)


def test_adding_returns_the_tag_and_its_capture(member_client, capture):
    reply = member_client.post(f"/captures/{capture.id}/tags", {"name": " Wet  rot "}).json()

    assert reply["name"] == "Wet rot"
    assert reply["capture"]["tagIds"] == [reply["id"]]


@pytest.mark.parametrize("name", ["dégât ", "DÉGÂT", "De\u0301ga\u0302t"])
def test_other_spelling_is_the_same_tag(member_client, project, tag, name):
    other_capture = CaptureFactory(project=project)

    response = member_client.post(f"/captures/{other_capture.id}/tags", {"name": name})

    assert response.json()["id"] == str(tag.id)


@pytest.mark.django_db(transaction=True)
def test_concurrent_spellings_create_one_tag(member, capture):
    names = ["Leak", "leak", "LEAK"]

    run_concurrently([partial(create_capture_tag, member, capture, name) for name in names])

    assert Tag.objects.count() == 1


@pytest.mark.parametrize("name", ["", "   ", "x" * 31])
def test_invalid_name_is_refused(member_client, capture, name):
    response = member_client.post(f"/captures/{capture.id}/tags", {"name": name})

    assert get_error(response) == (400, "validation_error")


def test_adding_twice_records_one_activity(member_client, capture, tag):
    member_client.post(f"/captures/{capture.id}/tags", {"name": tag.name})

    [activity] = Activity.objects.filter(type=ActivityType.TAG_ADDED)
    assert (activity.ref_id, activity.details) == (capture.id, {"tagName": tag.name})


def test_tag_id_outranks_an_earlier_name(member_client, capture, other_tag):
    member_client.patch(f"/tags/{other_tag.id}", {"name": "Storm"})

    member_client.post(f"/captures/{capture.id}/tags", {"name": "Hail", "tagId": other_tag.id})

    assert list_names(capture) == ["Storm"]


def test_tag_id_of_another_team_is_ignored(member_client, capture):
    outsider = MembershipFactory()
    foreign_tag = create_capture_tag(outsider, CaptureFactory(project__team=outsider.team))
    body = {"name": "Rot", "tagId": foreign_tag.id}

    response = member_client.post(f"/captures/{capture.id}/tags", body)

    assert response.json()["name"] == "Rot"


def test_trashed_capture_cannot_be_tagged(member_client, capture):
    member_client.delete(f"/captures/{capture.id}")

    response = member_client.post(f"/captures/{capture.id}/tags", {"name": "Leak"})

    assert get_error(response) == (409, "capture_deleted")


def test_removing_keeps_the_tag_for_the_team(member_client, capture, tag):
    response = member_client.delete(f"/captures/{capture.id}/tags?name=DÉGÂT")

    assert response.json()["tagIds"] == []
    assert Tag.objects.get() == tag


@pytest.mark.parametrize("name", ["Damage", "DÉGÂT"])
def test_rename_changes_the_name_on_captures(member_client, capture, tag, name):
    member_client.patch(f"/tags/{tag.id}", {"name": name})

    assert list_names(capture) == [name]


def test_rename_resends_no_capture(member_client, project, tag):
    cursor = member_client.get("/sync", {"projectId": project.id}).json()["cursor"]

    member_client.patch(f"/tags/{tag.id}", {"name": "Damage"})

    page = member_client.get("/sync", {"projectId": project.id, "cursor": cursor}).json()
    assert page["changes"] == []


def test_rename_onto_an_existing_name_merges(member_client, capture, tag, other_tag):
    member_client.patch(f"/tags/{tag.id}", {"name": "hail"})

    assert Tag.objects.get() == other_tag
    assert list_names(capture) == ["Hail"]


def test_merged_tag_can_be_removed_by_its_new_name(member_client, capture, tag, other_tag):
    member_client.patch(f"/tags/{tag.id}", {"name": other_tag.name})

    member_client.delete(f"/captures/{capture.id}/tags?name={other_tag.name}")

    assert list_names(capture) == []


def test_deleting_a_merged_id_keeps_the_merge_target(member_client, tag, other_tag):
    member_client.patch(f"/tags/{tag.id}", {"name": other_tag.name})

    response = member_client.delete(f"/tags/{tag.id}")

    assert response.status_code == 204
    assert Tag.objects.get() == other_tag


def test_deleted_tag_does_not_return_with_its_name(member_client, member, project, capture, tag):
    member_client.delete(f"/tags/{tag.id}")

    create_capture_tag(member, CaptureFactory(project=project), tag.name)

    assert list_names(capture) == []


def test_export_manifest_lists_the_tags(viewer_client, member, project, capture, tag):
    create_capture_tag(member, capture, "Hail")

    [row] = read_rows(create_zip(viewer_client, project))

    assert row["Tags"] == "Dégât, Hail"
