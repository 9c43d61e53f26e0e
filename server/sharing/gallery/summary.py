from dataclasses import dataclass

from django.db.models import Count, Max, Min, Q, QuerySet, Sum
from django.utils.translation import ngettext

from captures.models import Capture, CaptureKind
from sharing.gallery.paging import LOCAL_TAKEN_AT
from sharing.models import ShareLink
from sharing.templatetags.gallery_format import format_count, format_date_range


@dataclass(frozen=True)
class GallerySummary:
    capture_count: int
    size_bytes: int
    facts: list[str]


def summarize_gallery(*, link: ShareLink, captures: QuerySet[Capture]) -> GallerySummary:
    totals = captures.aggregate(
        photo_count=Count("id", filter=Q(kind=CaptureKind.PHOTO)),
        video_count=Count("id", filter=Q(kind=CaptureKind.VIDEO)),
        total_bytes=Sum("size_bytes", default=0) + Sum("annotation__size_bytes", default=0),
        first_taken_at=Min(LOCAL_TAKEN_AT),
        last_taken_at=Max(LOCAL_TAKEN_AT),
    )
    photo_count, video_count = totals["photo_count"], totals["video_count"]
    facts = []
    if link.project_name != link.title:
        facts.append(link.project_name)
    if photo_count:
        template = ngettext("%(total)s photo", "%(total)s photos", photo_count)
        facts.append(template % {"total": format_count(photo_count)})
    if video_count:
        template = ngettext("%(total)s video", "%(total)s videos", video_count)
        facts.append(template % {"total": format_count(video_count)})
    if totals["first_taken_at"]:
        facts.append(format_date_range(totals["first_taken_at"], totals["last_taken_at"]))
    return GallerySummary(photo_count + video_count, totals["total_bytes"], facts)
