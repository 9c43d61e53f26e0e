import factory

from documents.models import JobState
from exports.models import ExportJob, ExportScope
from tests.mediafiles.factories import store_team_file
from tests.teams.factories import MembershipFactory


class ExportJobFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ExportJob

    membership = factory.SubFactory(MembershipFactory)
    team = factory.SelfAttribute("membership.team")
    requested_by = factory.SelfAttribute("membership.user")
    scope = ExportScope.ALL
    language = "en"


class ReadyExportJobFactory(ExportJobFactory):
    class Params:
        content = b"PK"

    state = JobState.READY
    storage_key = factory.LazyAttribute(lambda export: store_team_file(export.team, export.content))
    size_bytes = factory.LazyAttribute(lambda export: len(export.content))
