from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

from common.models import Locale, UuidModel

MAX_DISPLAY_NAME_LENGTH = 80


class User(UuidModel, AbstractBaseUser):
    USERNAME_FIELD = "email"

    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.EN)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager()

    @property
    def public_name(self) -> str:
        return self.display_name or self.email.partition("@")[0]


class SignInCode(models.Model):
    """The latest code that was sent to an email address. Both are stored as keyed hashes."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()


class DeviceSession(UuidModel):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    refresh_count = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(default=timezone.now)
