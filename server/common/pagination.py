"""Keyset pagination, newest first, on a datetime column and the id."""

from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db.models import F, Field, Func, Model, QuerySet, Value
from django.db.models.lookups import LessThan
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from common.errors import InvalidFieldError
from common.validation import parse_input

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True)
class Page(Generic[ModelT]):
    results: list[ModelT]
    next_cursor: str | None


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


class Row(Func):
    """PostgreSQL seeks an index by a row comparison, but scans it for the equivalent OR."""

    function = "ROW"
    output_field: Field = Field()


def paginate_queryset(
    queryset: QuerySet[ModelT], request: Request, *, ordering_field: str = "created_at"
) -> Page[ModelT]:
    query = parse_input(PageQuerySerializer, request.query_params)
    return _fetch_page(
        queryset, ordering_field=ordering_field, cursor=query.get("cursor"), limit=query["limit"]
    )


def _fetch_page(
    queryset: QuerySet[ModelT], *, ordering_field: str, cursor: str | None, limit: int
) -> Page[ModelT]:
    rows = list(apply_cursor(queryset, ordering_field=ordering_field, cursor=cursor)[: limit + 1])
    next_cursor = encode_cursor(rows[limit - 1], ordering_field) if len(rows) > limit else None
    return Page(rows[:limit], next_cursor)


def apply_cursor(
    queryset: QuerySet[ModelT], *, ordering_field: str, cursor: str | None
) -> QuerySet[ModelT]:
    ordered_queryset = queryset.order_by(f"-{ordering_field}", "-pk")
    if not cursor:
        return ordered_queryset
    timestamp, row_id = _decode_cursor(cursor)
    return ordered_queryset.filter(
        LessThan(Row(F(ordering_field), F("pk")), Row(Value(timestamp), Value(row_id)))
    )


def encode_cursor(row: Model, ordering_field: str) -> str:
    return urlsafe_base64_encode(f"{getattr(row, ordering_field).isoformat()} {row.pk}".encode())


def build_page_response(
    page: Page,
    serializer_class: type[serializers.Serializer],
    context: dict[str, Any] | None = None,
) -> Response:
    results = serializer_class(page.results, many=True, context=context or {}).data
    return Response({"results": results, "next_cursor": page.next_cursor})


@cache
def build_page_serializer(serializer_class: type[serializers.Serializer]) -> Any:
    """Return the OpenAPI description of a page of `serializer_class`."""
    return inline_serializer(
        name=serializer_class.__name__.removesuffix("Serializer") + "Page",
        fields={
            "results": serializer_class(many=True),
            "next_cursor": serializers.CharField(allow_null=True),
        },
    )


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        timestamp, row_id = urlsafe_base64_decode(cursor).decode().split(" ")
        return datetime.fromisoformat(timestamp).astimezone(UTC), UUID(row_id)
    except (ValueError, OverflowError) as error:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor value") from error
