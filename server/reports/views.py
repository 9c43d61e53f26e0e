from uuid import UUID

from csp.decorators import csp_exempt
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
from mediafiles.views import FILE_RESPONSES
from reports import selectors, services
from reports.serializers import (
    ReportCreateSerializer,
    ReportQuerySerializer,
    ReportSerializer,
    ReportViewLinkSerializer,
)
from reports.view_links import build_view_url, find_linked_report
from teams.access import TeamView
from teams.models import Role


class ReportListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.MEMBER}

    @extend_schema(
        operation_id="listReports",
        parameters=[ReportQuerySerializer, PageQuerySerializer],
        responses=build_page_serializer(ReportSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_input(ReportQuerySerializer, request.query_params)
        reports = selectors.list_reports(team_id=self.membership.team_id, **query)
        return build_page_response(paginate_queryset(reports, request), ReportSerializer)

    @extend_schema(
        operation_id="createReport",
        request=ReportCreateSerializer,
        responses={200: ReportSerializer, 201: ReportSerializer},
    )
    def post(self, request: Request) -> Response:
        """Queue a PDF of the chosen captures that are uploaded and not team-only."""
        fields = parse_input(ReportCreateSerializer, request.data)
        report, is_created = services.create_report(
            membership=self.membership,
            report_id=fields.pop("id", None),
            project_id=fields.pop("project_id"),
            capture_ids=fields.pop("capture_ids"),
            pending_captures=fields.pop("pending_captures"),
            options=fields,
        )
        return Response(ReportSerializer(report).data, status=201 if is_created else 200)


class ReportDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "DELETE": Role.MEMBER}

    @extend_schema(operation_id="getReport", responses=ReportSerializer)
    def get(self, request: Request, report_id: UUID) -> Response:
        report = selectors.get_report(team_id=self.membership.team_id, report_id=report_id)
        return Response(ReportSerializer(report).data)

    @extend_schema(operation_id="deleteReport", responses={204: None})
    def delete(self, request: Request, report_id: UUID) -> Response:
        services.delete_report(team_id=self.membership.team_id, report_id=report_id)
        return Response(status=204)


class ReportRetryView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(operation_id="retryReport", request=None, responses=ReportSerializer)
    def post(self, request: Request, report_id: UUID) -> Response:
        """Queue a failed report again. A report in any other state is unchanged."""
        report = services.retry_report(team_id=self.membership.team_id, report_id=report_id)
        return Response(ReportSerializer(report).data)


class ReportFileView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(operation_id="downloadReport", responses=FILE_RESPONSES)
    def get(self, request: Request, report_id: UUID) -> HttpResponseBase:
        report = selectors.get_report(team_id=self.membership.team_id, report_id=report_id)
        return build_job_file_response(request, report)


class ReportViewLinkView(TeamView):
    minimum_roles = {"GET": Role.VIEWER}

    @extend_schema(operation_id="getReportViewLink", responses=ReportViewLinkSerializer)
    def get(self, request: Request, report_id: UUID) -> Response:
        """Return an address at which a browser shows the PDF for the next 10 minutes."""
        report = selectors.get_report(team_id=self.membership.team_id, report_id=report_id)
        return Response({"url": build_view_url(report=report, membership=self.membership)})


# Browsers show a PDF through a plug-in, which the site's object-src policy would block.
@csp_exempt()  # type: ignore[arg-type]  # django-csp types a view as having no URL parameters.
@require_safe
def show_linked_report(request: HttpRequest, token: str) -> HttpResponseBase:
    report = find_linked_report(token=token)
    if report is None:
        hint = gettext("Open the report again from the app, or ask the sender for the PDF.")
        return build_unavailable_link_response(request, hint=hint)
    return build_job_file_response(request, report, as_attachment=False)
