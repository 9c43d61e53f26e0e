from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from accounts.models import User
from changes.models import SyncedModel
from projects.models import Project
from teams.models import Team


class ActivityType(models.TextChoices):
    CAPTURE_ADDED = "capture_added"
    CAPTION_ADDED = "caption_added"
    ITEM_DONE = "item_done"
    LINK_CREATED = "link_created"
    REPORT_MADE = "report_made"
    TAG_ADDED = "tag_added"
    COMMENT_ADDED = "comment_added"
    FILE_ADDED = "file_added"


class Activity(SyncedModel):
    entity_type = "activity"
    is_project_scoped = True
    user_lookups = ("actor",)

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    project = models.ForeignKey(Project, models.CASCADE, related_name="activities")
    actor = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    type = models.CharField(max_length=32, choices=ActivityType)
    ref_id = models.UUIDField(db_index=True)
    at = models.DateTimeField()
    details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
