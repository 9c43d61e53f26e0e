from uuid import uuid4

from django.utils import timezone

from tests.checklists.api import build_checklist_body, build_item_body, get_item_path
from tests.checklists.factories import (
    ChecklistFactory,
    ChecklistItemFactory,
    ChecklistTemplateFactory,
)
from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest


def create_template_path(actor):
    return f"/checklist-templates/{ChecklistTemplateFactory(team=actor.team).id}"


def create_checklist_path(actor):
    return f"/checklists/{ChecklistFactory(project__team=actor.team).id}"


def create_item_path(actor, **fields):
    return get_item_path(ChecklistItemFactory(checklist__project__team=actor.team, **fields))


EXAMPLES = {
    "createChecklistTemplate": lambda actor: ExampleRequest(
        "/checklist-templates", {"id": uuid4(), "name": "Solar", "items": []}
    ),
    "getChecklistTemplate": lambda actor: ExampleRequest(create_template_path(actor)),
    "updateChecklistTemplate": lambda actor: ExampleRequest(
        create_template_path(actor), {"name": "Solar"}
    ),
    "deleteChecklistTemplate": lambda actor: ExampleRequest(create_template_path(actor)),
    "createChecklist": lambda actor: ExampleRequest(
        "/checklists", build_checklist_body(ProjectFactory(team=actor.team))
    ),
    "getChecklist": lambda actor: ExampleRequest(create_checklist_path(actor)),
    "updateChecklist": lambda actor: ExampleRequest(
        create_checklist_path(actor), {"name": "Garage"}
    ),
    "deleteChecklist": lambda actor: ExampleRequest(create_checklist_path(actor)),
    "addChecklistItems": lambda actor: ExampleRequest(
        f"{create_checklist_path(actor)}/items", {"items": [build_item_body()]}
    ),
    "updateChecklistItem": lambda actor: ExampleRequest(
        create_item_path(actor, type="check"), {"done": True}
    ),
    "removeChecklistItem": lambda actor: ExampleRequest(create_item_path(actor)),
    "restoreChecklistItem": lambda actor: ExampleRequest(
        f"{create_item_path(actor, removed_at=timezone.now())}/restore"
    ),
}
