"""Groups captures by area and stage, and puts before and after photos together."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, Protocol, TypeVar
from uuid import UUID

from django.utils.translation import gettext, gettext_lazy, pgettext_lazy

from captures.models import Capture

STAGE_LABELS = {
    "before": pgettext_lazy("job stage", "Before"),
    "during": pgettext_lazy("job stage", "During"),
    "after": pgettext_lazy("job stage", "After"),
}
PAIR_KEY = "pair"
# The sections of one area, in order.
SUBSECTION_LABELS = {"": "", **STAGE_LABELS, PAIR_KEY: gettext_lazy("Before and after")}


class SectionedCapture(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def area(self) -> str: ...
    @property
    def stage(self) -> str | None: ...
    @property
    def before_capture_id(self) -> UUID | None: ...


# mypy does not match a model's field descriptors against a protocol.
CaptureT = TypeVar("CaptureT", bound=Capture | SectionedCapture)


@dataclass(frozen=True)
class CaptureSection(Generic[CaptureT]):
    title: str
    # Each group is one capture, or a (before, after) pair.
    groups: list[tuple[CaptureT, ...]]


def pair_captures(captures: Sequence[CaptureT]) -> list[tuple[CaptureT, ...]]:
    """Return each capture exactly once. A pair takes the index of its earlier member."""
    captures_by_id: dict[UUID | None, CaptureT] = {capture.id: capture for capture in captures}
    pairs_by_id: dict[UUID, tuple[CaptureT, ...]] = {}
    for after in captures:
        before = captures_by_id.get(after.before_capture_id)
        if before and before is not after and pairs_by_id.keys().isdisjoint({before.id, after.id}):
            pairs_by_id[before.id] = pairs_by_id[after.id] = (before, after)

    groups = (pairs_by_id.get(capture.id, (capture,)) for capture in captures)
    return list({group[0].id: group for group in groups}.values())


def build_sections(captures: Sequence[CaptureT]) -> list[CaptureSection[CaptureT]]:
    """Return areas in order of first appearance, captures with no area last, split by stage."""
    groups_by_area: dict[str, list[tuple[CaptureT, ...]]] = {}
    for group in pair_captures(captures):
        groups_by_area.setdefault(_get_area(group).casefold(), []).append(group)

    default_area = gettext("Other photos") if any(groups_by_area) else ""
    sections = []
    for area_key in sorted(groups_by_area, key=lambda key: key == ""):
        area_groups = groups_by_area[area_key]
        area = _get_area(area_groups[0]) or default_area
        for subsection_key, label in SUBSECTION_LABELS.items():
            groups = [group for group in area_groups if _get_subsection(group) == subsection_key]
            if groups:
                title = " · ".join(filter(None, [area, str(label)]))
                sections.append(CaptureSection(title, groups))
    return sections


def _get_area(group: Sequence[CaptureT]) -> str:
    return group[0].area or group[-1].area


def _get_subsection(group: Sequence[CaptureT]) -> str:
    return PAIR_KEY if len(group) == 2 else group[0].stage or ""
