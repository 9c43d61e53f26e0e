"""Apps above `teams` fill this registry in AppConfig.ready()."""

from collections.abc import Callable

from accounts.models import User
from teams.models import Membership, Team

TeamCreatedHook = Callable[[Team, User], None]
MemberRemovedHook = Callable[[Membership], None]

team_created_hooks: list[TeamCreatedHook] = []
member_removed_hooks: list[MemberRemovedHook] = []


def register_team_created_hook(hook: TeamCreatedHook) -> None:
    """`hook(team, creator)` runs in the transaction that creates the team."""
    team_created_hooks.append(hook)


def register_member_removed_hook(hook: MemberRemovedHook) -> None:
    """`hook(membership)` runs under the team lock, when a member leaves or is removed."""
    member_removed_hooks.append(hook)
