from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from captures.serializers import CaptureSerializer, serialize_capture
from common.pagination import (
    PageQuerySerializer,
    build_page_response,
    build_page_serializer,
    paginate_queryset,
)
from common.validation import parse_input
from tags import selectors, services
from tags.serializers import (
    AddedTagSerializer,
    TagNameSerializer,
    TagReferenceSerializer,
    TagSerializer,
)
from teams.access import TeamView
from teams.models import Role


class TagListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(
        operation_id="listTags",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(TagSerializer),
    )
    def get(self, request: Request) -> Response:
        tags = selectors.list_tags(team_id=self.membership.team_id)
        return build_page_response(paginate_queryset(tags, request), TagSerializer)


class TagDetailView(TeamView):
    minimum_roles = {"PATCH": Role.MEMBER, "DELETE": Role.MEMBER}

    @extend_schema(operation_id="renameTag", request=TagNameSerializer, responses=TagSerializer)
    def patch(self, request: Request, tag_id: UUID) -> Response:
        """Rename the tag. If another tag has the name, merge into that tag and return it."""
        fields = parse_input(TagNameSerializer, request.data)
        tag = services.rename_tag(team_id=self.membership.team_id, tag_id=tag_id, **fields)
        return Response(TagSerializer(tag).data)

    @extend_schema(operation_id="deleteTag", responses={204: None})
    def delete(self, request: Request, tag_id: UUID) -> Response:
        services.delete_tag(team_id=self.membership.team_id, tag_id=tag_id)
        return Response(status=204)


class CaptureTagListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER, "DELETE": Role.MEMBER}

    @extend_schema(
        operation_id="addCaptureTag", request=TagReferenceSerializer, responses=AddedTagSerializer
    )
    def post(self, request: Request, capture_id: UUID) -> Response:
        """Names that differ only in case or white space are one tag."""
        fields = parse_input(TagReferenceSerializer, request.data)
        tag, capture = services.add_capture_tag(
            membership=self.membership, capture_id=capture_id, **fields
        )
        return Response({**TagSerializer(tag).data, "capture": serialize_capture(capture)})

    @extend_schema(
        operation_id="removeCaptureTag",
        parameters=[TagReferenceSerializer],
        responses={200: CaptureSerializer},
    )
    def delete(self, request: Request, capture_id: UUID) -> Response:
        query = parse_input(TagReferenceSerializer, request.query_params)
        team_id = self.membership.team_id
        capture = services.remove_capture_tag(team_id=team_id, capture_id=capture_id, **query)
        return Response(serialize_capture(capture))
