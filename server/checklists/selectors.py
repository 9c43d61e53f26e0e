from collections.abc import Mapping
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from captures.models import Capture
from checklists.models import Checklist, ChecklistItem, ChecklistTemplate
from projects.selectors import get_writable_project

ItemTitles = Mapping[UUID | None, str]


def list_templates(*, team_id: UUID) -> QuerySet[ChecklistTemplate]:
    return ChecklistTemplate.objects.filter(team_id=team_id)


def get_template(*, team_id: UUID, template_id: UUID) -> ChecklistTemplate:
    return get_object_or_404(list_templates(team_id=team_id), id=template_id)


def list_synced_checklists(*, team_id: UUID) -> QuerySet[Checklist]:
    return Checklist.objects.filter(team_id=team_id, deleted_at=None)


def list_checklists(*, team_id: UUID, project_id: UUID | None = None) -> QuerySet[Checklist]:
    """Return the checklists of the projects that are not in the trash, oldest first."""
    checklists = list_synced_checklists(team_id=team_id).filter(project__deleted_at=None)
    if project_id is not None:
        checklists = checklists.filter(project_id=project_id)
    return checklists.order_by("created_at", "id")


def get_checklist(*, team_id: UUID, checklist_id: UUID) -> Checklist:
    return get_object_or_404(list_checklists(team_id=team_id), id=checklist_id)


def get_writable_checklist(*, team_id: UUID, checklist_id: UUID) -> Checklist:
    """Raise project_deleted, where get_checklist raises Http404, for a project in the trash."""
    checklist = get_object_or_404(list_synced_checklists(team_id=team_id), id=checklist_id)
    get_writable_project(team_id=team_id, project_id=checklist.project_id)
    return checklist


def get_item(*, checklist: Checklist, item_id: UUID) -> ChecklistItem:
    """Return the item even if it was removed."""
    return get_object_or_404(checklist.items, id=item_id)


def list_live_items() -> QuerySet[ChecklistItem]:
    return ChecklistItem.objects.filter(removed_at=None, checklist__deleted_at=None)


def get_item_titles(*, project_id: UUID) -> ItemTitles:
    items = list_live_items().filter(checklist__project_id=project_id)
    return dict(items.values_list("id", "title"))


def get_display_caption(capture: Capture, item_titles: ItemTitles) -> str:
    """Return the caption of `capture`, else its item's title in its project's `item_titles`."""
    return capture.caption or item_titles.get(capture.checklist_item_id, "")
