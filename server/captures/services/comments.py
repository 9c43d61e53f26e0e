from uuid import UUID

from django.shortcuts import get_object_or_404

from activity.models import ActivityType
from activity.services import delete_activities
from captures.changes import record_capture_change
from captures.models import Capture, Comment
from captures.selectors import get_capture, get_editable_capture
from captures.services.activity import record_capture_activity
from changes.services import lock_team
from teams.models import Membership
from teams.permissions import check_is_author_or_admin


def add_comment(
    *, membership: Membership, capture_id: UUID, comment_id: UUID, text: str
) -> tuple[Capture, bool]:
    """Return the capture, and whether this call created the comment."""
    with lock_team(membership.team_id):
        capture = get_editable_capture(team_id=membership.team_id, capture_id=capture_id)
        if Comment.objects.filter(id=comment_id).exists():
            return get_object_or_404(capture.comments, id=comment_id).capture, False
        capture.comments.create(id=comment_id, author_id=membership.user_id, text=text)
        record_capture_change(capture)
        record_capture_activity(
            capture=capture,
            actor_id=membership.user_id,
            activity_type=ActivityType.COMMENT_ADDED,
            details={"commentId": str(comment_id)},
        )
    return capture, True


def delete_comment(*, membership: Membership, capture_id: UUID, comment_id: UUID) -> Capture:
    with lock_team(membership.team_id):
        capture = get_capture(team_id=membership.team_id, capture_id=capture_id)
        comment = capture.comments.filter(id=comment_id).first()
        if comment is None:
            return capture
        check_is_author_or_admin(membership, comment.author_id)
        comment.delete()
        record_capture_change(capture)
        delete_activities(
            team_id=capture.team_id, ref_ids=[capture.id], details={"commentId": str(comment_id)}
        )
    return capture
