import re
import uuid

import pytest

from captures.models import MAX_CAPTION_LENGTH
from reports.models import MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH
from reports.pdf.cover import MAX_COVER_EXCLUDED_COUNT
from tests.captures.factories import UploadedCaptureFactory
from tests.checklists.factories import ChecklistFactory, ChecklistItemFactory
from tests.mediafiles.samples import build_image
from tests.reports.documents import (
    count_photos_per_page,
    create_pdf,
    extract_text,
    list_drawn_images,
)

LETTER_SIZE = (612, 792)
A4_SIZE = (595, 842)


def build_pending_captures(count):
    return [{"id": str(uuid.uuid4()), "takenAt": "2027-01-08T09:40:00-06:00"} for _ in range(count)]


@pytest.mark.parametrize(
    ("per_page", "expected_counts"), [(1, [1, 1, 1, 1, 1]), (2, [2, 2, 1]), (4, [4, 1])]
)
@pytest.mark.parametrize("size", [(64, 48), (48, 64), (200, 20)])
def test_pages_hold_the_chosen_photo_count(member_client, project, per_page, expected_counts, size):
    content = build_image(size=size)
    captures = UploadedCaptureFactory.create_batch(5, project=project, content=content)

    pdf = create_pdf(member_client, captures, perPage=per_page)

    assert count_photos_per_page(pdf) == expected_counts


@pytest.mark.parametrize("per_page", [1, 2, 4])
@pytest.mark.parametrize("size", [(64, 48), (48, 64), (200, 20), (20, 200)])
def test_photo_keeps_its_aspect_ratio(member_client, project, per_page, size):
    capture = UploadedCaptureFactory(project=project, content=build_image(size=size))

    [photo] = list_drawn_images(create_pdf(member_client, [capture], perPage=per_page).pages[1])

    assert photo.width / photo.height == pytest.approx(size[0] / size[1], rel=0.001)


@pytest.mark.parametrize(
    ("region", "expected_size"), [("US", LETTER_SIZE), ("MX", LETTER_SIZE), ("FR", A4_SIZE)]
)
def test_paper_size_follows_the_region(member_client, project, region, expected_size):
    pdf = create_pdf(member_client, [UploadedCaptureFactory(project=project)], region=region)

    assert tuple(map(round, pdf.pages[0].mediabox.upper_right)) == expected_size


