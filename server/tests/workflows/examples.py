from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest

EXAMPLES = {
    "updateMe": lambda actor: ExampleRequest("/me", {"displayName": "Ana Ruiz"}),
    "mergeProject": lambda actor: ExampleRequest(
        f"/projects/{ProjectFactory(team=actor.team).id}/merge",
        {"targetProjectId": ProjectFactory(team=actor.team).id},
    ),
}
