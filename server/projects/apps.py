from django.apps import AppConfig


class ProjectsConfig(AppConfig):
    name = "projects"

    def ready(self) -> None:
        from changes.registry import register_entity_type, register_project_content_hook
        from projects.models import Project
        from projects.selectors import list_projects
        from projects.serializers import ProjectSerializer
        from projects.services import set_content_version

        register_entity_type(Project, ProjectSerializer, list_projects)
        register_project_content_hook(set_content_version)
