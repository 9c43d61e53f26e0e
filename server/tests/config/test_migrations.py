from io import StringIO
from pathlib import Path

from django.apps import apps
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor
from django.db.migrations.state import ProjectState

from config.settings.environment import BASE_DIR
from tests.config.historical_rows import populate_tables


def test_migrations_match_the_models():
    output = StringIO()

    call_command("makemigrations", "--dry-run", "--no-input", stdout=output)

    assert output.getvalue().strip() == "No changes detected"


def list_project_app_labels():
    return {
        config.label for config in apps.get_app_configs() if Path(config.path).parent == BASE_DIR
    }


def find_current_row(row):
    return apps.get_model(row._meta.label)._base_manager.filter(pk=row.pk).first()


def test_rows_written_at_each_schema_version_survive_the_later_migrations():
    with connection.cursor() as cursor:
        # The test's transaction rolls this back.
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    executor = MigrationExecutor(connection)
    state = ProjectState()
    rows = []

    for migration, _ in executor.migration_plan(executor.loader.graph.leaf_nodes()):
        state = executor.apply_migration(state, migration)
        state.clear_delayed_apps_cache()
        rows += populate_tables(state.apps, list_project_app_labels())
        # PostgreSQL can't alter a table that has deferred checks pending.
        connection.check_constraints()

    assert [row for row in rows if find_current_row(row) is None] == []
