import secrets
from enum import StrEnum
from uuid import UUID

from django.conf import settings
from django.db import models
from django.utils import timezone
from rest_framework.utils.encoders import JSONEncoder

from accounts.models import User
from changes.models import SyncedModel
from common.models import UuidModel
from mediafiles.fields import StorageKeyField

MAX_TEAM_NAME_LENGTH = 80
MAX_PHONE_LENGTH = 40
MAX_LICENCE_NUMBER_LENGTH = 60
MAX_DEVICE_ID_LENGTH = 64
MAX_IDEMPOTENCY_KEY_LENGTH = 128


class Role(models.TextChoices):
    ADMIN = "admin"
    MEMBER = "member"
    VIEWER = "viewer"


ROLE_RANKS: dict[str, int] = {Role.VIEWER: 1, Role.MEMBER: 2, Role.ADMIN: 3}


class Team(SyncedModel):
    entity_type = "team"

    name = models.CharField(max_length=MAX_TEAM_NAME_LENGTH)
    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    logo_id = models.UUIDField(null=True)
    logo_key = StorageKeyField()
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    licence_number = models.CharField(max_length=MAX_LICENCE_NUMBER_LENGTH, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    @property
    def team_id(self) -> UUID:
        return self.id


class Membership(SyncedModel):
    entity_type = "membership"
    entity_id_field = "user_id"
    user_lookups = ("user",)

    team = models.ForeignKey(Team, models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=6, choices=Role)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="membership_unique", fields=["team", "user"])]

    def has_role(self, minimum_role: str) -> bool:
        return ROLE_RANKS[self.role] >= ROLE_RANKS[minimum_role]


class UnsentCaptureCount(models.Model):
    """What one phone last reported for one project, which may not have reached the server."""

    membership = models.ForeignKey(Membership, models.CASCADE, related_name="unsent_capture_counts")
    device_id = models.CharField(max_length=MAX_DEVICE_ID_LENGTH)
    project_id = models.UUIDField()
    count = models.PositiveIntegerField()
    since = models.DateTimeField()
    reported_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unsent_capture_count_unique", fields=["membership", "device_id", "project_id"]
            )
        ]


class InviteKind(models.TextChoices):
    EMAIL = "email"
    LINK = "link"


class InviteState(StrEnum):
    OPEN = "open"
    EXPIRED = "expired"
    REVOKED = "revoked"
    USED = "used"


def generate_invite_token() -> str:
    return secrets.token_hex(16)


class Invite(UuidModel):
    team = models.ForeignKey(Team, models.CASCADE, related_name="invites")
    kind = models.CharField(max_length=5, choices=InviteKind)
    role = models.CharField(max_length=6, choices=Role)
    email = models.EmailField(blank=True, db_index=True)
    token = models.CharField(max_length=32, unique=True, default=generate_invite_token)
    revoked = models.BooleanField(default=False)
    used_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
    created_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    # People who were made viewers while this invite was open, and may know its token.
    blocked_users = models.ManyToManyField(User, related_name="blocked_invites")

    class Meta:
        constraints = [
            models.CheckConstraint(name="invite_not_admin", condition=~models.Q(role="admin")),
            models.CheckConstraint(
                name="invite_email_matches_kind",
                condition=models.Q(kind="email") ^ models.Q(email=""),
            ),
        ]

    @property
    def url(self) -> str:
        return f"{settings.PUBLIC_URL}/join/{self.token}"

    @property
    def state(self) -> InviteState:
        if self.revoked:
            return InviteState.REVOKED
        if self.kind == InviteKind.EMAIL and self.used_count > 0:
            return InviteState.USED
        if self.expires_at <= timezone.now():
            return InviteState.EXPIRED
        return InviteState.OPEN


class IdempotencyRecord(models.Model):
    """The reply to a write that carried an Idempotency-Key."""

    membership = models.ForeignKey(Membership, models.CASCADE, related_name="+")
    key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    request_line = models.TextField()
    status_code = models.PositiveSmallIntegerField()
    response_body = models.JSONField(null=True, encoder=JSONEncoder)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="idempotency_key_unique", fields=["membership", "key"])
        ]
