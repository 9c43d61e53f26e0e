from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.validation import parse_input
from sync.selectors import get_change_page
from sync.serializers import ChangePageSerializer, ChangeQuerySerializer
from teams.access import TeamView
from teams.models import Role


class SyncView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(
        operation_id="pullChanges",
        parameters=[ChangeQuerySerializer],
        responses=ChangePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the changes after `cursor` in the team scope, or in the scope of `projectId`.

        A cursor from another epoch starts again from the beginning.
        """
        query = parse_input(ChangeQuerySerializer, request.query_params)
        return Response(get_change_page(team_id=self.membership.team_id, **query))
