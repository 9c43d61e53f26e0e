from rest_framework import serializers

from activity.models import ActivityType


class ActivitySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    version = serializers.IntegerField()
    project_id = serializers.UUIDField()
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField(source="actor.public_name", allow_null=True)
    type = serializers.ChoiceField(ActivityType.choices)
    ref_id = serializers.UUIDField()
    at = serializers.DateTimeField()
    details = serializers.DictField()
