import secrets
from datetime import datetime
from functools import cached_property

from django.conf import settings
from django.db import models
from django.urls import reverse
from django.utils import timezone

from accounts.models import User
from captures.models import Capture
from checklists.selectors import ItemTitles, get_display_caption, get_item_titles
from common.models import UuidModel
from common.times import convert_to_utc_offset
from projects.models import Project

SLUG_SIZE_BYTES = 16
SLUG_LENGTH = 22
MAX_LABEL_LENGTH = 80


class ShareLinkState(models.TextChoices):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


def generate_slug() -> str:
    return secrets.token_urlsafe(SLUG_SIZE_BYTES)


class ShareLink(UuidModel):
    project = models.ForeignKey(Project, models.CASCADE, related_name="share_links")
    slug = models.CharField(max_length=SLUG_LENGTH, unique=True, default=generate_slug)
    # For the team's own use; the gallery does not show it.
    label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)
    is_whole_project = models.BooleanField(default=False)
    selected_captures = models.ManyToManyField(Capture, related_name="share_links")
    with_captions = models.BooleanField(default=True)
    password_hash = models.TextField(blank=True)
    expires_at = models.DateTimeField(null=True)
    expiry_utc_offset_minutes = models.SmallIntegerField(default=0)
    revoked_at = models.DateTimeField(null=True)
    # The people to whom the API has returned the URL.
    disclosed_to = models.ManyToManyField(User, related_name="disclosed_links")
    # One of those people has left the team, so the link may gain no capture.
    is_frozen = models.BooleanField(default=False)
    # Set by a merge, so that the gallery shows no name or address of the other project.
    original_project_name = models.TextField(blank=True)
    original_project_address = models.TextField(blank=True)
    view_count = models.PositiveIntegerField(default=0)
    download_count = models.PositiveIntegerField(default=0)
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    @property
    def state(self) -> ShareLinkState:
        if self.revoked_at is not None:
            return ShareLinkState.REVOKED
        if self.expires_at is not None and self.expires_at <= timezone.now():
            return ShareLinkState.EXPIRED
        return ShareLinkState.ACTIVE

    @property
    def url(self) -> str:
        return f"{settings.PUBLIC_URL}{reverse('gallery', args=[self.slug])}"

    @property
    def has_password(self) -> bool:
        return bool(self.password_hash)

    @property
    def local_expires_at(self) -> datetime | None:
        if self.expires_at is None:
            return None
        return convert_to_utc_offset(self.expires_at, self.expiry_utc_offset_minutes)

    @property
    def project_name(self) -> str:
        return self.original_project_name or self.project.name

    @property
    def title(self) -> str:
        is_merged = bool(self.original_project_name)
        address = self.original_project_address if is_merged else self.project.address
        return address or self.project_name

    @cached_property
    def item_titles(self) -> ItemTitles:
        return get_item_titles(project_id=self.project_id)

    def get_visible_caption(self, capture: Capture) -> str:
        return get_display_caption(capture, self.item_titles) if self.with_captions else ""
