import smtplib
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core import mail
from django.utils import timezone

from teams.models import Invite, InviteState
from tests.accounts.factories import UserFactory
from tests.replies import get_error
from tests.teams.factories import InviteFactory

EMAIL = "ana@example.com"


def invite_by_email(client, email=EMAIL):
    return client.post("/invites", {"kind": "email", "role": "member", "email": email})


def test_link_invite_has_a_join_url(admin_client, settings):
    invite = admin_client.post("/invites", {"kind": "link", "role": "viewer"}).json()

    assert invite["url"] == f"{settings.PUBLIC_URL}/join/{invite['token']}"


def test_invite_expires_after_7_days(admin_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    invite_by_email(admin_client)

    assert Invite.objects.get().expires_at == timezone.now() + timedelta(days=7)


def test_email_invite_sends_its_url_to_the_normalized_address(admin_client):
    invite = invite_by_email(admin_client, " Ana@Example.com ").json()

    assert mail.outbox[0].to == [EMAIL]
    assert invite["url"] in mail.outbox[0].body


def test_mail_is_in_the_language_of_the_recipient(admin_client):
    UserFactory(email=EMAIL, locale="fr")

    invite_by_email(admin_client)

    assert mail.outbox[0].subject == "Rejoignez Summit Roofing sur Field Job Photo"


def test_team_name_stays_text_in_the_mail(admin_client):
    admin_client.patch("/team", {"name": "<b>A & Ñ"})

    invite_by_email(admin_client)

    message = mail.outbox[0]
    assert message.subject == "Join <b>A & Ñ on Field Job Photo"
    assert "<b>A & Ñ" in message.body
    assert "<b>" not in message.alternatives[0].content


def test_email_invite_requires_an_address(admin_client):
    assert invite_by_email(admin_client, None).json()["fields"] == {"email": ["required"]}


def test_invite_cannot_grant_admin(admin_client):
    response = admin_client.post("/invites", {"kind": "link", "role": "admin"})

    assert response.json()["fields"] == {"role": ["invalid_choice"]}


def test_current_member_cannot_be_invited(admin_client, member):
    assert get_error(invite_by_email(admin_client, member.user.email)) == (409, "already_member")


def test_second_invite_to_an_address_revokes_the_first(admin_client, team):
    first_invite = InviteFactory(team=team, email=EMAIL)

    invite_by_email(admin_client)

    first_invite.refresh_from_db()
    assert first_invite.revoked


@pytest.mark.django_db(transaction=True)
def test_smtp_failure_returns_503(admin_client, monkeypatch):
    monkeypatch.setattr("common.mail.send_mail", Mock(side_effect=smtplib.SMTPException))

    assert get_error(invite_by_email(admin_client)) == (503, "service_unavailable")


@pytest.mark.django_db(transaction=True)
def test_undeliverable_address_leaves_no_invite(admin_client, monkeypatch):
    refusal = smtplib.SMTPRecipientsRefused({EMAIL: (550, b"No such domain")})
    monkeypatch.setattr("common.mail.send_mail", Mock(side_effect=refusal))

    assert invite_by_email(admin_client).json()["fields"] == {"email": ["invalid"]}
    assert not Invite.objects.exists()


def test_list_omits_revoked_used_and_foreign_invites(admin_client, team):
    open_invite = InviteFactory(team=team, used_count=3)
    InviteFactory(team=team, revoked=True)
    InviteFactory(team=team, email=EMAIL, used_count=1)
    InviteFactory()

    results = admin_client.get("/invites").json()["results"]

    assert [result["id"] for result in results] == [str(open_invite.id)]


def test_resend_reopens_an_expired_invite(admin_client, team):
    invite = InviteFactory(team=team, email=EMAIL, expires_at=timezone.now())

    admin_client.post(f"/invites/{invite.id}/resend")

    invite.refresh_from_db()
    assert invite.state == InviteState.OPEN
    assert invite.url in mail.outbox[0].body


def test_revoked_invite_cannot_be_resent(admin_client, team):
    invite = InviteFactory(team=team, email=EMAIL, revoked=True)

    assert get_error(admin_client.post(f"/invites/{invite.id}/resend")) == (410, "invite_revoked")


@pytest.mark.parametrize("action", ["resend", "revoke"])
def test_invite_of_another_team_returns_404(outsider_client, team, action):
    invite = InviteFactory(team=team, email=EMAIL)

    assert outsider_client.post(f"/invites/{invite.id}/{action}").status_code == 404
