"""The changes after which a capture must not be reachable from outside its team."""

from django.utils import timezone

from common.models import apply_changes
from tests.projects.factories import ProjectFactory

WITHDRAWING_FIELDS = {
    "is_internal": lambda capture: True,
    "deleted_at": lambda capture: timezone.now(),
    "project": lambda capture: ProjectFactory(team=capture.team),
}


def withdraw_capture(capture, field_name):
    apply_changes(capture, {field_name: WITHDRAWING_FIELDS[field_name](capture)})
