from rest_framework import serializers

from captures.fields import OffsetDateTimeField
from common.models import Locale
from documents.models import JobFailureReason

MAX_PENDING_CAPTURE_COUNT = 5000
MAX_UTC_OFFSET_MINUTES = 14 * 60


class PendingCaptureSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    taken_at = OffsetDateTimeField()


class FileJobCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField(required=False)
    pending_captures = serializers.ListField(
        child=PendingCaptureSerializer(),
        max_length=MAX_PENDING_CAPTURE_COUNT,
        default=list,
        help_text="Captures that only the phone knows of, to be listed as excluded.",
    )
    language = serializers.ChoiceField(
        Locale.choices, required=False, help_text="The default is the user's locale."
    )
    region = serializers.RegexField(
        r"^([A-Z]{2}|[0-9]{3})$",
        required=False,
        help_text="An ISO 3166 or UN M49 code. It sets the paper size and the formats.",
    )
    utc_offset_minutes = serializers.IntegerField(
        min_value=-MAX_UTC_OFFSET_MINUTES,
        max_value=MAX_UTC_OFFSET_MINUTES,
        required=False,
        help_text="The requester's offset, for the date that the file carries.",
    )


class FileJobSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    progress = serializers.FloatField(min_value=0, max_value=1)
    failure_reason = serializers.ChoiceField(JobFailureReason.choices, allow_blank=True)
    file_name = serializers.CharField()
    size_bytes = serializers.IntegerField(allow_null=True)
    excluded_capture_ids = serializers.ListField(child=serializers.UUIDField())
    excluded_captures = PendingCaptureSerializer(many=True)
    excluded_internal_count = serializers.IntegerField()
    has_withdrawn_content = serializers.BooleanField(
        help_text="The file holds something that has since been deleted, moved out or marked "
        "team-only, so only a signed-in member can download it."
    )
