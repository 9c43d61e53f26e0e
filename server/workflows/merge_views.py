from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from common.validation import parse_input
from projects.serializers import ProjectSerializer
from teams.access import TeamView
from teams.models import Role
from workflows.project_merge import merge_projects


class ProjectMergeSerializer(serializers.Serializer):
    target_project_id = serializers.UUIDField()


class ProjectMergeView(TeamView):
    minimum_roles = {"POST": Role.ADMIN}

    @extend_schema(
        operation_id="mergeProject", request=ProjectMergeSerializer, responses=ProjectSerializer
    )
    def post(self, request: Request, project_id: UUID) -> Response:
        """Move all that this project holds into the target, permanently, and return the target.

        Each gallery link of either project becomes a fixed selection of what it covers now.
        Captures, checklists and files that later name this project go to the target. The reply is
        409 `project_busy` while a report or export that covers this project is being made.
        """
        fields = parse_input(ProjectMergeSerializer, request.data)
        target = merge_projects(
            team_id=self.membership.team_id,
            source_id=project_id,
            target_id=fields["target_project_id"],
        )
        return Response(ProjectSerializer(target).data)
