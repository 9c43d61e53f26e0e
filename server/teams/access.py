"""The one access check of the team routes."""

from collections.abc import Mapping
from typing import Any, ClassVar
from uuid import UUID

from django.http import HttpRequest
from django.http.response import HttpResponseBase
from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import MethodNotAllowed, PermissionDenied
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request

from accounts.access import AccountView
from changes.services import set_lock_precondition
from common.body_limit import is_file_upload
from common.errors import ApiError
from common.schema import ApiSchema
from teams.idempotency import IDEMPOTENCY_KEY_HEADER, make_idempotent
from teams.models import Membership
from teams.selectors import get_current_role, get_own_membership

TEAM_ID_HEADER = "X-Team-Id"


class TeamSchema(ApiSchema):
    def get_override_parameters(self) -> list[Any]:
        headers = [OpenApiParameter(TEAM_ID_HEADER, UUID, "header", required=True)]
        if _accepts_idempotency_key(self.method, self.path):
            headers.append(OpenApiParameter(IDEMPOTENCY_KEY_HEADER, str, "header"))
        return [*headers, *super().get_override_parameters()]


class TeamView(AccountView):
    """The base of the team routes. A method that `minimum_roles` omits is denied."""

    schema = TeamSchema()
    minimum_roles: ClassVar[Mapping[str, str]] = {}
    membership: Membership

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with set_lock_precondition(self._recheck_access):
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        method = self._get_method()
        if method not in self.allowed_methods:
            raise MethodNotAllowed(method)
        self.membership = get_own_membership(user=self.user, team_id=_parse_team_id(request))
        self._check_role()

        key = request.headers.get(IDEMPOTENCY_KEY_HEADER)
        if key and _accepts_idempotency_key(method, request.path):
            # DRF looks the handler up on this per-request instance after initial() returns.
            handler = getattr(self, method.lower())
            idempotent_handler = make_idempotent(handler, membership=self.membership, key=key)
            setattr(self, method.lower(), idempotent_handler)

    def _recheck_access(self) -> None:
        """The member can be removed or demoted while the request waits for the team lock."""
        self.membership.role = get_current_role(membership=self.membership)
        self._check_role()

    def _get_method(self) -> str:
        return "GET" if self.request.method == "HEAD" else str(self.request.method)

    def _check_role(self) -> None:
        method = self._get_method()
        minimum_role = self.minimum_roles.get(method)
        if minimum_role is None or not self.membership.has_role(minimum_role):
            raise PermissionDenied(f"Role {self.membership.role} may not {method} this route")


def _parse_team_id(request: Request) -> UUID:
    try:
        return UUID(request.headers.get(TEAM_ID_HEADER, ""))
    except ValueError as error:
        raise ApiError("validation_error", f"{TEAM_ID_HEADER} must hold a team's UUID") from error


def _accepts_idempotency_key(method: str, path: str) -> bool:
    # An upload is idempotent by its byte range, and must not hold the team lock.
    return method not in SAFE_METHODS and not is_file_upload(method, path)
