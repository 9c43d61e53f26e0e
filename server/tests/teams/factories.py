from datetime import timedelta

import factory
from django.utils import timezone

from teams.models import Invite, InviteKind, Membership, Role, Team
from tests.accounts.factories import UserFactory


class TeamFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Team

    name = "Summit Roofing"
    owner = factory.SubFactory(UserFactory)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    team = factory.SubFactory(TeamFactory)
    user = factory.SubFactory(UserFactory)
    role = Role.MEMBER


class InviteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invite

    team = factory.SubFactory(TeamFactory)
    email = ""
    kind = factory.LazyAttribute(lambda row: InviteKind.EMAIL if row.email else InviteKind.LINK)
    role = Role.MEMBER
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))
    created_by = factory.SelfAttribute("team.owner")
