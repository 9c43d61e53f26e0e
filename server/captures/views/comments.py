from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from captures.inputs import CommentCreateSerializer
from captures.serializers import CaptureSerializer, serialize_capture
from captures.services.comments import add_comment, delete_comment
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role


class CommentListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(
        operation_id="addComment",
        request=CommentCreateSerializer,
        responses={200: CaptureSerializer, 201: CaptureSerializer},
    )
    def post(self, request: Request, capture_id: UUID) -> Response:
        fields = parse_input(CommentCreateSerializer, request.data)
        capture, is_created = add_comment(
            membership=self.membership,
            capture_id=capture_id,
            comment_id=fields["id"],
            text=fields["text"],
        )
        return Response(serialize_capture(capture), status=201 if is_created else 200)


class CommentDetailView(TeamView):
    minimum_roles = {"DELETE": Role.MEMBER}

    @extend_schema(operation_id="deleteComment", responses={200: CaptureSerializer})
    def delete(self, request: Request, capture_id: UUID, comment_id: UUID) -> Response:
        capture = delete_comment(
            membership=self.membership, capture_id=capture_id, comment_id=comment_id
        )
        return Response(serialize_capture(capture))
