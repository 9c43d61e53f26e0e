from django.http import Http404, HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from mediafiles.responses import build_file_response
from mediafiles.upload_headers import parse_upload_headers
from mediafiles.views import FILE_RESPONSES
from teams.access import TeamView
from teams.models import Role
from teams.serializers import TeamSerializer
from teams.services.logos import delete_logo, replace_logo


class TeamLogoView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PUT": Role.ADMIN, "DELETE": Role.ADMIN}

    @extend_schema(
        operation_id="downloadTeamLogo",
        parameters=[OpenApiParameter("v", description="The team's logoId, as a cache key")],
        responses=FILE_RESPONSES,
    )
    def get(self, request: Request) -> HttpResponseBase:
        logo_key = self.membership.team.logo_key
        if not logo_key:
            raise Http404("The team has no logo")
        return build_file_response(request, key=logo_key, content_type="image/png")

    @extend_schema(
        operation_id="uploadTeamLogo",
        parameters=[OpenApiParameter("X-Content-MD5", location="header", required=True)],
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses=TeamSerializer,
    )
    def put(self, request: Request) -> Response:
        """Take a PNG, JPEG, WebP or HEIC image of up to 10 MB, in one request."""
        team = replace_logo(
            team_id=self.membership.team_id,
            headers=parse_upload_headers(request.headers),
            body=request.stream,
        )
        return Response(TeamSerializer(team).data)

    @extend_schema(operation_id="deleteTeamLogo", responses={200: TeamSerializer})
    def delete(self, request: Request) -> Response:
        return Response(TeamSerializer(delete_logo(team_id=self.membership.team_id)).data)
