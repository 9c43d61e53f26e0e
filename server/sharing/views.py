from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.pagination import (
    PageQuerySerializer,
    build_page_response,
    build_page_serializer,
    paginate_queryset,
)
from common.validation import parse_input
from sharing.selectors import get_share_link, list_share_links
from sharing.serializers import (
    ShareLinkCreateSerializer,
    ShareLinkQuerySerializer,
    ShareLinkSerializer,
    ShareLinkSummarySerializer,
    ShareLinkUpdateSerializer,
)
from sharing.services.freezing import record_disclosure
from sharing.services.links import create_share_link, revoke_share_link, update_share_link
from teams.access import TeamView
from teams.models import Membership, Role


class ShareLinkListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.MEMBER}

    @extend_schema(
        operation_id="listLinks",
        parameters=[ShareLinkQuerySerializer, PageQuerySerializer],
        responses=build_page_serializer(ShareLinkSummarySerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_input(ShareLinkQuerySerializer, request.query_params)
        links = list_share_links(team_id=self.membership.team_id, **query)
        page = paginate_queryset(links, request)
        record_disclosure(membership=self.membership, links=page.results)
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
        return _build_link_response(self.membership, link_id, status=201 if is_created else 200)


class ShareLinkDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.MEMBER}

    @extend_schema(operation_id="getLink", responses=ShareLinkSerializer)
    def get(self, request: Request, link_id: UUID) -> Response:
        return _build_link_response(self.membership, link_id)

    @extend_schema(
        operation_id="updateLink", request=ShareLinkUpdateSerializer, responses=ShareLinkSerializer
    )
    def patch(self, request: Request, link_id: UUID) -> Response:
        options = parse_input(ShareLinkUpdateSerializer, request.data, partial=True)
        update_share_link(team_id=self.membership.team_id, link_id=link_id, options=options)
        return _build_link_response(self.membership, link_id)


class ShareLinkRevokeView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(operation_id="revokeLink", request=None, responses=ShareLinkSerializer)
    def post(self, request: Request, link_id: UUID) -> Response:
        revoke_share_link(team_id=self.membership.team_id, link_id=link_id)
        return _build_link_response(self.membership, link_id)


def _build_link_response(membership: Membership, link_id: UUID, *, status: int = 200) -> Response:
    link = get_share_link(team_id=membership.team_id, link_id=link_id)
    record_disclosure(membership=membership, links=[link])
    return Response(ShareLinkSerializer(link, context={"membership": membership}).data, status)
