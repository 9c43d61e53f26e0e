from typing import IO, Any
from uuid import UUID

import filetype
from django.utils import timezone

from activity.models import ActivityType
from activity.services import delete_activities, record_activity
from attachments.models import MAX_SIZE_BYTES, Attachment
from attachments.selectors import get_attachment
from changes.services import lock_team, record_change
from common.models import apply_changes
from mediafiles.errors import check_declared_size
from mediafiles.media_info import MediaInfo
from mediafiles.upload_handlers import UploadHandler
from projects.selectors import get_destination_project
from teams.models import Membership
from teams.permissions import check_is_author_or_admin

SIGNATURE_BYTES = 8192
UNKNOWN_CONTENT_TYPE = "application/octet-stream"


def create_attachment(*, membership: Membership, fields: dict[str, Any]) -> tuple[Attachment, bool]:
    """Return the attachment with the id in `fields`, and whether this call created it."""
    team_id = membership.team_id
    attachment = Attachment(team_id=team_id, author_id=membership.user_id, **fields)
    check_declared_size(attachment.size_bytes, MAX_SIZE_BYTES)
    with lock_team(team_id):
        if Attachment.objects.filter(id=attachment.id).exists():
            return get_attachment(team_id=team_id, attachment_id=attachment.id), False
        project = get_destination_project(team_id=team_id, project_id=attachment.project_id)
        attachment.project_id = project.id
        attachment.save(force_insert=True)
        record_change(attachment)
    return attachment, True


def delete_attachment(*, membership: Membership, attachment_id: UUID) -> None:
    with lock_team(membership.team_id):
        attachment = get_attachment(team_id=membership.team_id, attachment_id=attachment_id)
        check_is_author_or_admin(membership, attachment.author_id)
        if attachment.deleted_at is None:
            apply_changes(attachment, {"deleted_at": timezone.now()})
            record_change(attachment)
            delete_activities(team_id=attachment.team_id, ref_ids=[attachment.id])


def _inspect_attachment_file(attachment: Attachment, file: IO[bytes]) -> MediaInfo:
    # filetype knows binary signatures only, so HTML and SVG never get a type that runs scripts.
    return MediaInfo(filetype.guess_mime(file.read(SIGNATURE_BYTES)) or UNKNOWN_CONTENT_TYPE)


def _complete_attachment_upload(attachment: Attachment, media_info: MediaInfo) -> None:
    if attachment.deleted_at is None:
        record_activity(
            team_id=attachment.team_id,
            project_id=attachment.project_id,
            actor_id=attachment.author_id,
            type=ActivityType.FILE_ADDED,
            ref_id=attachment.id,
            details={"name": attachment.name},
        )


ATTACHMENT_UPLOAD_HANDLER = UploadHandler(
    inspect_file=_inspect_attachment_file,
    complete_upload=_complete_attachment_upload,
    publish_change=record_change,
)
