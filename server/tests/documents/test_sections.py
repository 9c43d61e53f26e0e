import uuid

from captures.models import Capture
from documents.sections import build_sections, pair_captures


def build_capture(**fields):
    return Capture(id=uuid.uuid4(), **fields)


def list_titles(captures):
    return [section.title for section in build_sections(captures)]


def test_captures_with_no_area_or_stage_form_one_untitled_section():
    assert list_titles([build_capture(), build_capture()]) == [""]


def test_areas_keep_the_order_of_their_first_capture():
    captures = [build_capture(area=area) for area in ["Roof", "Attic", "roof"]]

    assert list_titles(captures) == ["Roof", "Attic"]


def test_captures_with_no_area_come_last():
    assert list_titles([build_capture(), build_capture(area="Roof")]) == ["Roof", "Other photos"]


def test_stages_follow_the_order_of_the_work():
    captures = [build_capture(area="Roof", stage=stage) for stage in ["after", "before", "during"]]

    assert list_titles(captures) == ["Roof · Before", "Roof · During", "Roof · After"]


def test_pair_has_its_own_section_in_the_area_of_the_before_photo():
    before = build_capture(area="Roof", stage="before")
    after = build_capture(stage="after", before_capture_id=before.id)

    assert list_titles([before, after]) == ["Roof · Before and after"]


def test_pair_takes_the_index_of_its_earlier_member():
    before, other = build_capture(), build_capture()
    after = build_capture(before_capture_id=before.id)

    assert pair_captures([after, other, before]) == [(before, after), (other,)]


def test_after_photo_stands_alone_without_its_before_photo():
    after = build_capture(before_capture_id=uuid.uuid4())

    assert pair_captures([after]) == [(after,)]


def test_before_photo_joins_only_one_pair():
    before = build_capture()
    first, second = (build_capture(before_capture_id=before.id) for _ in range(2))

    assert pair_captures([before, first, second]) == [(before, first), (second,)]
