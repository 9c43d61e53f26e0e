from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request


class DenyAll(BasePermission):
    """The default, so that a view that states no access rule is unreachable."""

    def has_permission(self, request: Request, view: Any) -> bool:
        return False
