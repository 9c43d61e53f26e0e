from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ApiError
from common.health import list_unavailable_backends


class PublicView(APIView):
    """The base of the routes that need no account."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth",
        responses=inline_serializer("Health", {"status": serializers.CharField()}),
    )
    def get(self, request: Request) -> Response:
        """Answer 200 when the database, Redis and storage answer, else 503."""
        unavailable_backends = list_unavailable_backends()
        if unavailable_backends:
            message = f"Unavailable: {', '.join(unavailable_backends)}"
            raise ApiError("service_unavailable", message, status_code=503)
        return Response({"status": "ok"})
