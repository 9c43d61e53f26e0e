from django.db import models
from django.utils import timezone

from accounts.models import User
from changes.models import SyncedModel
from mediafiles.models import UploadedFile
from projects.models import Project
from teams.models import Team

MAX_NAME_LENGTH = 255
MAX_SIZE_BYTES = 200_000_000


class Attachment(SyncedModel, UploadedFile):
    """A project file of any type, such as a permit or an estimate."""

    entity_type = "attachment"
    is_project_scoped = True
    user_lookups = ("author",)

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    project = models.ForeignKey(Project, models.CASCADE, related_name="attachments")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)
