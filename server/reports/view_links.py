"""Short-lived links that let the phone's browser, which has no access token, show a PDF."""

from datetime import timedelta

from django.conf import settings
from django.core import signing

from common.errors import ApiError
from documents.models import JobState
from reports.models import Report
from reports.selectors import list_linkable_reports
from teams.models import Membership

VIEW_LINK_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "reports.view_link"


def build_view_url(*, report: Report, membership: Membership) -> str:
    if not list_linkable_reports(team_id=report.team_id).contains(report):
        message = f"Report {report.id} shows a capture that was deleted, moved or marked team-only"
        raise ApiError("report_outdated", message, status_code=409)
    token = signing.dumps([report.id.hex, membership.id.hex], salt=SIGNING_SALT)
    return f"{settings.PUBLIC_URL}/r/{token}"


def find_linked_report(*, token: str) -> Report | None:
    """Return None if `token` is invalid, its requester has left, or the report is not linkable."""
    try:
        report_id, membership_id = signing.loads(
            token, salt=SIGNING_SALT, max_age=VIEW_LINK_LIFETIME
        )
    except signing.BadSignature:
        return None
    membership = Membership.objects.filter(id=membership_id).first()
    if membership is None:
        return None
    reports = list_linkable_reports(team_id=membership.team_id)
    return reports.filter(id=report_id, state=JobState.READY).first()
