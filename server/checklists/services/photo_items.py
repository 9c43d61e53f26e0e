"""What the captures app calls for a capture that carries an item's id.

Phones send captures and checklists independently, so an unknown or removed item is no error.
"""

from uuid import UUID

from captures.models import Capture
from checklists.selectors import list_live_items
from checklists.services.publishing import publish_item_changes
from common.errors import InvalidFieldError
from projects.models import Project


def check_item_project(project: Project, item_id: UUID) -> None:
    if list_live_items().filter(id=item_id).exclude(checklist__project=project).exists():
        message = f"Item {item_id} is not in a checklist of project {project.id}"
        raise InvalidFieldError("checklist_item_id", "wrong_project", message)


def publish_photo_item(capture: Capture, item_id: UUID) -> None:
    items = list_live_items().filter(checklist__team_id=capture.team_id)
    item = items.select_related("checklist").filter(id=item_id).first()
    if item is not None:
        publish_item_changes(item.checklist, [item])
