from uuid import uuid4

from django.utils import timezone

from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest


def create_project_path(membership, **fields):
    return f"/projects/{ProjectFactory(team=membership.team, **fields).id}"


EXAMPLES = {
    "createProject": lambda membership: ExampleRequest(
        "/projects", {"id": uuid4(), "name": "Oak St"}
    ),
    "getProject": lambda membership: ExampleRequest(create_project_path(membership)),
    "updateProject": lambda membership: ExampleRequest(
        create_project_path(membership), {"name": "Elm St"}
    ),
    "deleteProject": lambda membership: ExampleRequest(create_project_path(membership)),
    "restoreProject": lambda membership: ExampleRequest(
        f"{create_project_path(membership, deleted_at=timezone.now())}/restore"
    ),
}
