from uuid import UUID

from django.http import Http404, HttpResponseBase
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from captions.models import VoiceCaption
from captions.selectors import get_live_voice_caption, get_voice_caption
from captions.serializers import VoiceCaptionCreateSerializer, VoiceCaptionSerializer
from captions.services.editing import (
    create_voice_caption,
    delete_voice_caption,
    retry_transcription,
)
from captures.serializers import CaptureSerializer, serialize_capture
from common.validation import parse_input
from mediafiles.media_info import get_extension
from mediafiles.responses import build_file_response
from mediafiles.views import FILE_RESPONSES, FileUploadView
from teams.access import TeamView
from teams.models import Role
from teams.permissions import check_is_author


class VoiceCaptionListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(
        operation_id="createVoiceCaption",
        request=VoiceCaptionCreateSerializer,
        responses={200: VoiceCaptionSerializer, 201: VoiceCaptionSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(VoiceCaptionCreateSerializer, request.data)
        voice_caption, is_created = create_voice_caption(membership=self.membership, fields=fields)
        status = 201 if is_created else 200
        return Response(VoiceCaptionSerializer(voice_caption).data, status=status)


class VoiceCaptionDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "DELETE": Role.MEMBER}

    @extend_schema(operation_id="getVoiceCaption", responses=VoiceCaptionSerializer)
    def get(self, request: Request, voice_caption_id: UUID) -> Response:
        voice_caption = get_live_voice_caption(
            team_id=self.membership.team_id, voice_caption_id=voice_caption_id
        )
        return Response(VoiceCaptionSerializer(voice_caption).data)

    @extend_schema(operation_id="deleteVoiceCaption", responses={204: None})
    def delete(self, request: Request, voice_caption_id: UUID) -> Response:
        """Delete the audio and its transcript. Only its author or an admin may."""
        delete_voice_caption(membership=self.membership, voice_caption_id=voice_caption_id)
        return Response(status=204)


class VoiceCaptionRetryView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(operation_id="retryVoiceCaption", request=None, responses=CaptureSerializer)
    def post(self, request: Request, voice_caption_id: UUID) -> Response:
        """Queue a failed transcription again."""
        capture = retry_transcription(
            team_id=self.membership.team_id, voice_caption_id=voice_caption_id
        )
        return Response(serialize_capture(capture))


@extend_schema_view(put=extend_schema(operation_id="uploadVoiceCaptionFile"))
class VoiceCaptionFileView(FileUploadView, TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PUT": Role.MEMBER}

    def get_upload_record(self, request: Request) -> VoiceCaption:
        voice_caption = get_voice_caption(
            team_id=self.membership.team_id, voice_caption_id=self.kwargs["voice_caption_id"]
        )
        check_is_author(self.membership, voice_caption.author_id)
        return voice_caption

    @extend_schema(operation_id="downloadVoiceCaptionFile", responses=FILE_RESPONSES)
    def get(self, request: Request, voice_caption_id: UUID) -> HttpResponseBase:
        voice_caption = get_live_voice_caption(
            team_id=self.membership.team_id, voice_caption_id=voice_caption_id
        )
        if not voice_caption.is_uploaded:
            raise Http404(f"Voice caption {voice_caption_id} has no file yet")
        return build_file_response(
            request,
            key=voice_caption.storage_key,
            content_type=voice_caption.content_type,
            filename=f"{voice_caption_id}{get_extension(voice_caption.content_type)}",
        )
