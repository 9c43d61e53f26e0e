import json
from pathlib import Path
from uuid import uuid4

import pytest

from library.indexing import index_capture
from projects.models import Project
from tests.captions.factories import TranscribedVoiceCaptionFactory
from tests.library.pages import fetch_library_ids
from tests.projects.factories import ProjectFactory
from tests.tags.factories import create_capture_tag

# The app's offline search is tested against the same file.
SEARCH_CASES = json.loads(Path(__file__).with_name("search_cases.json").read_bytes())


@pytest.mark.parametrize("case", SEARCH_CASES, ids=lambda case: case["search"])
def test_search_against_caption(viewer_client, create_capture, case):
    capture = create_capture(caption=case["caption"])

    capture_ids = fetch_library_ids(viewer_client, search=case["search"])

    assert capture_ids == ([capture.id] if case["isMatch"] else [])


@pytest.mark.parametrize(
    ("fields", "search"),
    [
        ({"name": "Hartley re-roof"}, "hartley"),
        ({"address": "9 Rue de l'Église"}, "eglise 9"),
        ({"customerName": "Núñez"}, "nunez"),
        ({"customerPhone": "(312) 555-0142"}, "3125550142"),
        ({"claimNumber": "HX-2291"}, "hx2291"),
        ({"lossDate": "2026-03-04"}, "2026-03-04"),
        ({"notes": "Dog in the yard"}, "dogs"),
    ],
)
def test_project_field_is_searched(member_client, create_capture, fields, search):
    project_id = uuid4()
    member_client.post("/projects", {"id": project_id, "name": "Job", **fields})
    capture = create_capture(project=Project.objects.get(id=project_id))
    create_capture()

    assert fetch_library_ids(member_client, search=search) == [capture.id]


@pytest.mark.parametrize("search", ["north slope", "after", "despues", "après"])
def test_area_and_stage_are_searched(viewer_client, create_capture, search):
    capture = create_capture(area="North slope", stage="after")
    create_capture(area="South slope", stage="before")

    assert fetch_library_ids(viewer_client, search=search) == [capture.id]


def test_transcript_is_searched_beside_a_typed_caption(viewer_client, create_capture):
    capture = create_capture(caption="Typed", is_caption_typed=True)
    TranscribedVoiceCaptionFactory(capture=capture, text="soft decking")

    index_capture(capture)

    assert fetch_library_ids(viewer_client, search="decking typed") == [capture.id]


def test_words_match_across_caption_tag_and_project(member_client, member, project, create_capture):
    member_client.patch(f"/projects/{project.id}", {"name": "Porch"})
    capture = create_capture(caption="Crack")
    create_capture_tag(member, capture, "Leak")
    create_capture(caption="Crack")

    assert fetch_library_ids(member_client, search="leaks porch crack") == [capture.id]


@pytest.mark.parametrize(("search", "expected_count"), [("drip", 1), ("leak", 0)])
def test_renamed_tag_has_only_its_new_name(
    member_client, member, create_capture, search, expected_count
):
    tag = create_capture_tag(member, create_capture(), "Leak")

    member_client.patch(f"/tags/{tag.id}", {"name": "Drip"})

    assert len(fetch_library_ids(member_client, search=search)) == expected_count


@pytest.mark.parametrize(("search", "expected_count"), [("veranda", 1), ("porch", 0)])
def test_renamed_project_has_only_its_new_name(
    member_client, project, create_capture, search, expected_count
):
    member_client.patch(f"/projects/{project.id}", {"name": "Porch"})
    create_capture()

    member_client.patch(f"/projects/{project.id}", {"name": "Veranda"})

    assert len(fetch_library_ids(member_client, search=search)) == expected_count


def test_edited_caption_is_searched(member_client, create_capture):
    capture = create_capture(caption="Crack")

    member_client.patch(f"/captures/{capture.id}", {"caption": "Rot"})

    assert fetch_library_ids(member_client, search="rot") == [capture.id]


def test_moved_capture_belongs_to_its_new_project(member_client, team, create_capture):
    capture = create_capture()
    other_project = ProjectFactory(team=team)

    member_client.patch(f"/captures/{capture.id}", {"projectId": other_project.id})

    assert fetch_library_ids(member_client, projectId=other_project.id) == [capture.id]


def test_word_beyond_the_lexeme_size_limit_is_searched(viewer_client, create_capture):
    capture = create_capture(caption="ж" * 2000)

    assert fetch_library_ids(viewer_client, search="ж" * 100) == [capture.id]
