from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from common.pagination import build_page_response, build_page_serializer, paginate_queryset
from common.validation import parse_input
from sharing.selectors import get_share_link, list_share_links
from sharing.serializers import (
    ShareLinkCreateSerializer,
    ShareLinkQuerySerializer,
    ShareLinkSerializer,
    ShareLinkSummarySerializer,
    ShareLinkUpdateSerializer,
)
from sharing.services import create_share_link, revoke_share_link, update_share_link
from teams.access import TeamView
from teams.models import Membership, Role


def build_link_response(
    membership: Membership, link_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    link = get_share_link(team_id=membership.team_id, link_id=link_id)
    return Response(ShareLinkSerializer(link, context={"membership": membership}).data, status_code)


class ShareLinkListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.MEMBER}

    @extend_schema(
        operation_id="listLinks",
        parameters=[ShareLinkQuerySerializer],
        responses=build_page_serializer(ShareLinkSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_input(ShareLinkQuerySerializer, request.query_params)
        links = list_share_links(team_id=self.membership.team_id)
        if "project_id" in query:
            links = links.filter(project_id=query["project_id"])
        page = paginate_queryset(links, request, ordering_field="created_at")
        return build_page_response(
            page, ShareLinkSummarySerializer, context={"membership": self.membership}
        )

    @extend_schema(
        operation_id="createLink",
        request=ShareLinkCreateSerializer,
        responses={200: ShareLinkSerializer, 201: ShareLinkSerializer},
    )
    def post(self, request: Request) -> Response:
        options = parse_input(ShareLinkCreateSerializer, request.data)
        link_id = options.pop("id", None) or uuid4()
        project_id = options.pop("project_id")
        is_created = create_share_link(
            membership=self.membership, link_id=link_id, project_id=project_id, options=options
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return build_link_response(self.membership, link_id, status_code)


class ShareLinkDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.MEMBER}

    @extend_schema(operation_id="getLink", responses=ShareLinkSerializer)
    def get(self, request: Request, link_id: UUID) -> Response:
        return build_link_response(self.membership, link_id)

    @extend_schema(
        operation_id="updateLink", request=ShareLinkUpdateSerializer, responses=ShareLinkSerializer
    )
    def patch(self, request: Request, link_id: UUID) -> Response:
        options = parse_input(ShareLinkUpdateSerializer, request.data, partial=True)
        update_share_link(team_id=self.membership.team_id, link_id=link_id, options=options)
        return build_link_response(self.membership, link_id)


class ShareLinkRevokeView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(operation_id="revokeLink", request=None, responses=ShareLinkSerializer)
    def post(self, request: Request, link_id: UUID) -> Response:
        revoke_share_link(team_id=self.membership.team_id, link_id=link_id)
        return build_link_response(self.membership, link_id)
