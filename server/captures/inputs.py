"""Request bodies and query parameters."""

from typing import Any

from rest_framework import serializers

from captures.fields import OffsetDateTimeField, WholeSecondsField
from captures.layers import AnnotationLayerSerializer
from captures.models import (
    MAX_AREA_LENGTH,
    MAX_CAPTION_LENGTH,
    MAX_COMMENT_LENGTH,
    CaptureKind,
    CaptureSource,
    CaptureStage,
)
from captures.variants import Variant
from common.fields import CleanTextField, FiniteFloatField, LatitudeField, LongitudeField
from mediafiles.images import MAX_EDGE_PX


class CaptureUpdateSerializer(serializers.Serializer):
    """After creation, only the author can set the location, and only while there is none."""

    project_id = serializers.UUIDField()
    caption = CleanTextField(
        max_length=MAX_CAPTION_LENGTH, is_multiline=True, allow_blank=True, required=False
    )
    area = CleanTextField(max_length=MAX_AREA_LENGTH, allow_blank=True, required=False)
    stage = serializers.ChoiceField(CaptureStage.choices, allow_null=True, required=False)
    before_capture_id = serializers.UUIDField(allow_null=True, required=False)
    is_internal = serializers.BooleanField(required=False)
    lat = LatitudeField(allow_null=True, required=False)
    lng = LongitudeField(allow_null=True, required=False)
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True, required=False)
    is_location_mocked = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        missing_names = [name for name in ("lat", "lng") if attrs.get(name) is None]
        if len(missing_names) == 1:
            message = "lat and lng must be given together"
            raise serializers.ValidationError({missing_names[0]: message}, "required")
        return attrs


class CaptureCreateSerializer(CaptureUpdateSerializer):
    """The uploaded file later corrects `width`, `height` and `durationS`."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(CaptureKind.choices)
    source = serializers.ChoiceField(CaptureSource.choices, required=False)  # type: ignore[assignment]
    taken_at = OffsetDateTimeField()
    size_bytes = serializers.IntegerField(min_value=0)
    width = serializers.IntegerField(
        min_value=0, max_value=MAX_EDGE_PX, allow_null=True, required=False
    )
    height = serializers.IntegerField(
        min_value=0, max_value=MAX_EDGE_PX, allow_null=True, required=False
    )
    duration_s = WholeSecondsField(min_value=0, allow_null=True, required=False)
    checklist_item_id = serializers.UUIDField(allow_null=True, required=False)


class AnnotationCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    layer = AnnotationLayerSerializer()


class CommentCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = CleanTextField(max_length=MAX_COMMENT_LENGTH, is_multiline=True)


class VariantQuerySerializer(serializers.Serializer):
    variant = serializers.ChoiceField(Variant.choices, default=Variant.ORIGINAL.value)
