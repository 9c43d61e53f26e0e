from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest
from tests.sharing.factories import ShareLinkFactory


def create_link_path(actor):
    return f"/links/{ShareLinkFactory(project__team=actor.team).id}"


EXAMPLES = {
    "createLink": lambda actor: ExampleRequest(
        "/links", {"projectId": ProjectFactory(team=actor.team).id, "all": True}
    ),
    "getLink": lambda actor: ExampleRequest(create_link_path(actor)),
    "updateLink": lambda actor: ExampleRequest(create_link_path(actor), {"label": "Adjuster"}),
    "revokeLink": lambda actor: ExampleRequest(f"{create_link_path(actor)}/revoke"),
}
