from typing import TYPE_CHECKING, Any

from django.db import models

if TYPE_CHECKING:
    CharField = models.CharField[str, str]
else:
    CharField = models.CharField


class StorageKeyField(CharField):
    """The key of a stored file, or '' for none.

    File deletion and the storage audit find the files of every app by this field type.
    """

    def __init__(self, *args: Any, **options: Any) -> None:
        super().__init__(*args, **{"max_length": 255, "blank": True, "default": "", **options})
