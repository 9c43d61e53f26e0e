from documents.models import JobState
from tests.exports.factories import ExportJobFactory, ReadyExportJobFactory
from tests.routes import ExampleRequest


def create_export_path(actor):
    return f"/exports/{ReadyExportJobFactory(membership=actor).id}"


def build_retry_example(actor):
    export = ExportJobFactory(membership=actor, state=JobState.FAILED)
    return ExampleRequest(f"/exports/{export.id}/retry")


EXAMPLES = {
    "createExport": lambda actor: ExampleRequest("/exports", {"scope": "all"}),
    "getExport": lambda actor: ExampleRequest(create_export_path(actor)),
    "deleteExport": lambda actor: ExampleRequest(create_export_path(actor)),
    "retryExport": build_retry_example,
    "downloadExport": lambda actor: ExampleRequest(f"{create_export_path(actor)}/file"),
}
