from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models

from captures.models import Capture
from projects.models import Project


class CaptureEntry(models.Model):
    """The searchable form of a capture that is uploaded and not in the trash.

    It holds no text of the project or tags, so renaming one of those rewrites no entry.
    """

    capture = models.OneToOneField(Capture, models.CASCADE, primary_key=True, related_name="+")
    team_id = models.UUIDField()
    project_id = models.UUIDField()
    taken_at = models.DateTimeField()
    site_date = models.DateField()
    lexemes = SearchVectorField()

    class Meta:
        indexes = [
            models.Index(name="capture_entry_team", fields=["team_id", "taken_at", "capture"]),
            models.Index(
                name="capture_entry_project", fields=["project_id", "taken_at", "capture"]
            ),
            # Every search reads the whole pending list, which by default grows to 4 MB.
            GinIndex(name="capture_entry_lexemes", fields=["lexemes"], gin_pending_list_limit=256),
        ]


class ProjectEntry(models.Model):
    project = models.OneToOneField(Project, models.CASCADE, primary_key=True, related_name="+")
    team_id = models.UUIDField(db_index=True)
    lexemes = SearchVectorField()

    class Meta:
        indexes = [GinIndex(name="project_entry_lexemes", fields=["lexemes"], fastupdate=False)]
