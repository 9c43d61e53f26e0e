from django.db import transaction
from django.utils import timezone

from changes.epoch import start_new_epoch
from exports.models import ExportJob
from mediafiles.deletion import delete_with_files
from sharing.models import ShareLink
from teams.models import Invite


@transaction.atomic
def finish_backup_restore() -> str:
    """Start a new epoch and return it, after ending every gallery link, export and invite.

    The backup lacks later revocations, passwords, moves, deletions and team-only marks, so any
    of those in it may grant access that had been withdrawn.
    """
    ShareLink.objects.filter(revoked_at=None).update(revoked_at=timezone.now())
    delete_with_files(ExportJob.objects.all())
    Invite.objects.update(revoked=True)
    return start_new_epoch()
