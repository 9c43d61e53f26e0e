from rest_framework import serializers

from captions.models import VoiceCaption
from captures.fields import WholeSecondsField
from common.models import Locale


class CaptureVoiceCaptionSerializer(serializers.ModelSerializer[VoiceCaption]):
    """A voice caption inside its capture."""

    author_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = VoiceCaption
        fields = read_only_fields = [
            "id",
            "author_id",
            "language",
            "duration_s",
            "size_bytes",
            "upload_state",
            "transcribe_state",
            "failure_reason",
            "text",
            "created_at",
        ]


class VoiceCaptionSerializer(CaptureVoiceCaptionSerializer):
    """A voice caption. `version` is that of its capture."""

    capture_id = serializers.UUIDField()
    version = serializers.IntegerField(source="capture.version")

    class Meta:
        model = VoiceCaption
        fields = read_only_fields = [
            *CaptureVoiceCaptionSerializer.Meta.fields,
            "capture_id",
            "received_bytes",
            "version",
        ]


class VoiceCaptionCreateSerializer(serializers.Serializer):
    """The uploaded file later corrects `durationS`."""

    id = serializers.UUIDField()
    capture_id = serializers.UUIDField()
    language = serializers.ChoiceField(Locale.choices)
    size_bytes = serializers.IntegerField(min_value=0)
    duration_s = WholeSecondsField(min_value=0, allow_null=True, required=False)
