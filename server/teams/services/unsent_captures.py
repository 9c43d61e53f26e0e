from datetime import timedelta
from typing import Any

from django.utils import timezone

from changes.services import lock_team, record_change
from teams.models import Membership, UnsentCaptureCount
from teams.selectors import get_membership, sum_unsent_captures

# A phone that was lost or reset never reports an empty queue.
COUNT_RETENTION = timedelta(days=60)


def replace_unsent_counts(
    *, membership: Membership, device_id: str, projects: list[dict[str, Any]]
) -> Membership:
    team_id, user_id = membership.team_id, membership.user_id
    with lock_team(team_id):
        previous = get_membership(team_id=team_id, user_id=user_id)
        previous_totals = sum_unsent_captures(membership=previous)
        UnsentCaptureCount.objects.filter(membership=previous, device_id=device_id).delete()
        UnsentCaptureCount.objects.bulk_create(
            UnsentCaptureCount(membership=previous, device_id=device_id, **project)
            for project in projects
            if project["count"] > 0
        )
        updated = get_membership(team_id=team_id, user_id=user_id)
        if sum_unsent_captures(membership=updated) != previous_totals:
            record_change(updated)
    return updated


def delete_stale_counts() -> None:
    cutoff = timezone.now() - COUNT_RETENTION
    stale_counts = UnsentCaptureCount.objects.filter(reported_at__lt=cutoff)
    for team_id in set(stale_counts.values_list("membership__team_id", flat=True)):
        with lock_team(team_id):
            for stale_count in stale_counts.filter(membership__team_id=team_id):
                stale_count.delete()
                record_change(stale_count.membership)
