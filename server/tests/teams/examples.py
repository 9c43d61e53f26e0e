from uuid import uuid4

from mediafiles.storage import save_bytes
from teams.services.teams import update_team
from tests.mediafiles.samples import build_image
from tests.routes import ExampleRequest
from tests.teams.factories import InviteFactory, MembershipFactory


def create_member_path(actor):
    return f"/members/{MembershipFactory(team=actor.team).user_id}"


def create_invite_path(actor):
    return f"/invites/{InviteFactory(team=actor.team, email='ana@example.com').id}"


def build_logo_request(actor):
    logo_key = save_bytes("logo.png", build_image(image_format="PNG"))
    update_team(team_id=actor.team_id, fields={"logo_id": uuid4(), "logo_key": logo_key})
    return ExampleRequest("/team/logo")


def build_unsent_report(actor):
    count = {"projectId": uuid4(), "count": 3, "since": "2027-01-04T09:00:00Z"}
    return ExampleRequest("/me/unsent-captures", {"deviceId": "phone", "projects": [count]})


EXAMPLES = {
    "createTeam": lambda actor: ExampleRequest("/teams", {"name": "Ridge Restoration"}),
    "updateTeam": lambda actor: ExampleRequest("/team", {"name": "Ridge Restoration"}),
    "downloadTeamLogo": build_logo_request,
    "uploadTeamLogo": lambda actor: ExampleRequest("/team/logo", build_image()),
    "deleteTeamLogo": build_logo_request,
    "updateMember": lambda actor: ExampleRequest(create_member_path(actor), {"role": "viewer"}),
    "removeMember": lambda actor: ExampleRequest(create_member_path(actor)),
    "reportUnsentCaptures": build_unsent_report,
    "createInvite": lambda actor: ExampleRequest("/invites", {"kind": "link", "role": "member"}),
    "resendInvite": lambda actor: ExampleRequest(f"{create_invite_path(actor)}/resend"),
    "revokeInvite": lambda actor: ExampleRequest(f"{create_invite_path(actor)}/revoke"),
    "previewInvite": lambda actor: ExampleRequest(
        "/invites/preview", {"token": InviteFactory().token}
    ),
    "acceptInvite": lambda actor: ExampleRequest(
        "/invites/accept", {"token": InviteFactory().token}
    ),
}
