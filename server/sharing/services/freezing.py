"""Keeps a link from showing captures to people for whom they were not meant."""

from collections.abc import Sequence

from captures.models import Capture
from changes.services import lock_team
from common.models import apply_changes
from projects.models import Project
from sharing.models import ShareLink
from teams.models import Membership, Role


def record_disclosure(*, membership: Membership, links: Sequence[ShareLink]) -> None:
    """Record that `membership` receives the URLs of `links`. A viewer receives none."""
    disclosed_links = membership.user.disclosed_links
    disclosed_count = disclosed_links.filter(id__in=[link.id for link in links]).count()
    if membership.has_role(Role.MEMBER) and disclosed_count < len(links):
        # Under the lock, a concurrent removal either sees these rows or refuses this request.
        with lock_team(membership.team_id):
            disclosed_links.add(*links)


def freeze_disclosed_links(membership: Membership) -> None:
    """Limit each link whose URL the departing member received to the captures it covers now."""
    links = membership.user.disclosed_links.filter(project__team_id=membership.team_id)
    for link in links.filter(revoked_at=None, is_frozen=False):
        _convert_to_selection(link)
        apply_changes(link, {"is_frozen": True})


def merge_share_links(*, source_project: Project, target_project: Project) -> None:
    """Move the links of `source_project` to `target_project` without widening any link.

    Call this under the team lock, before the captures move.
    """
    for link in ShareLink.objects.filter(project__in=[source_project, target_project]):
        _convert_to_selection(link)
    _freeze_link_headings(source_project)
    if source_project.address and not target_project.address:
        # The target is about to take the source's address.
        _freeze_link_headings(target_project)
    source_project.share_links.update(project=target_project)


def _convert_to_selection(link: ShareLink) -> None:
    captures = Capture.objects.all() if link.is_whole_project else link.selected_captures.all()
    link.selected_captures.set(captures.filter(project_id=link.project_id).only("id"))
    apply_changes(link, {"is_whole_project": False})


def _freeze_link_headings(project: Project) -> None:
    project.share_links.filter(original_project_name="").update(
        original_project_name=project.name, original_project_address=project.address
    )
