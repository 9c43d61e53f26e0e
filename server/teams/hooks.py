"""Apps above `teams` fill this registry in AppConfig.ready()."""

from collections.abc import Callable

from accounts.models import User
from teams.models import Team

TeamCreatedHook = Callable[[Team, User], None]

team_created_hooks: list[TeamCreatedHook] = []


def register_team_created_hook(hook: TeamCreatedHook) -> None:
    """`hook(team, creator)` runs in the transaction that creates the team."""
    team_created_hooks.append(hook)
