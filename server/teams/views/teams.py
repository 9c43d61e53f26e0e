from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import AccountView
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role
from teams.serializers import TeamCreateSerializer, TeamSerializer, TeamUpdateSerializer
from teams.services.teams import create_team, update_team


class TeamListView(AccountView):
    @extend_schema(
        operation_id="createTeam",
        request=TeamCreateSerializer,
        responses={200: TeamSerializer, 201: TeamSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(TeamCreateSerializer, request.data)
        team, is_created = create_team(
            creator=self.user, name=fields["name"], team_id=fields.get("id")
        )
        return Response(TeamSerializer(team).data, status=201 if is_created else 200)


class TeamDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.ADMIN}

    @extend_schema(operation_id="getTeam", responses=TeamSerializer)
    def get(self, request: Request) -> Response:
        return Response(TeamSerializer(self.membership.team).data)

    @extend_schema(
        operation_id="updateTeam", request=TeamUpdateSerializer, responses=TeamSerializer
    )
    def patch(self, request: Request) -> Response:
        fields = parse_input(TeamUpdateSerializer, request.data, partial=True)
        team = update_team(team_id=self.membership.team_id, fields=fields)
        return Response(TeamSerializer(team).data)
