from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from captures.models import TRASH_RETENTION
from captures.selectors import (
    list_restorable_captures,
    list_restorable_projects,
    prefetch_entity_fields,
)
from captures.serializers import CaptureSerializer, TrashSerializer, serialize_capture
from captures.services.trash import restore_capture
from common.pagination import PageQuerySerializer, paginate_queryset
from teams.access import TeamView
from teams.models import Role


class TrashView(TeamView):
    minimum_roles = {"GET": Role.MEMBER}

    @extend_schema(
        operation_id="listTrash", parameters=[PageQuerySerializer], responses=TrashSerializer
    )
    def get(self, request: Request) -> Response:
        """List what the requester may restore: a page of captures, and for admins all projects."""
        captures = prefetch_entity_fields(list_restorable_captures(membership=self.membership))
        page = paginate_queryset(captures, request, ordering_field="deleted_at")
        trash = {
            "results": page.results,
            "next_cursor": page.next_cursor,
            "projects": list_restorable_projects(membership=self.membership),
            "retention_days": TRASH_RETENTION.days,
        }
        return Response(TrashSerializer(trash).data)


class CaptureRestoreView(TeamView):
    minimum_roles = {"POST": Role.MEMBER}

    @extend_schema(operation_id="restoreCapture", request=None, responses=CaptureSerializer)
    def post(self, request: Request, capture_id: UUID) -> Response:
        capture = restore_capture(membership=self.membership, capture_id=capture_id)
        return Response(serialize_capture(capture))
