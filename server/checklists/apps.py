from django.apps import AppConfig


class ChecklistsConfig(AppConfig):
    name = "checklists"

    def ready(self) -> None:
        from captures import registry as capture_registry
        from changes.registry import register_entity_type
        from checklists.models import Checklist, ChecklistTemplate
        from checklists.selectors import list_synced_checklists, list_templates
        from checklists.serializers import ChecklistSerializer, ChecklistTemplateSerializer
        from checklists.services.photo_items import check_item_project, publish_photo_item
        from checklists.services.templates import create_starter_templates
        from teams.hooks import register_team_created_hook

        register_entity_type(ChecklistTemplate, ChecklistTemplateSerializer, list_templates)
        register_entity_type(Checklist, ChecklistSerializer, list_synced_checklists)
        register_team_created_hook(create_starter_templates)
        capture_registry.register_checklist_item_validator(check_item_project)
        capture_registry.register_checklist_item_listener(publish_photo_item)
