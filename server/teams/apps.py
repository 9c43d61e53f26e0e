from django.apps import AppConfig


class TeamsConfig(AppConfig):
    name = "teams"

    def ready(self) -> None:
        from changes.registry import register_entity_type
        from teams.models import Membership, Team
        from teams.selectors import list_memberships, list_teams
        from teams.serializers import MembershipSerializer, TeamSerializer

        register_entity_type(Team, TeamSerializer, list_teams)
        register_entity_type(Membership, MembershipSerializer, list_memberships)
