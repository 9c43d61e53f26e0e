import factory

from documents.models import JobState
from reports.models import Report
from tests.accounts.factories import UserFactory
from tests.captures.factories import UploadedCaptureFactory
from tests.mediafiles.factories import store_team_file
from tests.projects.factories import ProjectFactory

SPECIAL_CHARACTER_TEXTS = ["<script>", "<b", "=1+1", "../x", "CON", 'Façade "A" & Ñ', "👍"]


class ReportFactory(factory.django.DjangoModelFactory):
    """A queued report of one uploaded photo."""

    class Meta:
        model = Report

    project = factory.SubFactory(ProjectFactory)
    team = factory.SelfAttribute("project.team")
    author = factory.SubFactory(UserFactory)
    title = "Roof damage"
    language = "en"
    capture_ids = factory.LazyAttribute(
        lambda report: [UploadedCaptureFactory(project=report.project).id]
    )


class ReadyReportFactory(ReportFactory):
    class Params:
        content = b"%PDF-1.4"

    state = JobState.READY
    storage_key = factory.LazyAttribute(lambda report: store_team_file(report.team, report.content))
    size_bytes = factory.LazyAttribute(lambda report: len(report.content))
