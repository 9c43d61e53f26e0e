from uuid import uuid4

from mediafiles.storage import save_bytes
from teams.services.teams import update_team
from tests.mediafiles.samples import build_image
from tests.routes import ExampleRequest
from tests.teams.factories import InviteFactory, MembershipFactory


def create_member_path(membership):
    return f"/members/{MembershipFactory(team=membership.team).user_id}"


def create_invite_path(membership):
    return f"/invites/{InviteFactory(team=membership.team, email='ana@example.com').id}"


def build_logo_request(membership):
    logo_key = save_bytes("logo.png", build_image(image_format="PNG"))
    update_team(team_id=membership.team_id, fields={"logo_id": uuid4(), "logo_key": logo_key})
    return ExampleRequest("/team/logo")


def build_unsent_report(membership):
    count = {"projectId": uuid4(), "count": 3, "since": "2027-01-04T09:00:00Z"}
    return ExampleRequest("/me/unsent-captures", {"deviceId": "phone", "projects": [count]})


EXAMPLES = {
    "createTeam": lambda membership: ExampleRequest("/teams", {"name": "Ridge Restoration"}),
    "updateTeam": lambda membership: ExampleRequest("/team", {"name": "Ridge Restoration"}),
    "downloadTeamLogo": build_logo_request,
    "uploadTeamLogo": lambda membership: ExampleRequest("/team/logo", build_image()),
    "deleteTeamLogo": build_logo_request,
    "updateMember": lambda membership: ExampleRequest(
        create_member_path(membership), {"role": "viewer"}
    ),
    "removeMember": lambda membership: ExampleRequest(create_member_path(membership)),
    "reportUnsentCaptures": build_unsent_report,
    "createInvite": lambda membership: ExampleRequest(
        "/invites", {"kind": "link", "role": "member"}
    ),
    "resendInvite": lambda membership: ExampleRequest(f"{create_invite_path(membership)}/resend"),
    "revokeInvite": lambda membership: ExampleRequest(f"{create_invite_path(membership)}/revoke"),
    "previewInvite": lambda membership: ExampleRequest(
        "/invites/preview", {"token": InviteFactory().token}
    ),
    "acceptInvite": lambda membership: ExampleRequest(
        "/invites/accept", {"token": InviteFactory().token}
    ),
}
