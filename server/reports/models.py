from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User
from common.filenames import sanitize_file_name
from documents.models import FileJob, JobState
from projects.models import Project

MAX_TITLE_LENGTH = 120
MAX_SUMMARY_LENGTH = 4000
MAX_CAPTURE_COUNT = 1000
PHOTOS_PER_PAGE_CHOICES = [1, 2, 4]


class ReportState(models.TextChoices):
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class Report(FileJob):
    content_type = "application/pdf"

    project = models.ForeignKey(Project, models.CASCADE, related_name="reports")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    summary = models.TextField(blank=True)
    # The chosen captures, and once the report is ready, exactly those in the PDF.
    capture_ids = ArrayField(models.UUIDField())
    per_page = models.PositiveSmallIntegerField(default=2)
    with_captions = models.BooleanField(default=True)
    with_logo = models.BooleanField(default=True)
    with_sections = models.BooleanField(default=True)
    with_stamp = models.BooleanField(default=False)
    with_checklists = models.BooleanField(default=False)
    page_count = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="report_per_page", condition=models.Q(per_page__in=PHOTOS_PER_PAGE_CHOICES)
            )
        ]

    @property
    def file_name(self) -> str:
        return f"{sanitize_file_name(self.title)}.pdf"

    @property
    def report_state(self) -> str:
        is_finished = self.state in (JobState.READY, JobState.FAILED)
        return self.state if is_finished else ReportState.GENERATING
