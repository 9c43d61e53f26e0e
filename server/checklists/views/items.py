from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from checklists.inputs import ChecklistItemsCreateSerializer, ChecklistItemUpdateSerializer
from checklists.serializers import ChecklistSerializer
from checklists.services.items import add_items, remove_item, restore_item, update_item
from common.validation import parse_input
from teams.access import TeamView
from teams.models import Role


class ItemListView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(
        operation_id="addChecklistItems",
        request=ChecklistItemsCreateSerializer,
        responses={200: ChecklistSerializer, 201: ChecklistSerializer},
    )
    def post(self, request: Request, checklist_id: UUID) -> Response:
        items = parse_input(ChecklistItemsCreateSerializer, request.data)["items"]
        checklist, is_created = add_items(
            team_id=self.membership.team_id, checklist_id=checklist_id, items=items
        )
        return Response(ChecklistSerializer(checklist).data, status=201 if is_created else 200)


class ItemDetailView(TeamView):
    minimum_roles = {"PATCH": Role.MEMBER, "DELETE": Role.MEMBER}

    @extend_schema(
        operation_id="updateChecklistItem",
        request=ChecklistItemUpdateSerializer,
        responses=ChecklistSerializer,
    )
    def patch(self, request: Request, checklist_id: UUID, item_id: UUID) -> Response:
        """Only `POST /captures` with `checklistItemId` completes a photo item."""
        fields = parse_input(ChecklistItemUpdateSerializer, request.data, partial=True)
        checklist = update_item(
            membership=self.membership, checklist_id=checklist_id, item_id=item_id, fields=fields
        )
        return Response(ChecklistSerializer(checklist).data)

    @extend_schema(operation_id="removeChecklistItem", responses={200: ChecklistSerializer})
    def delete(self, request: Request, checklist_id: UUID, item_id: UUID) -> Response:
        """Its photos stay in the project."""
        checklist = remove_item(
            team_id=self.membership.team_id, checklist_id=checklist_id, item_id=item_id
        )
        return Response(ChecklistSerializer(checklist).data)


class ItemRestoreView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(operation_id="restoreChecklistItem", request=None, responses=ChecklistSerializer)
    def post(self, request: Request, checklist_id: UUID, item_id: UUID) -> Response:
        checklist = restore_item(
            team_id=self.membership.team_id, checklist_id=checklist_id, item_id=item_id
        )
        return Response(ChecklistSerializer(checklist).data)
