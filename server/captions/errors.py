from django.db import models


class FailureReason(models.TextChoices):
    SILENCE = "silence"
    MODEL_MISSING = "model_missing"
    DAMAGED_AUDIO = "damaged_audio"
    TOO_LONG = "too_long"
    SERVER_ERROR = "server_error"


class TranscriptionError(Exception):
    """A failure that an immediate second attempt would repeat."""

    def __init__(self, reason: FailureReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
