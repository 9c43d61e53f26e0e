from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import AccountView
from accounts.serializers import (
    AccountDeletionQuerySerializer,
    AccountSerializer,
    AccountUpdateSerializer,
)
from common.validation import parse_input
from workflows.account_deletion import delete_account
from workflows.account_update import update_account


class AccountDetailView(AccountView):
    @extend_schema(operation_id="getMe", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(self.user).data)

    @extend_schema(
        operation_id="updateMe", request=AccountUpdateSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        fields = parse_input(AccountUpdateSerializer, request.data, partial=True)
        update_account(user=self.user, fields=fields)
        return Response(AccountSerializer(self.user).data)

    @extend_schema(
        operation_id="deleteMe", parameters=[AccountDeletionQuerySerializer], responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        """Delete the account. A 409, `last_admin` or `confirmation_required`, lists `teams`."""
        query = parse_input(AccountDeletionQuerySerializer, request.query_params)
        delete_account(user=self.user, **query)
        return Response(status=204)
