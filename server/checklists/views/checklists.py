from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from checklists.inputs import (
    ChecklistCreateSerializer,
    ChecklistQuerySerializer,
    ChecklistUpdateSerializer,
)
from checklists.selectors import get_checklist, list_checklists
from checklists.serializers import ChecklistSerializer
from checklists.services.checklists import create_checklist, delete_checklist, update_checklist
from common.pagination import (
    PageQuerySerializer,
    build_page_response,
    build_page_serializer,
    paginate_queryset,
)
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role


class ChecklistListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.MEMBER}

    @extend_schema(
        operation_id="listChecklists",
        parameters=[ChecklistQuerySerializer, PageQuerySerializer],
        responses=build_page_serializer(ChecklistSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_input(ChecklistQuerySerializer, request.query_params)
        checklists = list_checklists(team_id=self.membership.team_id, **query)
        return build_page_response(paginate_queryset(checklists, request), ChecklistSerializer)

    @extend_schema(
        operation_id="createChecklist",
        request=ChecklistCreateSerializer,
        responses={200: ChecklistSerializer, 201: ChecklistSerializer},
    )
    def post(self, request: Request) -> Response:
        """The client copies a template's items into `items`. Every item starts open."""
        fields = parse_input(ChecklistCreateSerializer, request.data)
        checklist, is_created = create_checklist(
            team_id=self.membership.team_id, items=fields.pop("items"), fields=fields
        )
        return Response(ChecklistSerializer(checklist).data, status=201 if is_created else 200)


class ChecklistDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.MEMBER, "DELETE": Role.MEMBER}

    @extend_schema(operation_id="getChecklist", responses=ChecklistSerializer)
    def get(self, request: Request, checklist_id: UUID) -> Response:
        checklist = get_checklist(team_id=self.membership.team_id, checklist_id=checklist_id)
        return Response(ChecklistSerializer(checklist).data)

    @extend_schema(
        operation_id="updateChecklist",
        request=ChecklistUpdateSerializer,
        responses=ChecklistSerializer,
    )
    def patch(self, request: Request, checklist_id: UUID) -> Response:
        fields = parse_input(ChecklistUpdateSerializer, request.data, partial=True)
        checklist = update_checklist(
            team_id=self.membership.team_id, checklist_id=checklist_id, fields=fields
        )
        return Response(ChecklistSerializer(checklist).data)

    @extend_schema(operation_id="deleteChecklist", responses={204: None})
    def delete(self, request: Request, checklist_id: UUID) -> Response:
        """Its photos stay in the project."""
        delete_checklist(team_id=self.membership.team_id, checklist_id=checklist_id)
        return Response(status=204)
