from django.apps import AppConfig


class AttachmentsConfig(AppConfig):
    name = "attachments"

    def ready(self) -> None:
        from attachments.models import Attachment
        from attachments.selectors import list_synced_attachments
        from attachments.serializers import AttachmentSerializer
        from attachments.services import ATTACHMENT_UPLOAD_HANDLER
        from changes.registry import register_entity_type
        from mediafiles.upload_handlers import register_upload_handler

        register_entity_type(Attachment, AttachmentSerializer, list_synced_attachments)
        register_upload_handler(Attachment, ATTACHMENT_UPLOAD_HANDLER)
