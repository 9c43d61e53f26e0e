from uuid import UUID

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
from projects import selectors, services
from projects.serializers import (
    ProjectCreateSerializer,
    ProjectQuerySerializer,
    ProjectSerializer,
    ProjectUpdateSerializer,
)
from teams.access import TeamView
from teams.models import Role


class ProjectListView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "POST": Role.MEMBER}

    @extend_schema(
        operation_id="listProjects",
        parameters=[ProjectQuerySerializer, PageQuerySerializer],
        responses=build_page_serializer(ProjectSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_input(ProjectQuerySerializer, request.query_params)
        projects = selectors.list_projects(team_id=self.membership.team_id, **query)
        return build_page_response(paginate_queryset(projects, request), ProjectSerializer)

    @extend_schema(
        operation_id="createProject",
        request=ProjectCreateSerializer,
        responses={200: ProjectSerializer, 201: ProjectSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(ProjectCreateSerializer, request.data)
        project, is_created = services.create_project(
            membership=self.membership, project_id=fields.pop("id"), fields=fields
        )
        return Response(ProjectSerializer(project).data, status=201 if is_created else 200)


class ProjectDetailView(TeamView):
    minimum_roles = {"GET": Role.VIEWER, "PATCH": Role.MEMBER, "DELETE": Role.ADMIN}

    @extend_schema(operation_id="getProject", responses=ProjectSerializer)
    def get(self, request: Request, project_id: UUID) -> Response:
        project = selectors.get_project(team_id=self.membership.team_id, project_id=project_id)
        return Response(ProjectSerializer(project).data)

    @extend_schema(
        operation_id="updateProject", request=ProjectUpdateSerializer, responses=ProjectSerializer
    )
    def patch(self, request: Request, project_id: UUID) -> Response:
        fields = parse_input(ProjectUpdateSerializer, request.data, partial=True)
        project = services.update_project(
            team_id=self.membership.team_id, project_id=project_id, fields=fields
        )
        return Response(ProjectSerializer(project).data)

    @extend_schema(operation_id="deleteProject", responses={204: None})
    def delete(self, request: Request, project_id: UUID) -> Response:
        """Move the project to the trash for 30 days."""
        services.delete_project(team_id=self.membership.team_id, project_id=project_id)
        return Response(status=204)


class ProjectRestoreView(TeamView):
    minimum_roles = {"POST": Role.ADMIN}

    @extend_schema(operation_id="restoreProject", request=None, responses=ProjectSerializer)
    def post(self, request: Request, project_id: UUID) -> Response:
        project = services.restore_project(team_id=self.membership.team_id, project_id=project_id)
        return Response(ProjectSerializer(project).data)
