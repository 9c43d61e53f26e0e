"""Short-lived links that let the phone's browser, which has no access token, show a PDF."""

from datetime import timedelta

from django.conf import settings
from django.core import signing

from reports.models import Report
from reports.selectors import list_reports
from teams.models import Membership

VIEW_LINK_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "reports.view_link"


def build_view_url(*, report: Report, membership: Membership) -> str:
    token = signing.dumps([report.id.hex, membership.id.hex], salt=SIGNING_SALT)
    return f"{settings.PUBLIC_URL}/r/{token}"


def find_linked_report(*, token: str) -> Report | None:
    """Return None if `token` is forged or expired, or its requester has left the team."""
    try:
        report_id, membership_id = signing.loads(
            token, salt=SIGNING_SALT, max_age=VIEW_LINK_LIFETIME
        )
    except signing.BadSignature:
        return None
    membership = Membership.objects.filter(id=membership_id).first()
    if membership is None:
        return None
    return list_reports(team_id=membership.team_id).filter(id=report_id).first()
