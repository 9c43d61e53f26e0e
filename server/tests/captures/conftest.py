import pytest

from tests.captures.factories import CaptureFactory, UploadedCaptureFactory
from tests.mediafiles.samples import build_image
from tests.mediafiles.transfers import put_file


@pytest.fixture
def capture(project, member):
    """The member's uploaded photo."""
    return UploadedCaptureFactory(project=project, author=member.user)


@pytest.fixture
def declare_capture(project, member):
    """Creates the member's capture that is waiting for `content`."""

    def create_pending_capture(content, **fields):
        defaults = {"project": project, "author": member.user, "size_bytes": len(content)}
        return CaptureFactory(**{**defaults, **fields})

    return create_pending_capture


@pytest.fixture
def upload_capture(declare_capture, member_client):
    """Uploads `content` through the API, so that the counters and renditions follow."""

    def create_uploaded_capture(content=None, **fields):
        content = content or build_image()
        capture = declare_capture(content, **fields)
        response = put_file(member_client, f"/captures/{capture.id}/file", content)
        assert response.status_code == 200, response.json()
        capture.refresh_from_db()
        return capture

    return create_uploaded_capture
