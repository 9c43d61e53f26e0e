from documents.models import JobState
from tests.captures.factories import UploadedCaptureFactory
from tests.reports.factories import ReadyReportFactory, ReportFactory
from tests.routes import ExampleRequest


def create_report_path(membership):
    return f"/reports/{ReadyReportFactory(project__team=membership.team).id}"


def build_create_example(membership):
    capture = UploadedCaptureFactory(project__team=membership.team)
    body = {"projectId": capture.project_id, "title": "Roof damage", "captureIds": [capture.id]}
    return ExampleRequest("/reports", body)


def build_retry_example(membership):
    report = ReportFactory(project__team=membership.team, state=JobState.FAILED)
    return ExampleRequest(f"/reports/{report.id}/retry")


EXAMPLES = {
    "createReport": build_create_example,
    "getReport": lambda membership: ExampleRequest(create_report_path(membership)),
    "deleteReport": lambda membership: ExampleRequest(create_report_path(membership)),
    "retryReport": build_retry_example,
    "downloadReport": lambda membership: ExampleRequest(f"{create_report_path(membership)}/file"),
    "getReportViewLink": lambda membership: ExampleRequest(
        f"{create_report_path(membership)}/view-link"
    ),
}
