from uuid import uuid4

from tests.attachments.factories import PDF, AttachmentFactory, UploadedAttachmentFactory
from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest


def create_attachment_path(membership, factory=UploadedAttachmentFactory):
    return f"/attachments/{factory(project__team=membership.team, author=membership.user).id}"


def build_creation_request(membership):
    project = ProjectFactory(team=membership.team)
    body = {"id": uuid4(), "projectId": project.id, "name": "Permit.pdf", "sizeBytes": len(PDF)}
    return ExampleRequest("/attachments", body)


EXAMPLES = {
    "createAttachment": build_creation_request,
    "deleteAttachment": lambda membership: ExampleRequest(create_attachment_path(membership)),
    "uploadAttachmentFile": lambda membership: ExampleRequest(
        f"{create_attachment_path(membership, AttachmentFactory)}/file", PDF
    ),
    "downloadAttachmentFile": lambda membership: ExampleRequest(
        f"{create_attachment_path(membership)}/file"
    ),
}
