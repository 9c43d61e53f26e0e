import factory

from projects.models import Project
from tests.teams.factories import TeamFactory


class ProjectFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Project

    team = factory.SubFactory(TeamFactory)
    name = factory.Sequence(lambda index: f"Project {index}")
    address = "12 Oak St"
