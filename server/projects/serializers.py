from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import CleanTextField, LatitudeField, LongitudeField
from projects import models
from projects.models import Project, ProjectStatus
from teams.models import MAX_PHONE_LENGTH


def _build_optional_text_field(max_length: int, *, is_multiline: bool = False) -> CleanTextField:
    return CleanTextField(
        max_length=max_length, required=False, allow_blank=True, is_multiline=is_multiline
    )


class ProjectCoverSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    rendition_key = serializers.CharField()


class ProjectSerializer(serializers.ModelSerializer):
    cover = serializers.SerializerMethodField()

    class Meta:
        model = Project
        fields = [
            "id",
            "version",
            "name",
            "address",
            "lat",
            "lng",
            "status",
            "cover_capture_id",
            "cover",
            "capture_count",
            "last_capture_at",
            "content_version",
            "customer_name",
            "customer_phone",
            "claim_number",
            "loss_date",
            "notes",
            "merged_project_ids",
            "created_by",
            "created_at",
        ]
        read_only_fields = fields

    @extend_schema_field(ProjectCoverSerializer(allow_null=True))
    def get_cover(self, project: Project) -> dict[str, Any] | None:
        if project.displayed_cover_id is None:
            return None
        return {
            "id": str(project.displayed_cover_id),
            "rendition_key": project.displayed_cover_rendition_key,
        }


class DeletedProjectSerializer(ProjectSerializer):
    class Meta(ProjectSerializer.Meta):
        fields = [*ProjectSerializer.Meta.fields, "deleted_at"]
        read_only_fields = fields


class ProjectInputSerializer(serializers.Serializer):
    name = CleanTextField(max_length=models.MAX_NAME_LENGTH)
    address = _build_optional_text_field(models.MAX_ADDRESS_LENGTH)
    lat = LatitudeField(required=False, allow_null=True)
    lng = LongitudeField(required=False, allow_null=True)
    status = serializers.ChoiceField(ProjectStatus.choices, required=False)
    customer_name = _build_optional_text_field(models.MAX_CUSTOMER_NAME_LENGTH)
    customer_phone = _build_optional_text_field(MAX_PHONE_LENGTH)
    claim_number = _build_optional_text_field(models.MAX_CLAIM_NUMBER_LENGTH)
    loss_date = serializers.DateField(required=False, allow_null=True)
    notes = _build_optional_text_field(models.MAX_NOTES_LENGTH, is_multiline=True)


class ProjectCreateSerializer(ProjectInputSerializer):
    id = serializers.UUIDField()


class ProjectUpdateSerializer(ProjectInputSerializer):
    cover_capture_id = serializers.UUIDField(required=False, allow_null=True)


class ProjectQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(ProjectStatus.choices, required=False)
