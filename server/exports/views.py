from uuid import UUID

from django.http import HttpRequest
from django.http.response import HttpResponseBase
from django.utils.translation import gettext
from django.views.decorators.http import require_safe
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
from documents.responses import build_job_file_response, build_unavailable_link_response
from exports import selectors, services
from exports.serializers import ExportCreateSerializer, ExportJobSerializer, ExportQuerySerializer
from mediafiles.views import FILE_RESPONSES
from teams.access import TeamView
from teams.models import Role


class ExportListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.VIEWER}

    @extend_schema(
        operation_id="listExports",
        parameters=[ExportQuerySerializer, PageQuerySerializer],
        responses=build_page_serializer(ExportJobSerializer),
    )
    def get(self, request: Request) -> Response:
        """List the caller's own exports that have not expired."""
        query = parse_input(ExportQuerySerializer, request.query_params)
        exports = selectors.list_exports(membership=self.membership, **query)
        return build_page_response(paginate_queryset(exports, request), ExportJobSerializer)

    @extend_schema(
        operation_id="createExport",
        request=ExportCreateSerializer,
        responses={200: ExportJobSerializer, 201: ExportJobSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(ExportCreateSerializer, request.data)
        export, is_created = services.create_export(
            membership=self.membership,
            export_id=fields.pop("id", None),
            project_id=fields.pop("project_id", None),
            pending_captures=fields.pop("pending_captures"),
            pending_files=fields.pop("pending_files"),
            options=fields,
        )
        return Response(ExportJobSerializer(export).data, status=201 if is_created else 200)


class ExportDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "DELETE": Role.VIEWER}

    @extend_schema(operation_id="getExport", responses=ExportJobSerializer)
    def get(self, request: Request, export_id: UUID) -> Response:
        export = selectors.get_export(membership=self.membership, export_id=export_id)
        return Response(ExportJobSerializer(export).data)

    @extend_schema(operation_id="deleteExport", responses={204: None})
    def delete(self, request: Request, export_id: UUID) -> Response:
        """Stop the export if it is running, end its link and remove its file."""
        services.delete_export(membership=self.membership, export_id=export_id)
        return Response(status=204)


class ExportRetryView(TeamView):
    minimum_roles = {"POST": Role.VIEWER}

    @extend_schema(operation_id="retryExport", request=None, responses=ExportJobSerializer)
    def post(self, request: Request, export_id: UUID) -> Response:
        """Queue a failed export again. An export in any other state is unchanged."""
        export = services.retry_export(membership=self.membership, export_id=export_id)
        return Response(ExportJobSerializer(export).data)


class ExportFileView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(operation_id="downloadExport", responses=FILE_RESPONSES)
    def get(self, request: Request, export_id: UUID) -> HttpResponseBase:
        export = selectors.get_export(membership=self.membership, export_id=export_id)
        return build_job_file_response(request, export)


@require_safe
def download_linked_export(request: HttpRequest, token: str) -> HttpResponseBase:
    export = selectors.find_downloadable_export(token=token)
    if export is None:
        hint = gettext("An export is kept for 7 days. Ask the sender for a new one.")
        return build_unavailable_link_response(request, hint=hint)
    return build_job_file_response(request, export)
