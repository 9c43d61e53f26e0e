"""Formats that reports, exports and galleries share. A time is shown in its own offset."""

from collections.abc import Sequence
from datetime import date, datetime

from babel import Locale, UnknownLocaleError, dates
from django.utils.translation import gettext, pgettext

from accounts.models import User
from captures.models import Capture
from checklists.results import ItemResult
from documents.models import FileJob
from projects.models import Project


def get_job_locale(job: FileJob) -> Locale:
    try:
        return Locale(job.language, job.region or None)
    except UnknownLocaleError:
        return Locale(job.language)


def format_long_date(value: date, locale: Locale | str) -> str:
    return dates.format_date(value, "long", locale=locale)


def format_date_range(start: date, end: date, locale: Locale | str) -> str:
    return dates.format_interval(start, end, "yMMMd", locale=locale)


def format_time(value: datetime, locale: Locale | str) -> str:
    return dates.format_time(value.time(), "short", locale=locale)


def format_date_time(value: datetime, locale: Locale | str) -> str:
    formatted_date = dates.format_date(value.date(), "medium", locale=locale)
    return f"{formatted_date}, {format_time(value, locale)}"


def format_utc_offset(value: datetime) -> str:
    offset = f"{value:%z}"
    return f"UTC{offset[:3]}:{offset[3:]}"


def format_author(author: User | None) -> str:
    return author.public_name if author else gettext("Former member")


def format_coordinates(capture: Capture) -> str:
    if capture.lat is None:
        return ""
    coordinates = f"{capture.lat:.5f}, {capture.lng:.5f}"
    if capture.is_location_mocked:
        return gettext("%(coordinates)s (simulated)") % {"coordinates": coordinates}
    return coordinates


def format_capture_details(capture: Capture, locale: Locale) -> list[str]:
    details = [
        format_date_time(capture.local_taken_at, locale),
        format_author(capture.author),
        format_coordinates(capture),
    ]
    return [detail for detail in details if detail]


def format_claim_facts(project: Project, locale: Locale) -> dict[str, str]:
    loss_date = project.loss_date and format_long_date(project.loss_date, locale)
    facts = {
        gettext("Customer"): project.customer_name,
        gettext("Claim or job number"): project.claim_number,
        gettext("Date of loss"): loss_date,
    }
    return {label: value for label, value in facts.items() if value}


def format_excluded_captures(job: FileJob) -> list[str]:
    locale = get_job_locale(job)
    times = (datetime.fromisoformat(capture["taken_at"]) for capture in job.excluded_captures)
    return [gettext("Taken %(time)s") % {"time": format_date_time(time, locale)} for time in times]


def format_item_status(result: ItemResult) -> str:
    if result.item.is_not_applicable:
        return pgettext("checklist item", "Not applicable")
    if result.is_done:
        return pgettext("checklist item", "Done")
    return pgettext("checklist item", "Not done")


def format_checklist_progress(results: Sequence[ItemResult]) -> str:
    return gettext("%(done_count)d of %(total_count)d done") % {
        "done_count": sum(result.is_done for result in results),
        "total_count": sum(not result.item.is_not_applicable for result in results),
    }
