import uuid

from django.db import transaction
from django.db.models import F

from changes.models import ChangeCounter, SyncEpoch

EPOCH_ROW_ID = 1


def get_epoch() -> str:
    epoch, _ = SyncEpoch.objects.get_or_create(id=EPOCH_ROW_ID)
    return epoch.value.hex


def get_epoch_start_version(team_id: uuid.UUID) -> int:
    counter = ChangeCounter.objects.filter(team_id=team_id).first()
    return counter.epoch_start_version if counter else 0


@transaction.atomic
def start_new_epoch() -> str:
    """Void every cursor and upload acknowledgement that phones hold."""
    value = uuid.uuid4()
    SyncEpoch.objects.update_or_create(id=EPOCH_ROW_ID, defaults={"value": value})
    ChangeCounter.objects.update(epoch_start_version=F("version"))
    return value.hex