@pytest.mark.parametrize("per_page", [1, 2, 4])
@pytest.mark.parametrize("pattern", ["ЖЖЖ ", "Ж", "Ж\n"], ids=["words", "one word", "lines"])
def test_longest_caption_is_printed_in_full(member_client, project, per_page, pattern):
    caption = pattern * (MAX_CAPTION_LENGTH // len(pattern))
    captures = UploadedCaptureFactory.create_batch(2, project=project, caption=caption)

    pdf = create_pdf(member_client, captures, perPage=per_page)

    assert extract_text(*pdf.pages).count("Ж") == 2 * caption.count("Ж")


def test_long_caption_stays_on_the_page_of_its_photo(member_client, project):
    captions = ["Short", "stain " * 300 + "END"]
    captures = [UploadedCaptureFactory(project=project, caption=caption) for caption in captions]

    pdf = create_pdf(member_client, captures, perPage=4)

    assert re.search("Photo 2 stain .* END", extract_text(pdf.pages[-1]))


def test_longest_title_and_summary_are_printed_in_full(member_client, project):
    fields = {"title": "W" * MAX_TITLE_LENGTH, "summary": "Ж" * MAX_SUMMARY_LENGTH}

    pdf = create_pdf(member_client, [UploadedCaptureFactory(project=project)], **fields)

    assert extract_text(pdf.pages[0]).count("W") == MAX_TITLE_LENGTH
    assert extract_text(*pdf.pages).count("Ж") == MAX_SUMMARY_LENGTH


def test_photos_follow_the_chosen_order_without_sections(member_client, project):
    captures = [
        UploadedCaptureFactory(project=project, area=area, caption=f"shot-{index}")
        for index, area in enumerate(["Roof", "Attic", "Roof"])
    ]

    pdf = create_pdf(member_client, captures[::-1], withSections=False)

    assert re.findall(r"shot-\d", extract_text(*pdf.pages)) == ["shot-2", "shot-1", "shot-0"]


def test_contents_give_the_page_of_each_section(member_client, project):
    areas = ["Roof", "Attic", "Roof"]
    captures = [UploadedCaptureFactory(project=project, area=area) for area in areas]

    pdf = create_pdf(member_client, captures, perPage=2)

    assert "Contents Roof Photos 1–2 2 Attic Photo 3 3" in extract_text(pdf.pages[0])


def test_contents_list_photos_that_have_no_section(member_client, project):
    ChecklistItemFactory(checklist=ChecklistFactory(project=project))
    captures = UploadedCaptureFactory.create_batch(2, project=project)

    pdf = create_pdf(member_client, captures, withSections=False, withChecklists=True)

    assert "Contents Photos Photos 1–2 2 Checklist" in extract_text(pdf.pages[0])


def test_long_checklist_repeats_its_name_on_each_following_page(member_client, project):
    checklist = ChecklistFactory(project=project, name="Dry-in")
    ChecklistItemFactory.create_batch(60, checklist=checklist)
    capture = UploadedCaptureFactory(project=project)

    pdf = create_pdf(member_client, [capture], perPage=1, withChecklists=True)

    expected_text = "Checklist: Dry-in (continued) Item Status"
    assert [expected_text in extract_text(page) for page in pdf.pages[2:]] == [False, True, True]


def test_long_checklist_is_printed_in_full(member_client, project):
    checklist = ChecklistFactory(project=project)
    ChecklistItemFactory.create_batch(60, checklist=checklist, title="Tarp secured")

    pdf = create_pdf(member_client, [UploadedCaptureFactory(project=project)], withChecklists=True)

    assert extract_text(*pdf.pages).count("Tarp secured") == 60


def test_short_checklist_stays_on_one_page(member_client, project):
    checklist = ChecklistFactory(project=project)
    ChecklistItemFactory.create_batch(9, checklist=checklist, title="Tarp secured")
    capture = UploadedCaptureFactory(project=project)

    pdf = create_pdf(member_client, [capture], perPage=1, withChecklists=True)

    assert extract_text(pdf.pages[-1]).count("Tarp secured") == 9


def test_few_excluded_captures_add_no_page(member_client, project):
    captures = UploadedCaptureFactory.create_batch(2, project=project)
    pending_captures = build_pending_captures(MAX_COVER_EXCLUDED_COUNT)

    pdf = create_pdf(member_client, captures, perPage=2, pendingCaptures=pending_captures)

    assert count_photos_per_page(pdf) == [2]


def test_many_excluded_captures_are_listed_after_the_photos(member_client, project):
    captures = UploadedCaptureFactory.create_batch(2, project=project)
    pending_captures = build_pending_captures(MAX_COVER_EXCLUDED_COUNT + 1)

    pdf = create_pdf(member_client, captures, perPage=2, pendingCaptures=pending_captures)

    entry_counts = [extract_text(page).count("Taken Jan 8, 2027, 9:40") for page in pdf.pages]
    assert entry_counts == [0, 0, len(pending_captures)]


def test_section_title_repeats_on_a_following_page(member_client, project):
    captures = UploadedCaptureFactory.create_batch(2, project=project, area="North slope")

    pdf = create_pdf(member_client, captures, perPage=1)

    assert "North slope Photo 2" in extract_text(pdf.pages[2])


@pytest.mark.parametrize("per_page", [1, 2, 4])
def test_before_and_after_stand_side_by_side(member_client, project, per_page):
    before = UploadedCaptureFactory(project=project)
    after = UploadedCaptureFactory(project=project, before_capture_id=before.id)

    pdf = create_pdf(member_client, [after, before], perPage=per_page)

    left_photo, right_photo = list_drawn_images(pdf.pages[1])
    assert left_photo.bottom == right_photo.bottom
    assert left_photo.left + left_photo.width < right_photo.left
