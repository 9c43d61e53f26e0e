from django.apps import AppConfig
from django.db.models import Prefetch


class TagsConfig(AppConfig):
    name = "tags"

    def ready(self) -> None:
        from captures.registry import register_entity_field
        from changes.registry import register_entity_type
        from tags.models import Tag
        from tags.selectors import list_tags
        from tags.serializers import TagIdsField, TagSerializer

        register_entity_type(Tag, TagSerializer, list_tags)
        register_entity_field(
            "tag_ids",
            build_field=TagIdsField,
            prefetch=Prefetch("capture_tags", to_attr="prefetched_capture_tags"),
        )
