"""Turns a report and its captures into the content of its PDF, in the active language."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from babel import Locale
from django.utils.translation import gettext, ngettext

from captures.models import Capture, CaptureKind
from checklists.results import group_item_results
from checklists.selectors import get_display_caption, get_item_titles, list_checklists
from documents import formats
from documents.sections import STAGE_LABELS, CaptureSection, build_sections, pair_captures
from reports.checklist_tables import compose_checklist_table
from reports.models import Report
from reports.pdf.content import ImageFile, Photo, PhotoSection, ReportContent

PAIR_STAGES = ("before", "after")


def compose_report(
    report: Report,
    captures: Sequence[Capture],
    *,
    images: Mapping[UUID, ImageFile],
    logo: ImageFile | None,
) -> ReportContent:
    project, team = report.project, report.team
    locale = formats.get_job_locale(report)
    capture_sections = _arrange_captures(report, captures)
    photo_numbers = _number_photos(capture_sections)
    sections = _compose_sections(report, capture_sections, images, photo_numbers, locale)
    checklists = list_checklists(team_id=team.id, project_id=project.id)
    results_by_checklist = group_item_results(checklists) if report.with_checklists else {}
    claim = project.claim_number and gettext("No. %(number)s") % {"number": project.claim_number}
    licence = team.licence_number and gettext("License %(number)s") % {
        "number": team.licence_number
    }
    # Only a photo that the report includes may be on its cover.
    chosen_cover_image = project.cover_capture_id and images.get(project.cover_capture_id)
    return ReportContent(
        title=report.title,
        project_name=project.name,
        address=project.address,
        page_subtitle=" · ".join(filter(None, [project.address or project.name, claim])),
        company_name=team.name,
        company_details=" · ".join(filter(None, [team.phone, licence])),
        logo=logo,
        cover_image=chosen_cover_image or sections[0].groups[0][0].image,
        cover_facts=_compose_cover_facts(report, captures, locale),
        summary=report.summary,
        sections=sections,
        checklists=[
            compose_checklist_table(checklist, results, photo_numbers=photo_numbers, locale=locale)
            for checklist, results in results_by_checklist.items()
        ],
        excluded_captures=formats.format_excluded_captures(report),
    )


def _compose_cover_facts(
    report: Report, captures: Sequence[Capture], locale: Locale
) -> dict[str, str]:
    days = [capture.local_taken_at.date() for capture in captures]
    period_label = ngettext("%(count)d photo taken", "%(count)d photos taken", len(days))
    period = formats.format_date_range(min(days), max(days), locale)
    if min(days) == max(days):
        period = formats.format_long_date(days[0], locale)
    report_date = formats.format_long_date(report.local_created_at.date(), locale)
    return {
        **formats.format_claim_facts(report.project, locale),
        period_label % {"count": len(days)}: period,
        gettext("Prepared by"): formats.format_author(report.author),
        gettext("Report date"): report_date,
    }


def _arrange_captures(report: Report, captures: Sequence[Capture]) -> list[CaptureSection[Capture]]:
    if report.with_sections:
        return build_sections(captures)
    return [CaptureSection("", pair_captures(captures))]


def _number_photos(sections: Sequence[CaptureSection[Capture]]) -> dict[UUID, int]:
    captures = (capture for section in sections for group in section.groups for capture in group)
    return {capture.id: number for number, capture in enumerate(captures, start=1)}


def _compose_sections(
    report: Report,
    sections: Sequence[CaptureSection[Capture]],
    images: Mapping[UUID, ImageFile],
    photo_numbers: Mapping[UUID, int],
    locale: Locale,
) -> list[PhotoSection]:
    item_titles = get_item_titles(project_id=report.project_id)

    def compose_photo(capture: Capture, stage: str | None) -> Photo:
        is_video = capture.kind == CaptureKind.VIDEO
        video_details = [gettext("Still from a video")] if is_video else []
        return Photo(
            number=photo_numbers[capture.id],
            image=images[capture.id],
            stage=str(STAGE_LABELS[stage]) if stage else "",
            caption=get_display_caption(capture, item_titles) if report.with_captions else "",
            details=[*video_details, *formats.format_capture_details(capture, locale)],
            stamp_lines=_compose_stamp(capture, locale) if report.with_stamp else [],
        )

    def compose_group(group: tuple[Capture, ...]) -> tuple[Photo, ...]:
        stages = PAIR_STAGES if len(group) == 2 else (group[0].stage,)
        return tuple(map(compose_photo, group, stages))

    return [
        PhotoSection(section.title, [compose_group(group) for group in section.groups])
        for section in sections
    ]


def _compose_stamp(capture: Capture, locale: Locale) -> list[str]:
    site_time = capture.local_taken_at
    time_line = (
        f"{formats.format_date_time(site_time, locale)} {formats.format_utc_offset(site_time)}"
    )
    return list(filter(None, [time_line, formats.format_coordinates(capture)]))
