from rest_framework import serializers

from attachments.models import MAX_NAME_LENGTH, Attachment
from common.fields import CleanTextField


class AttachmentSerializer(serializers.ModelSerializer[Attachment]):
    project_id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Attachment
        fields = read_only_fields = [
            "id",
            "version",
            "project_id",
            "author_id",
            "name",
            "size_bytes",
            "content_type",
            "upload_state",
            "created_at",
            "deleted_at",
        ]


class AttachmentCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    name = CleanTextField(max_length=MAX_NAME_LENGTH)
    size_bytes = serializers.IntegerField(min_value=0)
