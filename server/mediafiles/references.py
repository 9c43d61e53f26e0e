"""Finds the stored files that rows refer to, for any model with a StorageKeyField."""

from collections.abc import Iterator
from typing import Any

from django.db.models import CASCADE, Model, QuerySet

from mediafiles.fields import StorageKeyField


def list_key_field_names(model: type[Model]) -> list[str]:
    return [field.name for field in model._meta.fields if isinstance(field, StorageKeyField)]


def iterate_keys(rows: QuerySet[Any]) -> Iterator[str]:
    if field_names := list_key_field_names(rows.model):
        for keys in rows.values_list(*field_names).iterator():
            yield from filter(None, keys)


def iterate_cascading_keys(rows: QuerySet[Any]) -> Iterator[str]:
    """Yield the keys of `rows` and of every row that deleting `rows` would delete."""
    if not rows.exists():
        return
    yield from iterate_keys(rows)
    for relation in rows.model._meta.get_fields(include_hidden=True):
        if getattr(relation, "on_delete", None) is CASCADE:
            manager = relation.related_model._base_manager
            yield from iterate_cascading_keys(
                manager.filter(**{f"{relation.field.name}__in": rows})
            )
