from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone

from activity.models import Activity
from changes.services import lock_team, record_change, record_changes, record_deletions


def record_activity(
    *,
    team_id: UUID,
    project_id: UUID,
    actor_id: UUID | None,
    type: str,
    ref_id: UUID,
    at: datetime | None = None,
    details: dict[str, Any] | None = None,
) -> Activity:
    """Add a feed entry. Viewers read `details`, which outlives accounts: no slug or user name."""
    with lock_team(team_id):
        activity = Activity.objects.create(
            team_id=team_id,
            project_id=project_id,
            actor_id=actor_id,
            type=type,
            ref_id=ref_id,
            at=at or timezone.now(),
            details=details or {},
        )
        record_change(activity)
    return activity


def delete_activities(
    *,
    team_id: UUID,
    ref_ids: Iterable[UUID],
    type: str | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    activities = Activity.objects.filter(team_id=team_id, ref_id__in=list(ref_ids))
    if type is not None:
        activities = activities.filter(type=type)
    if details is not None:
        activities = activities.filter(details__contains=details)
    with lock_team(team_id):
        record_deletions(activities)
        activities.delete()


def move_activities(*, team_id: UUID, ref_ids: Iterable[UUID], project_id: UUID) -> None:
    activities = Activity.objects.filter(team_id=team_id, ref_id__in=list(ref_ids))
    with lock_team(team_id):
        record_deletions(activities.all())
        activities.update(project_id=project_id)
        record_changes(activities.all())
