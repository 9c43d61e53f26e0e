from changes.epoch import get_epoch
from changes.models import ChangeCounter
from changes.registry import entity_types
from projects.selectors import list_projects
from sync.cursors import encode_cursor
from sync.selectors import get_change_page


def list_scopes(team_id):
    return [None, *list_projects(team_id=team_id).values_list("id", flat=True)]


def read_server_entities(team_id):
    """Serializes the team's tables without the change log, by (project id, type, entity id)."""
    scopes = list_scopes(team_id)
    entities = {}
    for type_name, entity_type in entity_types.items():
        for row in entity_type.list_entities(team_id=team_id):
            scope = row.project_id if row.is_project_scoped else None
            if scope in scopes:
                entities[scope, type_name, row.entity_id] = entity_type.serializer_class(row).data
    return entities


class Replica:
    """A phone's copy of one team: up to date when created, then changed only by pulls."""

    def __init__(self, team_id):
        counter, _ = ChangeCounter.objects.get_or_create(team_id=team_id)
        self.team_id = team_id
        self.entities = read_server_entities(team_id)
        self.initial_cursor = encode_cursor(epoch=get_epoch(), version=counter.version)

    def pull_changes(self):
        scopes = list_scopes(self.team_id)
        for scope in scopes:
            self._pull_scope(scope)
        self.entities = {key: entity for key, entity in self.entities.items() if key[0] in scopes}

    def _pull_scope(self, scope):
        page = {"cursor": self.initial_cursor, "has_more": True}
        while page["has_more"]:
            page = get_change_page(team_id=self.team_id, project_id=scope, cursor=page["cursor"])
            for change in page["changes"]:
                key = (scope, change["entity_type"], change["entity_id"])
                if change["is_deleted"]:
                    self.entities.pop(key, None)
                else:
                    self.entities[key] = {**change["entity"], "version": change["version"]}
