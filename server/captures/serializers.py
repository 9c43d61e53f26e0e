"""Response bodies."""

from typing import Any

from rest_framework import serializers

from captures import registry
from captures.fields import OffsetDateTimeField
from captures.layers import StoredLayerField
from captures.models import Annotation, Capture, Comment
from captures.selectors import prefetch_entity_fields
from projects.serializers import DeletedProjectSerializer


class AnnotationSerializer(serializers.ModelSerializer[Annotation]):
    layer = StoredLayerField()

    class Meta:
        model = Annotation
        fields = read_only_fields = ["id", "layer", "upload_state"]


class CommentSerializer(serializers.ModelSerializer[Comment]):
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(source="author.public_name", allow_null=True)

    class Meta:
        model = Comment
        fields = read_only_fields = ["id", "author_id", "author_name", "text", "created_at"]


class CaptureSerializer(serializers.ModelSerializer[Capture]):
    project_id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(source="author.public_name", allow_null=True)
    taken_at = OffsetDateTimeField(source="local_taken_at")
    rendition_key = serializers.CharField(allow_null=True)
    annotation = AnnotationSerializer(allow_null=True)
    comments = CommentSerializer(source="prefetched_comments", many=True)

    class Meta:
        model = Capture
        fields = read_only_fields = [
            "id",
            "version",
            "project_id",
            "author_id",
            "author_name",
            "kind",
            "source",
            "taken_at",
            "lat",
            "lng",
            "accuracy_m",
            "is_location_mocked",
            "size_bytes",
            "width",
            "height",
            "duration_s",
            "checklist_item_id",
            "area",
            "stage",
            "before_capture_id",
            "is_internal",
            "caption",
            "upload_state",
            "received_bytes",
            "received_at",
            "sha256",
            "md5",
            "content_type",
            "rendition_key",
            "annotation",
            "comments",
            "deleted_at",
        ]

    def get_fields(self) -> dict[str, Any]:
        added_fields = {name: field.build_field() for name, field in registry.entity_fields.items()}
        return super().get_fields() | added_fields


class TrashSerializer(serializers.Serializer):
    results = CaptureSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    projects = DeletedProjectSerializer(many=True)
    retention_days = serializers.IntegerField()


def serialize_capture(capture: Capture) -> dict[str, Any]:
    """Return the current entity of `capture`, read again so that no cached relation is stale."""
    return CaptureSerializer(prefetch_entity_fields(Capture.objects.all()).get(id=capture.id)).data
