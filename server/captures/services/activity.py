from typing import Any
from uuid import UUID

from activity.models import ActivityType
from activity.services import record_activity
from captures.models import Capture


def record_capture_activity(
    *,
    capture: Capture,
    actor_id: UUID | None,
    activity_type: ActivityType,
    details: dict[str, Any] | None = None,
) -> None:
    """Add a feed entry that refers to `capture`, and so follows it to another project."""
    record_activity(
        team_id=capture.team_id,
        project_id=capture.project_id,
        actor_id=actor_id,
        type=activity_type,
        ref_id=capture.id,
        details=details,
    )
