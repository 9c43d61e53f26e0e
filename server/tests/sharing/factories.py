import factory
from django.contrib.auth.hashers import make_password

from sharing.models import ShareLink
from tests.projects.factories import ProjectFactory


class ShareLinkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ShareLink

    class Params:
        password = ""

    project = factory.SubFactory(ProjectFactory)
    is_whole_project = True
    password_hash = factory.LazyAttribute(
        lambda link: make_password(link.password) if link.password else ""
    )


def create_selection_link(project, captures):
    link = ShareLinkFactory(project=project, is_whole_project=False)
    link.selected_captures.set(captures)
    return link
