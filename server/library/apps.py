from django.apps import AppConfig


class LibraryConfig(AppConfig):
    name = "library"

    def ready(self) -> None:
        from captures.registry import register_change_listener
        from library.indexing import index_capture, index_project
        from projects.hooks import register_project_created_hook, register_project_updated_hook

        register_change_listener(index_capture)
        register_project_created_hook(index_project)
        register_project_updated_hook(lambda project, _changed_fields: index_project(project))
