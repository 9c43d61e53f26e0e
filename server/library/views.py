from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from captures.serializers import CaptureSerializer
from common.pagination import PageQuerySerializer, build_page_response, build_page_serializer
from common.validation import parse_input
from library.selectors import LibraryFilters, fetch_library_page
from library.serializers import LibraryQuerySerializer
from teams.access import TeamView
from teams.models import Role


class LibraryView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(
        operation_id="listLibrary",
        parameters=[LibraryQuerySerializer, PageQuerySerializer],
        responses=build_page_serializer(CaptureSerializer),
    )
    def get(self, request: Request) -> Response:
        """List the team's uploaded captures, newest first."""
        page = fetch_library_page(
            team_id=self.membership.team_id,
            filters=LibraryFilters(**parse_input(LibraryQuerySerializer, request.query_params)),
            **parse_input(PageQuerySerializer, request.query_params),
        )
        return build_page_response(page, CaptureSerializer)
