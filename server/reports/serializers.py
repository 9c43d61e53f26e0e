from rest_framework import serializers

from common.fields import CleanTextField
from documents.serializers import FileJobCreateSerializer, FileJobSerializer
from reports.models import (
    MAX_CAPTURE_COUNT,
    MAX_SUMMARY_LENGTH,
    MAX_TITLE_LENGTH,
    PHOTOS_PER_PAGE_CHOICES,
    ReportState,
)


class ReportQuerySerializer(serializers.Serializer):
    project_id = serializers.UUIDField(required=False)


class ReportOptionsSerializer(serializers.Serializer):
    project_id = serializers.UUIDField()
    title = CleanTextField(max_length=MAX_TITLE_LENGTH)
    summary = CleanTextField(
        max_length=MAX_SUMMARY_LENGTH, is_multiline=True, allow_blank=True, default=""
    )
    capture_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_CAPTURE_COUNT
    )
    per_page = serializers.ChoiceField(PHOTOS_PER_PAGE_CHOICES, default=2)
    with_captions = serializers.BooleanField(default=True)
    with_logo = serializers.BooleanField(default=True)
    with_sections = serializers.BooleanField(default=True, help_text="Group by area and stage.")
    with_stamp = serializers.BooleanField(
        default=False, help_text="Print the time and location on each photo's copy."
    )
    with_checklists = serializers.BooleanField(default=False)


class ReportCreateSerializer(FileJobCreateSerializer, ReportOptionsSerializer):
    pass


class ReportSerializer(FileJobSerializer, ReportOptionsSerializer):
    state = serializers.ChoiceField(ReportState.choices, source="report_state")
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(source="author.public_name", allow_null=True)
    page_count = serializers.IntegerField(allow_null=True)


class ReportViewLinkSerializer(serializers.Serializer):
    url = serializers.URLField()
