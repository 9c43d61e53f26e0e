import hashlib

import factory
from django.utils import timezone

from mediafiles.media_info import get_extension
from mediafiles.models import UploadState
from mediafiles.storage import build_key, save_bytes


def store_team_file(team, content, content_type="image/jpeg"):
    return save_bytes(build_key(f"teams/{team.id}/files", get_extension(content_type)), content)


class UploadedFileFactory(factory.django.DjangoModelFactory):
    """Stores the subclass's `content` parameter and fills the fields of a complete upload."""

    class Meta:
        abstract = True

    upload_state = UploadState.UPLOADED
    size_bytes = factory.LazyAttribute(lambda row: len(row.content))
    received_bytes = factory.SelfAttribute("size_bytes")
    received_at = factory.LazyFunction(timezone.now)
    sha256 = factory.LazyAttribute(lambda row: hashlib.sha256(row.content).hexdigest())
    md5 = factory.LazyAttribute(lambda row: hashlib.md5(row.content).hexdigest())
    storage_key = factory.LazyAttribute(
        lambda row: store_team_file(row.team, row.content, row.content_type)
    )
