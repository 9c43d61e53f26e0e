from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from attachments.models import Attachment
from mediafiles.models import UploadState


def list_synced_attachments(*, team_id: UUID) -> QuerySet[Attachment]:
    return Attachment.objects.filter(team_id=team_id, deleted_at=None)


def list_uploaded_attachments(*, team_id: UUID) -> QuerySet[Attachment]:
    attachments = list_synced_attachments(team_id=team_id)
    return attachments.filter(upload_state=UploadState.UPLOADED, project__deleted_at=None)


def get_attachment(*, team_id: UUID, attachment_id: UUID) -> Attachment:
    """Return the attachment even if it was deleted."""
    return get_object_or_404(Attachment, team_id=team_id, id=attachment_id)
