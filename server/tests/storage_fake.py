import errno

from django.core.files.base import ContentFile
from django.core.files.storage import Storage
from django.utils import timezone


class FakeStorage(Storage):
    """An in-memory object store. Like S3, it overwrites keys and has no local paths."""

    def __init__(self):
        self.contents = {}
        self.modified_times = {}
        self.is_broken = False

    def get_available_name(self, name, max_length=None):
        return name

    def _save(self, name, content):
        self._check_availability()
        self.contents[name] = b"".join(content.chunks())
        self.modified_times[name] = timezone.now()
        return name

    def _open(self, name, mode="rb"):
        return ContentFile(self._get_content(name), name=name)

    def exists(self, name):
        self._check_availability()
        return name in self.contents

    def size(self, name):
        return len(self._get_content(name))

    def get_modified_time(self, name):
        return self.modified_times[name]

    def delete(self, name):
        self._check_availability()
        self.contents.pop(name, None)

    def listdir(self, path):
        prefix = f"{path.rstrip('/')}/" if path else ""
        names = [key.removeprefix(prefix) for key in self.contents if key.startswith(prefix)]
        directories = {name.partition("/")[0] for name in names if "/" in name}
        return sorted(directories), sorted(name for name in names if "/" not in name)

    def _get_content(self, name):
        if not self.exists(name):
            raise FileNotFoundError(name)
        return self.contents[name]

    def _check_availability(self):
        if self.is_broken:
            raise OSError(errno.EIO, "FakeStorage.is_broken is set")
