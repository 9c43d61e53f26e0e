from uuid import uuid4

import factory
from django.utils import timezone

from activity.models import Activity, ActivityType
from tests.accounts.factories import UserFactory
from tests.projects.factories import ProjectFactory


class ActivityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Activity

    project = factory.SubFactory(ProjectFactory)
    team = factory.SelfAttribute("project.team")
    actor = factory.SubFactory(UserFactory)
    type = ActivityType.CAPTURE_ADDED
    ref_id = factory.LazyFunction(uuid4)
    at = factory.LazyFunction(timezone.now)
