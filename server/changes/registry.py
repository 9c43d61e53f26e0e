"""Apps above `changes` fill these registries in AppConfig.ready()."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.serializers import BaseSerializer

from changes.models import SyncedModel

# Takes a project's id and the highest version in its scope.
ProjectContentHook = Callable[[UUID, int], None]


@dataclass(frozen=True)
class EntityType:
    model: type[SyncedModel]
    serializer_class: type[BaseSerializer]
    list_entities: Callable[..., QuerySet]


entity_types: dict[str, EntityType] = {}
project_content_hooks: list[ProjectContentHook] = []


def register_entity_type(
    model: type[SyncedModel],
    serializer_class: type[BaseSerializer],
    list_entities: Callable[..., QuerySet],
) -> None:
    """`list_entities(team_id=...)` returns live rows with all that the serializer reads."""
    entity_types[model.entity_type] = EntityType(model, serializer_class, list_entities)


def register_project_content_hook(hook: ProjectContentHook) -> None:
    project_content_hooks.append(hook)
