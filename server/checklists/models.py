from datetime import datetime

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from changes.models import SyncedModel
from common.models import UuidModel
from common.times import convert_to_utc_offset
from projects.models import Project
from teams.models import Team

MAX_NAME_LENGTH = 120
MAX_TITLE_LENGTH = 200
MAX_ITEM_COUNT = 500
# The capacity of the largest QR code.
MAX_SCAN_VALUE_LENGTH = 7089
MAX_SCAN_FORMAT_LENGTH = 32
TYPED_SCAN_FORMAT = "typed"


class ChecklistItemType(models.TextChoices):
    PHOTO = "photo"
    SCAN = "scan"
    CHECK = "check"


class ChecklistTemplate(SyncedModel):
    entity_type = "checklistTemplate"

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # [{title, type, order}], sorted by order.
    items = models.JSONField(default=list)
    created_at = models.DateTimeField(default=timezone.now)


class Checklist(SyncedModel):
    entity_type = "checklist"
    is_project_scoped = True
    user_lookups = ("items__completed_by", "project__captures__author")

    team = models.ForeignKey(Team, models.CASCADE, related_name="+")
    project = models.ForeignKey(Project, models.CASCADE, related_name="checklists")
    # Not a foreign key: a checklist is a copy, which may arrive before its template or outlive it.
    template_id = models.UUIDField(null=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)


class ChecklistItem(UuidModel):
    """Scan and check items store their completion. `results.py` derives that of a photo item."""

    checklist = models.ForeignKey(Checklist, models.CASCADE, related_name="items")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    type = models.CharField(max_length=5, choices=ChecklistItemType)
    order = models.PositiveIntegerField()
    is_not_applicable = models.BooleanField(default=False)
    completed_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    completed_at = models.DateTimeField(null=True)
    utc_offset_minutes = models.SmallIntegerField(default=0)
    scan_value = models.TextField(blank=True)
    scan_format = models.CharField(max_length=MAX_SCAN_FORMAT_LENGTH, blank=True)
    removed_at = models.DateTimeField(null=True)

    class Meta:
        ordering = ["order", "id"]
        constraints = [
            models.CheckConstraint(
                condition=~Q(type=ChecklistItemType.PHOTO) | Q(completed_at=None),
                name="photo_item_stores_no_completion",
            ),
            models.CheckConstraint(
                condition=Q(type=ChecklistItemType.SCAN) | Q(scan_value=""),
                name="only_scan_item_has_value",
            ),
        ]

    @property
    def local_completed_at(self) -> datetime | None:
        """`completed_at` with the UTC offset of the job site."""
        if self.completed_at is None:
            return None
        return convert_to_utc_offset(self.completed_at, self.utc_offset_minutes)
