from datetime import timedelta

from django.apps import apps
from django.db.models import Max
from django.utils import timezone

from changes.services import lock_team
from mediafiles.deletion import delete_with_files
from mediafiles.models import UploadPart
from mediafiles.uploads import reset_upload

ABANDONED_UPLOAD_AGE = timedelta(days=14)


def discard_abandoned_uploads() -> None:
    """Delete all parts of each upload whose newest part is older than ABANDONED_UPLOAD_AGE."""
    cutoff = timezone.now() - ABANDONED_UPLOAD_AGE
    abandoned_uploads = (
        UploadPart.objects.values_list("model_label", "record_id")
        .annotate(last_part_at=Max("created_at"))
        .filter(last_part_at__lt=cutoff)
    )
    for model_label, record_id, _ in abandoned_uploads:
        parts = UploadPart.objects.filter(model_label=model_label, record_id=record_id)
        record = apps.get_model(model_label).objects.filter(pk=record_id).first()
        if record is None:
            delete_with_files(parts)
            continue
        with lock_team(record.team_id):
            was_resumed = parts.filter(created_at__gte=cutoff).exists()
            if not was_resumed:
                reset_upload(record)
