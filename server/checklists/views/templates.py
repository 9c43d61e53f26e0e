from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from checklists.inputs import TemplateCreateSerializer, TemplateUpdateSerializer
from checklists.selectors import get_template, list_templates
from checklists.serializers import ChecklistTemplateSerializer
from checklists.services.templates import create_template, delete_template, update_template
from common.pagination import (
    PageQuerySerializer,
    build_page_response,
    build_page_serializer,
    paginate_queryset,
)
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role


class TemplateListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.MEMBER}

    @extend_schema(
        operation_id="listChecklistTemplates",
        parameters=[PageQuerySerializer],
        responses=build_page_serializer(ChecklistTemplateSerializer),
    )
    def get(self, request: Request) -> Response:
        page = paginate_queryset(list_templates(team_id=self.membership.team_id), request)
        return build_page_response(page, ChecklistTemplateSerializer)

    @extend_schema(
        operation_id="createChecklistTemplate",
        request=TemplateCreateSerializer,
        responses={200: ChecklistTemplateSerializer, 201: ChecklistTemplateSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(TemplateCreateSerializer, request.data)
        template, is_created = create_template(team_id=self.membership.team_id, fields=fields)
        status = 201 if is_created else 200
        return Response(ChecklistTemplateSerializer(template).data, status=status)


class TemplateDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.MEMBER, "DELETE": Role.MEMBER}

    @extend_schema(operation_id="getChecklistTemplate", responses=ChecklistTemplateSerializer)
    def get(self, request: Request, template_id: UUID) -> Response:
        template = get_template(team_id=self.membership.team_id, template_id=template_id)
        return Response(ChecklistTemplateSerializer(template).data)

    @extend_schema(
        operation_id="updateChecklistTemplate",
        request=TemplateUpdateSerializer,
        responses=ChecklistTemplateSerializer,
    )
    def patch(self, request: Request, template_id: UUID) -> Response:
        """`items` replaces all the template's items. No existing checklist changes."""
        fields = parse_input(TemplateUpdateSerializer, request.data)
        template = update_template(
            team_id=self.membership.team_id, template_id=template_id, fields=fields
        )
        return Response(ChecklistTemplateSerializer(template).data)

    @extend_schema(operation_id="deleteChecklistTemplate", responses={204: None})
    def delete(self, request: Request, template_id: UUID) -> Response:
        delete_template(team_id=self.membership.team_id, template_id=template_id)
        return Response(status=204)
