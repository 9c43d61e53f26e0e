from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from rest_framework import serializers

from changes.registry import entity_types


class EntityField(serializers.DictField):
    """Holds any registered entity."""


class EntityFieldSchema(OpenApiSerializerFieldExtension):
    target_class = EntityField

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        references = [
            auto_schema.resolve_serializer(entity_type.serializer_class, direction).ref
            for entity_type in entity_types.values()
        ]
        # In OpenAPI 3.0, `nullable` applies only beside `type`, and not to the alternatives.
        null_schema = {"type": "object", "nullable": True, "enum": [None]}
        return {"type": "object", "anyOf": [*references, null_schema]}


class ChangeSerializer(serializers.Serializer):
    entity_type = serializers.CharField()
    entity_id = serializers.UUIDField()
    version = serializers.IntegerField()
    is_deleted = serializers.BooleanField()
    entity = EntityField(allow_null=True)


class ChangePageSerializer(serializers.Serializer):
    changes = ChangeSerializer(many=True)
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    epoch = serializers.CharField()
    epoch_start_version = serializers.IntegerField(
        allow_null=True,
        help_text="The team's last version in the restored backup. Only a first page has it.",
    )


class ChangeQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False)
    project_id = serializers.UUIDField(required=False)


class SocketCredentialsSerializer(serializers.Serializer):
    access_token = serializers.CharField()
    team_id = serializers.UUIDField()
