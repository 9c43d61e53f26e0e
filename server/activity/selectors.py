from uuid import UUID

from django.db.models import QuerySet

from activity.models import Activity


def list_activities(*, team_id: UUID) -> QuerySet[Activity]:
    return Activity.objects.filter(team_id=team_id).select_related("actor")
