from uuid import UUID

from django.db.models import Q, QuerySet

from captures.models import Capture
from tags.models import Tag


def list_tags(*, team_id: UUID) -> QuerySet[Tag]:
    return Tag.objects.filter(team_id=team_id)


def find_tag(*, team_id: UUID, tag_id: UUID) -> Tag | None:
    """Return the tag with `tag_id`, or the tag that it was merged into."""
    has_id = Q(id=tag_id) | Q(merged_ids__contains=[tag_id])
    return list_tags(team_id=team_id).filter(has_id).first()


def get_tag_names_by_id(*, team_id: UUID) -> dict[UUID, str]:
    return {tag_id: tag.name for tag in list_tags(team_id=team_id) for tag_id in tag.all_ids}


def list_capture_tag_names(*, capture: Capture, names_by_id: dict[UUID, str]) -> list[str]:
    names = (names_by_id.get(capture_tag.tag_id) for capture_tag in capture.capture_tags.all())
    return [name for name in dict.fromkeys(names) if name is not None]
