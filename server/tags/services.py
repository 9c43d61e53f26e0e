from uuid import UUID

from django.http import Http404
from django.utils import timezone

from activity.models import ActivityType
from captures.changes import record_capture_change
from captures.models import Capture
from captures.selectors import get_editable_capture
from captures.services.activity import record_capture_activity
from changes.selectors import has_tombstone
from changes.services import lock_team, record_change, record_deletion
from common.models import apply_changes
from projects.selectors import get_writable_project
from tags.models import Tag, build_tag_key
from tags.selectors import find_tag, list_tags
from teams.models import Membership


def add_capture_tag(
    *, membership: Membership, capture_id: UUID, name: str, tag_id: UUID | None = None
) -> tuple[Tag, Capture]:
    """Tag the capture, creating the tag if the team has none with `tag_id` or `name`."""
    team_id = membership.team_id
    with lock_team(team_id):
        capture = _get_taggable_capture(team_id, capture_id)
        tag = _resolve_tag(team_id, name, tag_id) or Tag.objects.create(
            team_id=team_id, name=name, key=build_tag_key(name)
        )
        if not capture.capture_tags.filter(tag_id__in=tag.all_ids).exists():
            capture.capture_tags.create(tag_id=tag.id)
            apply_changes(tag, {"last_used_at": timezone.now()})
            record_change(tag)
            record_capture_change(capture)
            record_capture_activity(
                capture=capture,
                actor_id=membership.user_id,
                activity_type=ActivityType.TAG_ADDED,
                details={"tagName": tag.name},
            )
    return tag, capture


def remove_capture_tag(
    *, team_id: UUID, capture_id: UUID, name: str, tag_id: UUID | None = None
) -> Capture:
    with lock_team(team_id):
        capture = _get_taggable_capture(team_id, capture_id)
        if tag := _resolve_tag(team_id, name, tag_id):
            capture.capture_tags.filter(tag_id__in=tag.all_ids).delete()
            record_capture_change(capture)
    return capture


def rename_tag(*, team_id: UUID, tag_id: UUID, name: str) -> Tag:
    """Rename the tag. If another tag has `name`, merge into that tag and return it."""
    key = build_tag_key(name)
    with lock_team(team_id):
        tag = find_tag(team_id=team_id, tag_id=tag_id)
        if tag is None:
            raise Http404(f"Tag {tag_id} does not exist")
        target_tag = list_tags(team_id=team_id).filter(key=key).first() or tag
        if target_tag != tag:
            apply_changes(target_tag, {"merged_ids": [*target_tag.merged_ids, *tag.all_ids]})
            record_deletion(tag)
            tag.delete()
        else:
            apply_changes(target_tag, {"name": name, "key": key})
        record_change(target_tag)
    return target_tag


def delete_tag(*, team_id: UUID, tag_id: UUID) -> None:
    """Delete the tag. A merged tag counts as deleted, so its id never deletes the merge target."""
    with lock_team(team_id):
        if tag := list_tags(team_id=team_id).filter(id=tag_id).first():
            record_deletion(tag)
            tag.delete()
        elif not has_tombstone(team_id=team_id, model=Tag, entity_id=tag_id):
            raise Http404(f"Tag {tag_id} does not exist")


def _get_taggable_capture(team_id: UUID, capture_id: UUID) -> Capture:
    capture = get_editable_capture(team_id=team_id, capture_id=capture_id)
    get_writable_project(team_id=team_id, project_id=capture.project_id)
    return capture


def _resolve_tag(team_id: UUID, name: str, tag_id: UUID | None) -> Tag | None:
    """`tag_id` comes first, because a phone that was offline may know an earlier name."""
    tag = find_tag(team_id=team_id, tag_id=tag_id) if tag_id else None
    return tag or list_tags(team_id=team_id).filter(key=build_tag_key(name)).first()
