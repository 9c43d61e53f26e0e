from uuid import UUID

from rest_framework.exceptions import PermissionDenied

from teams.models import Membership, Role


def check_is_author(membership: Membership, author_id: UUID | None) -> None:
    if author_id != membership.user_id:
        raise PermissionDenied(f"User {membership.user_id} is not the author {author_id}")


def check_is_author_or_admin(membership: Membership, author_id: UUID | None) -> None:
    if not membership.has_role(Role.ADMIN):
        check_is_author(membership, author_id)
