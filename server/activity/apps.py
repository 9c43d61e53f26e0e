from django.apps import AppConfig


class ActivityConfig(AppConfig):
    name = "activity"

    def ready(self) -> None:
        from activity.models import Activity
        from activity.selectors import list_activities
        from activity.serializers import ActivitySerializer
        from changes.registry import register_entity_type

        register_entity_type(Activity, ActivitySerializer, list_activities)
