"""Serializer fields for input from people and sensors."""

import math
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from common.text import clean_text, normalize_email

MAX_EMAIL_LENGTH = 254


class CleanTextField(serializers.CharField):
    def __init__(self, *, is_multiline: bool = False, **kwargs: Any) -> None:
        self.is_multiline = is_multiline
        super().__init__(**kwargs)

    def run_validation(self, data: Any = empty) -> Any:
        if isinstance(data, str):
            data = clean_text(data, is_multiline=self.is_multiline)
        return super().run_validation(data)


class NormalizedEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)
