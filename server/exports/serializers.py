from typing import Any

from rest_framework import serializers

from attachments.models import MAX_NAME_LENGTH
from common.errors import InvalidFieldError
from common.fields import CleanTextField
from documents.models import JobState
from documents.serializers import FileJobCreateSerializer, FileJobSerializer
from exports.models import ExportScope, PendingFileKind

MAX_PENDING_FILE_COUNT = 5000


class ExportQuerySerializer(serializers.Serializer):
    project_id = serializers.UUIDField(required=False)


class PendingFileSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PendingFileKind.choices)
    name = CleanTextField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")


class ExportCreateSerializer(FileJobCreateSerializer):
    scope = serializers.ChoiceField(ExportScope.choices)
    project_id = serializers.UUIDField(required=False, allow_null=True)
    with_internal = serializers.BooleanField(default=False, help_text="Add team-only captures.")
    pending_files = serializers.ListField(
        child=PendingFileSerializer(),
        max_length=MAX_PENDING_FILE_COUNT,
        default=list,
        help_text="Other files that the phone has yet to send, to be listed as excluded.",
    )

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        if fields["scope"] == ExportScope.PROJECT and not fields.get("project_id"):
            raise InvalidFieldError("project_id", "required", "Scope 'project' needs a projectId")
        if fields["scope"] == ExportScope.ALL and fields.get("project_id"):
            raise InvalidFieldError("project_id", "invalid", "Scope 'all' takes no projectId")
        return fields


class ExportJobSerializer(FileJobSerializer):
    scope = serializers.ChoiceField(ExportScope.choices)
    project_id = serializers.UUIDField(allow_null=True)
    project_title = serializers.CharField(allow_null=True)
    with_internal = serializers.BooleanField()
    state = serializers.ChoiceField(JobState.choices)
    capture_count = serializers.IntegerField(allow_null=True)
    excluded_files = PendingFileSerializer(many=True)
    missing_file_count = serializers.IntegerField(
        help_text="Files that the storage has lost. The ZIP's excluded.csv names them."
    )
    url = serializers.SerializerMethodField(help_text="Downloads the ZIP with no account.")
    expires_at = serializers.DateTimeField()

    def get_url(self, export: Any) -> str | None:
        return None if export.has_withdrawn_content else export.url
