from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import AccountView
from common.pagination import (
    PageQuerySerializer,
    build_page_response,
    build_page_serializer,
    paginate_queryset,
)
from common.validation import parse_input
from teams.access import TeamView
from teams.models import InviteKind, Role
from teams.selectors import list_open_invites
from teams.serializers import (
    AcceptedInviteSerializer,
    InviteCreateSerializer,
    InvitePreviewSerializer,
    InviteSerializer,
    InviteTokenSerializer,
)
from teams.services import invites


class InviteListView(TeamView):
    minimum_roles = {"GET": Role.ADMIN, "POST": Role.ADMIN}

    @extend_schema(
        operation_id="listInvites",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(InviteSerializer),
    )
    def get(self, request: Request) -> Response:
        """List the invites that are neither revoked nor used, expired ones included."""
        page = paginate_queryset(list_open_invites(team_id=self.membership.team_id), request)
        return build_page_response(page, InviteSerializer)

    @extend_schema(
        operation_id="createInvite",
        request=InviteCreateSerializer,
        responses={201: InviteSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(InviteCreateSerializer, request.data)
        if fields["kind"] == InviteKind.EMAIL:
            invite = invites.create_email_invite(
                inviter=self.membership, role=fields["role"], email=fields["email"]
            )
        else:
            invite = invites.create_link_invite(inviter=self.membership, role=fields["role"])
        return Response(InviteSerializer(invite).data, status=201)


class InviteResendView(TeamView):
    minimum_roles = {"POST": Role.ADMIN}

    @extend_schema(operation_id="resendInvite", request=None, responses=InviteSerializer)
    def post(self, request: Request, invite_id: UUID) -> Response:
        invite = invites.resend_invite(inviter=self.membership, invite_id=invite_id)
        return Response(InviteSerializer(invite).data)


class InviteRevokeView(TeamView):
    minimum_roles = {"POST": Role.ADMIN}

    @extend_schema(operation_id="revokeInvite", request=None, responses=InviteSerializer)
    def post(self, request: Request, invite_id: UUID) -> Response:
        invite = invites.revoke_invite(team_id=self.membership.team_id, invite_id=invite_id)
        return Response(InviteSerializer(invite).data)


class InvitePreviewView(AccountView):
    @extend_schema(
        operation_id="previewInvite",
        request=InviteTokenSerializer,
        responses=InvitePreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        """Describe the invite without accepting it. A body keeps the token out of URLs."""
        fields = parse_input(InviteTokenSerializer, request.data)
        invite = invites.preview_invite(user=self.user, **fields)
        return Response(InvitePreviewSerializer(invite).data)


class InviteAcceptView(AccountView):
    @extend_schema(
        operation_id="acceptInvite",
        request=InviteTokenSerializer,
        responses=AcceptedInviteSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(InviteTokenSerializer, request.data)
        membership = invites.accept_invite(user=self.user, **fields)
        return Response(AcceptedInviteSerializer(membership).data)
