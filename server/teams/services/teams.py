from typing import Any
from uuid import UUID, uuid4

from accounts.models import User
from changes.services import lock_team, record_change
from common.models import apply_changes
from teams.hooks import team_created_hooks
from teams.models import Role, Team
from teams.selectors import get_own_membership
from teams.services.members import add_member


def create_team(*, creator: User, name: str, team_id: UUID | None = None) -> tuple[Team, bool]:
    """Return the team and whether it was created. A repeated `team_id` returns the stored team."""
    team_id = team_id or uuid4()
    with lock_team(team_id):
        if Team.objects.filter(id=team_id).exists():
            return get_own_membership(user=creator, team_id=team_id).team, False
        team = Team.objects.create(id=team_id, name=name, owner=creator)
        record_change(team)
        add_member(team=team, user=creator, role=Role.ADMIN)
        for hook in team_created_hooks:
            hook(team, creator)
    return team, True


def update_team(*, team_id: UUID, fields: dict[str, Any]) -> Team:
    with lock_team(team_id):
        team = Team.objects.get(id=team_id)
        if apply_changes(team, fields):
            record_change(team)
    return team
