from django.apps import AppConfig


class SharingConfig(AppConfig):
    name = "sharing"

    def ready(self) -> None:
        from sharing.services.freezing import freeze_disclosed_links
        from teams.hooks import register_member_removed_hook

        register_member_removed_hook(freeze_disclosed_links)
