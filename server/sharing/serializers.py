from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from captures.fields import OffsetDateTimeField
from common.fields import CleanTextField
from sharing.models import MAX_LABEL_LENGTH, ShareLink, ShareLinkState
from sharing.selectors import count_excluded_captures, list_visible_captures
from teams.models import Role

MIN_PASSWORD_LENGTH = 6
MAX_PASSWORD_LENGTH = 128
MAX_SELECTED_CAPTURE_COUNT = 5_000
PREVIEW_CAPTURE_COUNT = 3


class ShareLinkQuerySerializer(serializers.Serializer):
    project_id = serializers.UUIDField(required=False)


class ShareLinkUpdateSerializer(serializers.Serializer):
    all = serializers.BooleanField(
        required=False, help_text="Share the whole project, including later captures."
    )
    capture_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_SELECTED_CAPTURE_COUNT, required=False
    )
    label = CleanTextField(max_length=MAX_LABEL_LENGTH, allow_blank=True, required=False)  # type: ignore[assignment]
    password = CleanTextField(
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
        allow_null=True,
        required=False,
    )
    expires_at = OffsetDateTimeField(allow_null=True, required=False)
    with_captions = serializers.BooleanField(required=False)

    def validate_expires_at(self, expires_at: datetime | None) -> datetime | None:
        if expires_at is not None and expires_at <= timezone.now():
            raise serializers.ValidationError(
                f"expiresAt {expires_at.isoformat()} is not in the future", code="not_in_future"
            )
        return expires_at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_scope_unchanged = self.partial and "all" not in attrs and "capture_ids" not in attrs
        if not is_scope_unchanged and bool(attrs.get("all")) == bool(attrs.get("capture_ids")):
            raise serializers.ValidationError(
                {"capture_ids": "Send either a non-empty captureIds or all=true"}, code="invalid"
            )
        return attrs


class ShareLinkCreateSerializer(ShareLinkUpdateSerializer):
    id = serializers.UUIDField(required=False)
    project_id = serializers.UUIDField()


class ShareLinkSummarySerializer(serializers.Serializer):
    """Needs the requester's `membership` in its context."""

    id = serializers.UUIDField()
    project_id = serializers.UUIDField()
    url = serializers.SerializerMethodField(help_text="Null for a viewer.")
    label = serializers.CharField()  # type: ignore[assignment]
    state = serializers.ChoiceField(ShareLinkState.choices)
    all = serializers.BooleanField(source="is_whole_project")
    is_frozen = serializers.BooleanField(
        help_text="A former member has the URL, so the link may gain no capture."
    )
    capture_count = serializers.IntegerField(help_text="Captures that the gallery shows now.")
    cover_capture_id = serializers.UUIDField(allow_null=True)
    with_captions = serializers.BooleanField()
    has_password = serializers.BooleanField()
    expires_at = OffsetDateTimeField(source="local_expires_at", allow_null=True)
    revoked_at = serializers.DateTimeField(allow_null=True)
    view_count = serializers.IntegerField()
    download_count = serializers.IntegerField()
    created_by = serializers.UUIDField(source="created_by_id", allow_null=True)
    created_at = serializers.DateTimeField()

    def get_url(self, link: ShareLink) -> str | None:
        return link.url if self.context["membership"].has_role(Role.MEMBER) else None


class ShareLinkExcludedCountsSerializer(serializers.Serializer):
    deleted = serializers.IntegerField()
    moved = serializers.IntegerField()
    internal = serializers.IntegerField()
    pending = serializers.IntegerField()


class ShareLinkSerializer(ShareLinkSummarySerializer):
    capture_ids = serializers.SerializerMethodField(
        help_text="Selected captures that are still in the project. Empty when `all` is true."
    )
    preview_capture_ids = serializers.SerializerMethodField()
    excluded_counts = serializers.SerializerMethodField()

    def get_capture_ids(self, link: ShareLink) -> list[UUID]:
        captures = link.selected_captures.filter(project_id=link.project_id, deleted_at=None)
        return list(captures.order_by("-taken_at").values_list("id", flat=True))

    def get_preview_capture_ids(self, link: ShareLink) -> list[UUID]:
        captures = list_visible_captures(link=link).order_by("-taken_at")
        return list(captures.values_list("id", flat=True)[:PREVIEW_CAPTURE_COUNT])

    @extend_schema_field(ShareLinkExcludedCountsSerializer)
    def get_excluded_counts(self, link: ShareLink) -> dict[str, int]:
        return count_excluded_captures(link=link)
