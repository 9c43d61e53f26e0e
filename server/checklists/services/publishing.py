from collections.abc import Sequence

from activity.models import Activity, ActivityType
from activity.services import delete_activities, record_activity
from changes.services import record_change
from checklists.models import Checklist, ChecklistItem
from checklists.results import ItemResult, build_item_results


def publish_item_changes(checklist: Checklist, items: Sequence[ChecklistItem]) -> None:
    """Resend `checklist`, and leave one feed entry for each of `items` that is done.

    The caller holds the team lock.
    """
    record_change(checklist)
    activities = Activity.objects.filter(
        team_id=checklist.team_id,
        type=ActivityType.ITEM_DONE,
        ref_id__in=[item.id for item in items],
    )
    recorded_times = dict(activities.values_list("ref_id", "at"))
    for result in build_item_results(checklist, items):
        expected_time = result.done_at if result.is_done else None
        if expected_time != recorded_times.get(result.item.id):
            _replace_activity(checklist, result)


def _replace_activity(checklist: Checklist, result: ItemResult) -> None:
    team_id, item = checklist.team_id, result.item
    delete_activities(team_id=team_id, ref_ids=[item.id], type=ActivityType.ITEM_DONE)
    if result.is_done:
        record_activity(
            team_id=team_id,
            project_id=checklist.project_id,
            actor_id=result.done_by.id if result.done_by else None,
            type=ActivityType.ITEM_DONE,
            ref_id=item.id,
            at=result.done_at,
            details={
                "checklistId": checklist.id,
                "checklistName": checklist.name,
                "itemTitle": item.title,
            },
        )
