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


def create_template_path(membership):
    return f"/checklist-templates/{ChecklistTemplateFactory(team=membership.team).id}"


def create_checklist_path(membership):
    return f"/checklists/{ChecklistFactory(project__team=membership.team).id}"


def create_item_path(membership, **fields):
    return get_item_path(ChecklistItemFactory(checklist__project__team=membership.team, **fields))


EXAMPLES = {
    "createChecklistTemplate": lambda membership: ExampleRequest(
        "/checklist-templates", {"id": uuid4(), "name": "Solar", "items": []}
    ),
    "getChecklistTemplate": lambda membership: ExampleRequest(create_template_path(membership)),
    "updateChecklistTemplate": lambda membership: ExampleRequest(
        create_template_path(membership), {"name": "Solar"}
    ),
    "deleteChecklistTemplate": lambda membership: ExampleRequest(create_template_path(membership)),
    "createChecklist": lambda membership: ExampleRequest(
        "/checklists", build_checklist_body(ProjectFactory(team=membership.team))
    ),
    "getChecklist": lambda membership: ExampleRequest(create_checklist_path(membership)),
    "updateChecklist": lambda membership: ExampleRequest(
        create_checklist_path(membership), {"name": "Garage"}
    ),
    "deleteChecklist": lambda membership: ExampleRequest(create_checklist_path(membership)),
    "addChecklistItems": lambda membership: ExampleRequest(
        f"{create_checklist_path(membership)}/items", {"items": [build_item_body()]}
    ),
    "updateChecklistItem": lambda membership: ExampleRequest(
        create_item_path(membership, type="check"), {"done": True}
    ),
    "removeChecklistItem": lambda membership: ExampleRequest(create_item_path(membership)),
    "restoreChecklistItem": lambda membership: ExampleRequest(
        f"{create_item_path(membership, removed_at=timezone.now())}/restore"
    ),
}
