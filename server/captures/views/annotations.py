from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from captures.inputs import AnnotationCreateSerializer
from captures.serializers import CaptureSerializer, serialize_capture
from captures.services.annotations import clear_annotation, create_annotation
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role


class AnnotationListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(
        operation_id="createAnnotation",
        request=AnnotationCreateSerializer,
        responses={200: CaptureSerializer, 201: CaptureSerializer},
    )
    def post(self, request: Request, capture_id: UUID) -> Response:
        fields = parse_input(AnnotationCreateSerializer, request.data)
        capture, is_created = create_annotation(
            membership=self.membership,
            capture_id=capture_id,
            annotation_id=fields["id"],
            layer=fields["layer"],
        )
        return Response(serialize_capture(capture), status=201 if is_created else 200)


class CurrentAnnotationView(TeamView):
    minimum_roles = {"DELETE": Role.MEMBER}

    @extend_schema(operation_id="clearAnnotation", responses={200: CaptureSerializer})
    def delete(self, request: Request, capture_id: UUID) -> Response:
        capture = clear_annotation(membership=self.membership, capture_id=capture_id)
        return Response(serialize_capture(capture))
