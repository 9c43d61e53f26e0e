from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest

EXAMPLES = {
    "updateMe": lambda membership: ExampleRequest("/me", {"displayName": "Ana Ruiz"}),
    "mergeProject": lambda membership: ExampleRequest(
        f"/projects/{ProjectFactory(team=membership.team).id}/merge",
        {"targetProjectId": ProjectFactory(team=membership.team).id},
    ),
}
