from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("changes", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="changecounter",
            name="epoch_start_version",
            field=models.BigIntegerField(db_default=0, default=0),
        ),
    ]
