from uuid import UUID

from captures import registry
from captures.models import Capture
from changes.services import record_change


def record_capture_change(capture: Capture) -> None:
    """Publish a change of `capture` or of anything inside it. The caller holds the team lock."""
    record_change(capture)
    for listener in registry.change_listeners:
        listener(capture)


def notify_checklist_item(capture: Capture, item_id: UUID | None) -> None:
    if item_id is not None:
        for listener in registry.checklist_item_listeners:
            listener(capture, item_id)
