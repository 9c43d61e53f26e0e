from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from attachments.models import Attachment
from attachments.selectors import get_attachment, list_uploaded_attachments
from attachments.serializers import AttachmentCreateSerializer, AttachmentSerializer
from attachments.services import create_attachment, delete_attachment
from common.validation import parse_input
from mediafiles.responses import build_file_response
from mediafiles.views import FILE_RESPONSES, FileUploadView
from projects.selectors import get_writable_project
from teams.access import TeamView
from teams.models import Role
from teams.permissions import check_is_author


class AttachmentListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(
        operation_id="createAttachment",
        request=AttachmentCreateSerializer,
        responses={200: AttachmentSerializer, 201: AttachmentSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(AttachmentCreateSerializer, request.data)
        attachment, is_created = create_attachment(membership=self.membership, fields=fields)
        return Response(AttachmentSerializer(attachment).data, status=201 if is_created else 200)


class AttachmentDetailView(TeamView):
    minimum_roles = {"DELETE": Role.MEMBER}

    @extend_schema(operation_id="deleteAttachment", responses={204: None})
    def delete(self, request: Request, attachment_id: UUID) -> Response:
        """A member who is not an admin must be the author."""
        delete_attachment(membership=self.membership, attachment_id=attachment_id)
        return Response(status=204)


@extend_schema_view(put=extend_schema(operation_id="uploadAttachmentFile"))
class AttachmentFileView(FileUploadView, TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PUT": Role.MEMBER}

    def get_upload_record(self, request: Request) -> Attachment:
        attachment = get_attachment(
            team_id=self.membership.team_id, attachment_id=self.kwargs["attachment_id"]
        )
        if not attachment.is_uploaded:
            check_is_author(self.membership, attachment.author_id)
            get_writable_project(team_id=attachment.team_id, project_id=attachment.project_id)
        return attachment

    @extend_schema(operation_id="downloadAttachmentFile", responses=FILE_RESPONSES)
    def get(self, request: Request, attachment_id: UUID) -> HttpResponseBase:
        attachments = list_uploaded_attachments(team_id=self.membership.team_id)
        attachment = get_object_or_404(attachments, id=attachment_id)
        return build_file_response(
            request,
            key=attachment.storage_key,
            content_type=attachment.content_type,
            filename=attachment.name,
            as_attachment=True,
        )
