from uuid import UUID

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
from teams.access import TeamView
from teams.models import Role
from teams.selectors import list_memberships
from teams.serializers import MembershipSerializer, MemberUpdateSerializer, UnsentCapturesSerializer
from teams.services.members import change_role, remove_member
from teams.services.unsent_captures import replace_unsent_counts


class MemberListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(
        operation_id="listMembers",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(MembershipSerializer),
    )
    def get(self, request: Request) -> Response:
        memberships = list_memberships(team_id=self.membership.team_id)
        page = paginate_queryset(memberships, request, ordering_field="joined_at")
        return build_page_response(page, MembershipSerializer)


class MemberDetailView(TeamView):
    minimum_roles = {"PATCH": Role.ADMIN, "DELETE": Role.VIEWER}

    @extend_schema(
        operation_id="updateMember", request=MemberUpdateSerializer, responses=MembershipSerializer
    )
    def patch(self, request: Request, user_id: UUID) -> Response:
        fields = parse_input(MemberUpdateSerializer, request.data)
        membership = change_role(team_id=self.membership.team_id, user_id=user_id, **fields)
        return Response(MembershipSerializer(membership).data)

    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        """With one's own id, leaves the team. Removing someone else needs an admin."""
        remove_member(actor=self.membership, user_id=user_id)
        return Response(status=204)


class UnsentCapturesView(TeamView):
    # A member who was demoted to viewer may still hold unsent captures.
    minimum_roles = {"PUT": Role.VIEWER}

    @extend_schema(
        operation_id="reportUnsentCaptures",
        request=UnsentCapturesSerializer,
        responses=MembershipSerializer,
    )
    def put(self, request: Request) -> Response:
        """Replace the counts that this device reported before."""
        fields = parse_input(UnsentCapturesSerializer, request.data)
        membership = replace_unsent_counts(membership=self.membership, **fields)
        return Response(MembershipSerializer(membership).data)
