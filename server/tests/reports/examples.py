from documents.models import JobState
from tests.captures.factories import UploadedCaptureFactory
from tests.reports.factories import ReadyReportFactory, ReportFactory
from tests.routes import ExampleRequest


def create_report_path(actor):
    return f"/reports/{ReadyReportFactory(project__team=actor.team).id}"


def build_create_example(actor):
    capture = UploadedCaptureFactory(project__team=actor.team)
    body = {"projectId": capture.project_id, "title": "Roof damage", "captureIds": [capture.id]}
    return ExampleRequest("/reports", body)


def build_retry_example(actor):
    report = ReportFactory(project__team=actor.team, state=JobState.FAILED)
    return ExampleRequest(f"/reports/{report.id}/retry")


EXAMPLES = {
    "createReport": build_create_example,
    "getReport": lambda actor: ExampleRequest(create_report_path(actor)),
    "deleteReport": lambda actor: ExampleRequest(create_report_path(actor)),
    "retryReport": build_retry_example,
    "downloadReport": lambda actor: ExampleRequest(f"{create_report_path(actor)}/file"),
    "getReportViewLink": lambda actor: ExampleRequest(f"{create_report_path(actor)}/view-link"),
}
