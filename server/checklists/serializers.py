from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from captures.fields import OffsetDateTimeField
from checklists.inputs import TemplateItemSerializer
from checklists.models import Checklist, ChecklistItemType, ChecklistTemplate
from checklists.results import ItemResult, group_item_results


class ChecklistTemplateSerializer(serializers.ModelSerializer[ChecklistTemplate]):
    items = TemplateItemSerializer(many=True)

    class Meta:
        model = ChecklistTemplate
        fields = read_only_fields = ["id", "version", "name", "items"]


class ChecklistItemSerializer(serializers.Serializer[ItemResult]):
    id = serializers.UUIDField(source="item.id")
    title = serializers.CharField(source="item.title")
    type = serializers.ChoiceField(ChecklistItemType.choices, source="item.type")
    order = serializers.IntegerField(source="item.order")
    is_not_applicable = serializers.BooleanField(source="item.is_not_applicable")
    done = serializers.BooleanField(source="is_done")
    done_by = serializers.UUIDField(source="done_by.id", allow_null=True)
    done_by_name = serializers.CharField(source="done_by.public_name", allow_null=True)
    done_at = OffsetDateTimeField(allow_null=True)
    capture_id = serializers.UUIDField(allow_null=True)
    scan_value = serializers.SerializerMethodField()
    scan_format = serializers.SerializerMethodField()

    def get_scan_value(self, result: ItemResult) -> str | None:
        return result.item.scan_value or None

    def get_scan_format(self, result: ItemResult) -> str | None:
        return result.item.scan_format or None


class ChecklistListSerializer(serializers.ListSerializer[Checklist]):
    """Loads the item results of all its checklists at once."""

    def to_representation(self, data: Any) -> list[Any]:
        self.context["results_by_checklist"] = group_item_results(data)
        return super().to_representation(data)


class ChecklistSerializer(serializers.ModelSerializer[Checklist]):
    project_id = serializers.UUIDField()
    items = serializers.SerializerMethodField()

    class Meta:
        model = Checklist
        list_serializer_class = ChecklistListSerializer
        fields = read_only_fields = [
            "id",
            "version",
            "project_id",
            "template_id",
            "name",
            "created_at",
            "items",
        ]

    @extend_schema_field(ChecklistItemSerializer(many=True))
    def get_items(self, checklist: Checklist) -> list[dict[str, Any]]:
        results = self.context.get("results_by_checklist") or group_item_results([checklist])
        serializer = ChecklistItemSerializer()
        return [serializer.to_representation(result) for result in results[checklist]]
