from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from captures.inputs import CaptureCreateSerializer, CaptureUpdateSerializer
from captures.selectors import list_live_captures, prefetch_entity_fields
from captures.serializers import CaptureSerializer, serialize_capture
from captures.services.creation import create_capture
from captures.services.editing import update_capture
from captures.services.trash import delete_capture
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role


class CaptureListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(
        operation_id="createCapture",
        request=CaptureCreateSerializer,
        responses={200: CaptureSerializer, 201: CaptureSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(CaptureCreateSerializer, request.data)
        capture, is_created = create_capture(membership=self.membership, fields=fields)
        return Response(serialize_capture(capture), status=201 if is_created else 200)


class CaptureDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.MEMBER, "DELETE": Role.MEMBER}

    @extend_schema(operation_id="getCapture", responses=CaptureSerializer)
    def get(self, request: Request, capture_id: UUID) -> Response:
        captures = prefetch_entity_fields(list_live_captures(team_id=self.membership.team_id))
        return Response(CaptureSerializer(get_object_or_404(captures, id=capture_id)).data)

    @extend_schema(
        operation_id="updateCapture", request=CaptureUpdateSerializer, responses=CaptureSerializer
    )
    def patch(self, request: Request, capture_id: UUID) -> Response:
        fields = parse_input(CaptureUpdateSerializer, request.data, partial=True)
        capture = update_capture(membership=self.membership, capture_id=capture_id, fields=fields)
        return Response(serialize_capture(capture))

    @extend_schema(operation_id="deleteCapture", responses={204: None})
    def delete(self, request: Request, capture_id: UUID) -> Response:
        """Move the capture to the trash. A member who is not an admin must be its author."""
        delete_capture(membership=self.membership, capture_id=capture_id)
        return Response(status=204)
