"""Hooks that higher apps fill in AppConfig.ready(). Callbacks run under the team lock."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Prefetch
from rest_framework.fields import Field

from captures.models import Capture
from projects.models import Project

ChangeListener = Callable[[Capture], object]
ChecklistItemValidator = Callable[[Project, UUID], object]
ChecklistItemListener = Callable[[Capture, UUID], object]


@dataclass(frozen=True)
class EntityField:
    build_field: Callable[[], "Field[Any, Any, Any, Any]"]
    prefetch: "Prefetch[Any]"


entity_fields: dict[str, EntityField] = {}
change_listeners: list[ChangeListener] = []
checklist_item_validators: list[ChecklistItemValidator] = []
checklist_item_listeners: list[ChecklistItemListener] = []


def register_entity_field(
    name: str,
    *,
    build_field: Callable[[], "Field[Any, Any, Any, Any]"],
    prefetch: "Prefetch[Any]",
) -> None:
    """Add the field `name` to the capture entity. It must read only what `prefetch` loads."""
    entity_fields[name] = EntityField(build_field, prefetch)


def register_change_listener(listener: ChangeListener) -> None:
    """Call `listener(capture)` after every change of a capture or of anything inside it."""
    change_listeners.append(listener)


def register_checklist_item_validator(validator: ChecklistItemValidator) -> None:
    """Call `validator(project, item_id)`, which may raise, before creating an item's capture."""
    checklist_item_validators.append(validator)


def register_checklist_item_listener(listener: ChecklistItemListener) -> None:
    """Call `listener(capture, item_id)` after the item gained or lost a live capture."""
    checklist_item_listeners.append(listener)
