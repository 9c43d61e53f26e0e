"""Apps above `projects` fill this registry in AppConfig.ready()."""

from collections.abc import Callable

from projects.models import Project

ProjectCreatedHook = Callable[[Project], None]
ProjectUpdatedHook = Callable[[Project, list[str]], None]

project_created_hooks: list[ProjectCreatedHook] = []
project_updated_hooks: list[ProjectUpdatedHook] = []


def register_project_created_hook(hook: ProjectCreatedHook) -> None:
    """`hook(project)` runs in the transaction that creates the project."""
    project_created_hooks.append(hook)


def register_project_updated_hook(hook: ProjectUpdatedHook) -> None:
    """`hook(project, changed_fields)` runs after the save; an exception rolls the save back."""
    project_updated_hooks.append(hook)
