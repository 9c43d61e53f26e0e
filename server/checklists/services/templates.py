from typing import Any
from uuid import UUID

from django.utils import translation

from accounts.models import User
from changes.selectors import has_tombstone
from changes.services import lock_team, record_change, record_changes, record_deletion
from checklists.models import ChecklistTemplate
from checklists.selectors import get_template
from checklists.starter_templates import build_starter_templates
from common.models import apply_changes
from teams.models import Team


def create_starter_templates(team: Team, creator: User) -> None:
    with translation.override(creator.locale):
        templates = build_starter_templates(team)
    record_changes(ChecklistTemplate.objects.bulk_create(templates))


def create_template(*, team_id: UUID, fields: dict[str, Any]) -> tuple[ChecklistTemplate, bool]:
    """Return the template with the id in `fields`, and whether this call created it."""
    with lock_team(team_id):
        if ChecklistTemplate.objects.filter(id=fields["id"]).exists():
            return get_template(team_id=team_id, template_id=fields["id"]), False
        template = ChecklistTemplate.objects.create(team_id=team_id, **fields)
        record_change(template)
    return template, True


def update_template(
    *, team_id: UUID, template_id: UUID, fields: dict[str, Any]
) -> ChecklistTemplate:
    with lock_team(team_id):
        template = get_template(team_id=team_id, template_id=template_id)
        if apply_changes(template, fields):
            record_change(template)
    return template


def delete_template(*, team_id: UUID, template_id: UUID) -> None:
    with lock_team(team_id):
        if not has_tombstone(team_id=team_id, model=ChecklistTemplate, entity_id=template_id):
            template = get_template(team_id=team_id, template_id=template_id)
            record_deletion(template)
            template.delete()
