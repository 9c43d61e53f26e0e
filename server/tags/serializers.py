from typing import Any

from rest_framework import serializers

from captures.serializers import CaptureSerializer
from common.fields import CleanTextField
from tags.models import MAX_TAG_NAME_LENGTH, Tag


class TagSerializer(serializers.ModelSerializer[Tag]):
    class Meta:
        model = Tag
        fields = read_only_fields = ["id", "version", "name", "merged_ids", "last_used_at"]


class AddedTagSerializer(TagSerializer):
    capture = CaptureSerializer()

    class Meta(TagSerializer.Meta):
        fields = [*TagSerializer.Meta.fields, "capture"]


class TagNameSerializer(serializers.Serializer):
    name = CleanTextField(max_length=MAX_TAG_NAME_LENGTH)


class TagReferenceSerializer(TagNameSerializer):
    tag_id = serializers.UUIDField(
        required=False, help_text="Takes precedence over name while that tag exists."
    )


class TagIdsField(serializers.ListField):
    def __init__(self) -> None:
        super().__init__(
            child=serializers.UUIDField(),
            read_only=True,
            help_text="Each is a tag's id, one of its mergedIds, or the id of a deleted tag.",
        )

    def get_attribute(self, instance: Any) -> list[Any]:
        return [capture_tag.tag_id for capture_tag in instance.prefetched_capture_tags]
