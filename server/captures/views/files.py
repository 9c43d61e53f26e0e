from uuid import UUID

from django.http import Http404, HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request

from captures.inputs import VariantQuerySerializer
from captures.limits import MAX_SIZE_BYTES
from captures.models import Annotation, Capture, CaptureKind
from captures.selectors import (
    get_annotation,
    get_capture,
    list_restorable_captures,
    list_uploaded_captures,
)
from captures.variants import Variant, get_variant_file
from common.validation import parse_input
from mediafiles.errors import check_limit
from mediafiles.media_info import get_extension
from mediafiles.responses import build_file_response
from mediafiles.upload_headers import parse_upload_headers
from mediafiles.views import FILE_RESPONSES, FileUploadView
from projects.selectors import get_writable_project
from teams.access import TeamView
from teams.models import Role
from teams.permissions import check_is_author


@extend_schema_view(put=extend_schema(operation_id="uploadCaptureFile"))
class CaptureFileView(FileUploadView, TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PUT": Role.MEMBER}

    def get_upload_record(self, request: Request) -> Capture:
        # A capture in the trash still takes its file, so that restoring it restores the photo.
        capture = get_capture(team_id=self.membership.team_id, capture_id=self.kwargs["capture_id"])
        if not capture.is_uploaded:
            check_is_author(self.membership, capture.author_id)
            get_writable_project(team_id=capture.team_id, project_id=capture.project_id)
        return capture

    @extend_schema(
        operation_id="downloadCaptureFile",
        parameters=[VariantQuerySerializer],
        responses=FILE_RESPONSES,
    )
    def get(self, request: Request, capture_id: UUID) -> HttpResponseBase:
        """Download the file or a rendition. Of a capture in the trash, only the thumbnail."""
        variant = parse_input(VariantQuerySerializer, request.query_params)["variant"]
        captures = list_uploaded_captures(team_id=self.membership.team_id)
        if variant == Variant.THUMBNAIL:
            captures |= list_restorable_captures(membership=self.membership)
        file = get_variant_file(get_object_or_404(captures, id=capture_id), variant)
        if file is None:
            raise Http404(f"Capture {capture_id} has no variant {variant}")
        return build_file_response(
            request,
            key=file.key,
            content_type=file.content_type,
            filename=f"{capture_id}{get_extension(file.content_type)}",
        )


@extend_schema_view(put=extend_schema(operation_id="uploadAnnotationFile"))
class AnnotationFileView(FileUploadView, TeamView):
    minimum_roles = {"PUT": Role.MEMBER}

    def get_upload_record(self, request: Request) -> Annotation:
        annotation = get_annotation(
            team_id=self.membership.team_id, annotation_id=self.kwargs["annotation_id"]
        )
        check_is_author(self.membership, annotation.author_id)
        total_bytes = parse_upload_headers(request.headers).total_bytes
        check_limit("File size", total_bytes, MAX_SIZE_BYTES[CaptureKind.PHOTO])
        return annotation
