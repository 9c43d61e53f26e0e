from typing import Any

from rest_framework import serializers

from changes.epoch import get_epoch
from mediafiles.models import UploadedFile, UploadState


class AcknowledgementSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    upload_state = serializers.ChoiceField(UploadState.choices)
    received_bytes = serializers.IntegerField()
    sha256 = serializers.CharField(required=False)
    md5 = serializers.CharField(required=False)
    epoch = serializers.CharField(required=False)


def serialize_acknowledgement(record: UploadedFile) -> dict[str, Any]:
    fields = {
        "id": record.pk,
        "upload_state": record.upload_state,
        "received_bytes": record.received_bytes,
    }
    if record.is_uploaded:
        fields |= {"sha256": record.sha256, "md5": record.md5, "epoch": get_epoch()}
    return AcknowledgementSerializer(fields).data
