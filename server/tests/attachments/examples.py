from uuid import uuid4

from tests.attachments.factories import PDF, AttachmentFactory, UploadedAttachmentFactory
from tests.projects.factories import ProjectFactory
from tests.routes import ExampleRequest


def create_attachment_path(actor, factory=UploadedAttachmentFactory):
    return f"/attachments/{factory(project__team=actor.team, author=actor.user).id}"


def build_creation_request(actor):
    project = ProjectFactory(team=actor.team)
    body = {"id": uuid4(), "projectId": project.id, "name": "Permit.pdf", "sizeBytes": len(PDF)}
    return ExampleRequest("/attachments", body)


EXAMPLES = {
    "createAttachment": build_creation_request,
    "deleteAttachment": lambda actor: ExampleRequest(create_attachment_path(actor)),
    "uploadAttachmentFile": lambda actor: ExampleRequest(
        f"{create_attachment_path(actor, AttachmentFactory)}/file", PDF
    ),
    "downloadAttachmentFile": lambda actor: ExampleRequest(f"{create_attachment_path(actor)}/file"),
}
