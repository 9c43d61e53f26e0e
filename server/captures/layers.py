"""The annotation layer. It is stored as it is sent, so its keys are camelCase."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import FiniteFloatField
from mediafiles.images import MAX_EDGE_PX

LAYER_VERSION = 1
MAX_SHAPE_COUNT = 500
MAX_TEXT_LENGTH = 500
SHAPE_TYPES = ["arrow", "circle", "rectangle", "freehand", "text"]
POINT_COUNTS = {"arrow": 2, "circle": 2, "rectangle": 2, "text": 1}


class AnnotationShapeSerializer(serializers.Serializer):
    id = serializers.CharField(max_length=64)
    type = serializers.ChoiceField(SHAPE_TYPES)
    color = serializers.RegexField(r"^#[0-9A-Fa-f]{6}$")
    strokeWidth = FiniteFloatField(min_value=0, max_value=MAX_EDGE_PX)  # noqa: N815
    points = serializers.ListField(
        child=serializers.ListField(
            # A shape may extend beyond the edges of the photo.
            child=FiniteFloatField(min_value=-MAX_EDGE_PX, max_value=2 * MAX_EDGE_PX),
            min_length=2,
            max_length=2,
        ),
        min_length=1,
    )
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, trim_whitespace=False)
    fontSize = FiniteFloatField(min_value=0, max_value=MAX_EDGE_PX, required=False)  # noqa: N815

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        shape_type, point_count = attrs["type"], len(attrs["points"])
        expected_count = POINT_COUNTS.get(shape_type, point_count)
        if point_count != expected_count:
            message = f"Type {shape_type} takes {expected_count} points, not {point_count}"
            raise serializers.ValidationError({"points": message})
        if shape_type == "text" and "text" not in attrs:
            raise serializers.ValidationError({"text": "Type text takes a text"}, "required")
        return attrs


class AnnotationLayerSerializer(serializers.Serializer):
    """Shapes in the pixel coordinates of the upright photo of `width` by `height`."""

    version = serializers.IntegerField(min_value=LAYER_VERSION, max_value=LAYER_VERSION)
    width = serializers.IntegerField(min_value=1, max_value=MAX_EDGE_PX)
    height = serializers.IntegerField(min_value=1, max_value=MAX_EDGE_PX)
    shapes = serializers.ListField(child=AnnotationShapeSerializer(), max_length=MAX_SHAPE_COUNT)


@extend_schema_field(AnnotationLayerSerializer)
class StoredLayerField(serializers.JSONField):
    """Returns a validated layer without visiting each of its points again."""
