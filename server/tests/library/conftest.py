import pytest

from library.indexing import index_capture
from tests.captures.factories import UploadedCaptureFactory


@pytest.fixture
def create_capture(project, member):
    def create_indexed_capture(**fields):
        capture = UploadedCaptureFactory(**{"project": project, "author": member.user, **fields})
        index_capture(capture)
        return capture

    return create_indexed_capture
