import factory

from attachments.models import Attachment
from tests.accounts.factories import UserFactory
from tests.mediafiles.factories import UploadedFileFactory
from tests.projects.factories import ProjectFactory

PDF = b"%PDF-1.7\n%%EOF\n"


class AttachmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Attachment

    project = factory.SubFactory(ProjectFactory)
    team = factory.SelfAttribute("project.team")
    author = factory.SubFactory(UserFactory)
    name = "Permit.pdf"
    size_bytes = len(PDF)


class UploadedAttachmentFactory(UploadedFileFactory, AttachmentFactory):
    class Meta:
        model = Attachment

    class Params:
        content = PDF

    content_type = "application/pdf"
