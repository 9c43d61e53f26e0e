from typing import Any

from rest_framework import serializers

from captures.fields import OffsetDateTimeField
from checklists.models import (
    MAX_ITEM_COUNT,
    MAX_NAME_LENGTH,
    MAX_SCAN_FORMAT_LENGTH,
    MAX_SCAN_VALUE_LENGTH,
    MAX_TITLE_LENGTH,
    ChecklistItemType,
)
from common.fields import CleanTextField

MAX_ORDER = 2**31 - 1


class TemplateItemSerializer(serializers.Serializer):
    title = CleanTextField(max_length=MAX_TITLE_LENGTH)
    type = serializers.ChoiceField(ChecklistItemType.choices)
    order = serializers.IntegerField(min_value=0, max_value=MAX_ORDER)


class TemplateUpdateSerializer(serializers.Serializer):
    # Parsing with partial=True instead would make each item's own fields optional too.
    name = CleanTextField(max_length=MAX_NAME_LENGTH, required=False)
    items = serializers.ListField(
        child=TemplateItemSerializer(), max_length=MAX_ITEM_COUNT, required=False
    )

    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        return sorted(items, key=lambda item: item["order"])


class TemplateCreateSerializer(TemplateUpdateSerializer):
    id = serializers.UUIDField()
    name = CleanTextField(max_length=MAX_NAME_LENGTH)


class ChecklistItemCreateSerializer(TemplateItemSerializer):
    id = serializers.UUIDField()


class ChecklistItemsCreateSerializer(serializers.Serializer):
    items = serializers.ListField(child=ChecklistItemCreateSerializer(), max_length=MAX_ITEM_COUNT)

    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({item["id"] for item in items}) < len(items):
            raise serializers.ValidationError("Two items have the same id", code="unique")
        return items


class ChecklistItemUpdateSerializer(serializers.Serializer):
    title = CleanTextField(max_length=MAX_TITLE_LENGTH)
    is_not_applicable = serializers.BooleanField()
    done = serializers.BooleanField(help_text="For a check item only.")
    done_at = OffsetDateTimeField(help_text="The time of the check or scan. Defaults to now.")
    # Not a CleanTextField: GS1 codes separate their fields with a control character.
    scan_value = serializers.CharField(
        max_length=MAX_SCAN_VALUE_LENGTH,
        trim_whitespace=False,
        allow_null=True,
        help_text="For a scan item only. Null reopens the item.",
    )
    scan_format = CleanTextField(
        max_length=MAX_SCAN_FORMAT_LENGTH,
        allow_null=True,
        help_text="The symbology of scanValue, such as `qr`. Defaults to `typed`.",
    )


class ChecklistUpdateSerializer(serializers.Serializer):
    name = CleanTextField(max_length=MAX_NAME_LENGTH)


class ChecklistCreateSerializer(ChecklistUpdateSerializer, ChecklistItemsCreateSerializer):
    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    template_id = serializers.UUIDField(allow_null=True, required=False)


class ChecklistQuerySerializer(serializers.Serializer):
    project_id = serializers.UUIDField(required=False)
