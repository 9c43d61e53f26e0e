import factory

from checklists.models import Checklist, ChecklistItem, ChecklistTemplate
from tests.projects.factories import ProjectFactory
from tests.teams.factories import TeamFactory


class ChecklistTemplateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ChecklistTemplate

    team = factory.SubFactory(TeamFactory)
    name = "Roof inspection"
    items = factory.LazyFunction(lambda: [{"title": "Ridge", "type": "photo", "order": 0}])


class ChecklistFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Checklist

    project = factory.SubFactory(ProjectFactory)
    team = factory.SelfAttribute("project.team")
    name = "Roof inspection"


class ChecklistItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ChecklistItem

    checklist = factory.SubFactory(ChecklistFactory)
    title = "Chimney flashing"
    type = "photo"
    order = factory.Sequence(int)
