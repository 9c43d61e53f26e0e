"""Formats in the active language. A datetime is shown in its own offset, not the server's zone."""

import math
from datetime import datetime

from babel import dates, numbers, units
from django import template
from django.utils.text import capfirst
from django.utils.translation import get_language

from documents import formats

MAX_INITIAL_COUNT = 2
BYTES_PER_MEGABYTE = 10**6
BYTES_PER_GIGABYTE = 10**9

register = template.Library()


@register.filter
def format_time(value: datetime) -> str:
    return formats.format_time(value, get_language())


@register.filter
def format_date_time(value: datetime) -> str:
    return formats.format_date_time(value, get_language())


@register.filter
def format_long_date(value: datetime) -> str:
    return formats.format_long_date(value.date(), get_language())


@register.filter
def format_duration(duration_s: float) -> str:
    minutes, seconds = divmod(round(duration_s), 60)
    return f"{minutes}:{seconds:02}"


@register.filter
def format_size(size_bytes: int) -> str:
    if size_bytes >= BYTES_PER_GIGABYTE:
        value, unit = round(size_bytes / BYTES_PER_GIGABYTE, 1), "digital-gigabyte"
    else:
        value, unit = math.ceil(size_bytes / BYTES_PER_MEGABYTE), "digital-megabyte"
    return units.format_unit(value, unit, "short", locale=get_language())


@register.filter
def format_initials(name: str) -> str:
    initials = [word[0] for word in name.split() if word[0].isalnum()]
    return "".join(initials[:MAX_INITIAL_COUNT]).upper()


def format_full_date(value: datetime) -> str:
    return str(capfirst(dates.format_date(value.date(), "full", locale=get_language())))


def format_date_range(start: datetime, end: datetime) -> str:
    return formats.format_date_range(start.date(), end.date(), get_language())


def format_count(count: int) -> str:
    return numbers.format_decimal(count, locale=get_language())
