from django.apps import AppConfig
from django.db.models import Prefetch


class CaptionsConfig(AppConfig):
    name = "captions"

    def ready(self) -> None:
        from captions.models import VoiceCaption
        from captions.serializers import CaptureVoiceCaptionSerializer
        from captions.services.uploads import VOICE_CAPTION_UPLOAD_HANDLER
        from captures.models import Capture
        from captures.registry import register_entity_field
        from mediafiles.upload_handlers import register_upload_handler

        register_entity_field(
            "voice_captions",
            build_field=lambda: CaptureVoiceCaptionSerializer(
                source="prefetched_voice_captions", many=True, read_only=True
            ),
            prefetch=Prefetch("voice_captions", to_attr="prefetched_voice_captions"),
        )
        Capture.user_lookups += ("voice_captions__author",)  # type: ignore[assignment]
        register_upload_handler(VoiceCaption, VOICE_CAPTION_UPLOAD_HANDLER)
