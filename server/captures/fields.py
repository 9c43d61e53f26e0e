from datetime import MAXYEAR, MINYEAR, datetime
from typing import Any

from rest_framework import serializers

from common.fields import FiniteFloatField
from common.times import has_storable_offset


class OffsetDateTimeField(serializers.DateTimeField):
    """A time that keeps its own UTC offset, where DateTimeField converts it to UTC."""

    def enforce_timezone(self, value: datetime) -> datetime:
        # In the first and last year, the conversion to UTC can overflow.
        if not has_storable_offset(value) or value.year in (MINYEAR, MAXYEAR):
            self.fail("invalid", format="YYYY-MM-DDThh:mm:ss+HH:MM")
        return value


class WholeSecondsField(FiniteFloatField):
    def to_internal_value(self, data: Any) -> int:
        return round(super().to_internal_value(data))
