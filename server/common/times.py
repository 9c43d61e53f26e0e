from datetime import datetime, timedelta, timezone

# PostgreSQL refuses a larger offset, where Python accepts up to 24 hours.
MAX_UTC_OFFSET = timedelta(hours=15, minutes=59)


def has_storable_offset(time: datetime) -> bool:
    """Return whether `time` has a UTC offset of whole minutes, within MAX_UTC_OFFSET."""
    offset = time.utcoffset()
    return (
        offset is not None and abs(offset) <= MAX_UTC_OFFSET and not offset % timedelta(minutes=1)
    )


def get_utc_offset_minutes(time: datetime) -> int:
    return (time.utcoffset() or timedelta()) // timedelta(minutes=1)


def convert_to_utc_offset(time: datetime, offset_minutes: int) -> datetime:
    return time.astimezone(timezone(timedelta(minutes=offset_minutes)))
