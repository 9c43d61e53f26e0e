from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest
from tests.sharing.factories import ShareLinkFactory


def create_link_path(membership):
    return f"/links/{ShareLinkFactory(project__team=membership.team).id}"


EXAMPLES = {
    "createLink": lambda membership: ExampleRequest(
        "/links", {"projectId": ProjectFactory(team=membership.team).id, "all": True}
    ),
    "getLink": lambda membership: ExampleRequest(create_link_path(membership)),
    "updateLink": lambda membership: ExampleRequest(
        create_link_path(membership), {"label": "Adjuster"}
    ),
    "revokeLink": lambda membership: ExampleRequest(f"{create_link_path(membership)}/revoke"),
}
