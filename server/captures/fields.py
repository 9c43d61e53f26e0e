from datetime import MAXYEAR, MINYEAR, datetime, timedelta
from typing import Any

from rest_framework import serializers

from common.fields import FiniteFloatField


class OffsetDateTimeField(serializers.DateTimeField):
    """A time that keeps its own UTC offset, where DateTimeField converts it to UTC."""

    def enforce_timezone(self, value: datetime) -> datetime:
        offset = value.utcoffset()
        # In the first and last year, the conversion to UTC can overflow.
        if offset is None or offset % timedelta(minutes=1) or value.year in (MINYEAR, MAXYEAR):
            self.fail("invalid", format="YYYY-MM-DDThh:mm:ss+HH:MM")
        return value


class WholeSecondsField(FiniteFloatField):
    def to_internal_value(self, data: Any) -> int:
        return round(super().to_internal_value(data))
