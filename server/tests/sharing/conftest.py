import pytest

from tests.captures.factories import UploadedCaptureFactory
from tests.sharing.factories import ShareLinkFactory


@pytest.fixture
def capture(project):
    return UploadedCaptureFactory(project=project, caption="Water stain on ceiling")


@pytest.fixture
def link(project):
    return ShareLinkFactory(project=project)


@pytest.fixture
def locked_link(project):
    return ShareLinkFactory(project=project, password="secret1")
