import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("exports", "0001_initial")]

    operations = [
        migrations.RemoveField(model_name="exportjob", name="attempt_id"),
        migrations.RenameField(
            model_name="exportjob", old_name="heartbeat_at", new_name="available_at"
        ),
        migrations.AlterField(
            model_name="exportjob",
            name="available_at",
            field=models.DateTimeField(default=django.utils.timezone.now, null=True),
        ),
    ]
