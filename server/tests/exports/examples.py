from documents.models import JobState
from tests.exports.factories import ExportJobFactory, ReadyExportJobFactory
from tests.routes import ExampleRequest


def create_export_path(membership):
    return f"/exports/{ReadyExportJobFactory(membership=membership).id}"


def build_retry_example(membership):
    export = ExportJobFactory(membership=membership, state=JobState.FAILED)
    return ExampleRequest(f"/exports/{export.id}/retry")


EXAMPLES = {
    "createExport": lambda membership: ExampleRequest("/exports", {"scope": "all"}),
    "getExport": lambda membership: ExampleRequest(create_export_path(membership)),
    "deleteExport": lambda membership: ExampleRequest(create_export_path(membership)),
    "retryExport": build_retry_example,
    "downloadExport": lambda membership: ExampleRequest(f"{create_export_path(membership)}/file"),
}
