from django.apps import AppConfig


class CapturesConfig(AppConfig):
    name = "captures"

    def ready(self) -> None:
        from captures.models import Annotation, Capture
        from captures.selectors import list_synced_captures
        from captures.serializers import CaptureSerializer
        from captures.services.project_summary import apply_chosen_cover
        from captures.services.uploads import ANNOTATION_UPLOAD_HANDLER, CAPTURE_UPLOAD_HANDLER
        from changes.registry import register_entity_type
        from mediafiles.upload_handlers import register_upload_handler
        from projects.hooks import register_project_updated_hook

        register_entity_type(Capture, CaptureSerializer, list_synced_captures)
        register_upload_handler(Capture, CAPTURE_UPLOAD_HANDLER)
        register_upload_handler(Annotation, ANNOTATION_UPLOAD_HANDLER)
        register_project_updated_hook(apply_chosen_cover)
