import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="ChangeCounter",
            fields=[
                ("team_id", models.UUIDField(primary_key=True, serialize=False)),
                ("version", models.BigIntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="SyncEpoch",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("value", models.UUIDField(default=uuid.uuid4)),
            ],
        ),
        migrations.CreateModel(
            name="SyncChange",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("team_id", models.UUIDField()),
                ("project_id", models.UUIDField(null=True)),
                ("entity_type", models.CharField(max_length=32)),
                ("entity_id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                ("is_deleted", models.BooleanField(default=False)),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["team_id", "project_id", "version"], name="sync_change_scope_idx"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("team_id", "project_id", "entity_type", "entity_id"),
                        name="sync_change_entity_unique",
                        nulls_distinct=False,
                    )
                ],
            },
        ),
    ]
