import uuid

from changes.models import SyncEpoch

EPOCH_ROW_ID = 1


def get_epoch() -> str:
    epoch, _ = SyncEpoch.objects.get_or_create(id=EPOCH_ROW_ID)
    return epoch.value.hex


def start_new_epoch() -> str:
    """Voids every cursor and upload acknowledgement that phones hold."""
    value = uuid.uuid4()
    SyncEpoch.objects.update_or_create(id=EPOCH_ROW_ID, defaults={"value": value})
    return value.hex
