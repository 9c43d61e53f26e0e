from uuid import uuid4

from django.utils import timezone

from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest


def create_project_path(actor, **fields):
    return f"/projects/{ProjectFactory(team=actor.team, **fields).id}"


EXAMPLES = {
    "createProject": lambda actor: ExampleRequest("/projects", {"id": uuid4(), "name": "Oak St"}),
    "getProject": lambda actor: ExampleRequest(create_project_path(actor)),
    "updateProject": lambda actor: ExampleRequest(create_project_path(actor), {"name": "Elm St"}),
    "deleteProject": lambda actor: ExampleRequest(create_project_path(actor)),
    "restoreProject": lambda actor: ExampleRequest(
        f"{create_project_path(actor, deleted_at=timezone.now())}/restore"
    ),
}
