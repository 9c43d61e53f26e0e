import re
import smtplib
from dataclasses import replace
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
from django.core import mail
from django.utils import timezone

from accounts.models import SignInCode, User
from accounts.services import codes
from accounts.tasks import delete_expired_credentials_task
from tests.accounts.factories import UserFactory
from tests.clients import CommittingClient
from tests.concurrency import run_concurrently
from tests.replies import get_error

EMAIL = "ana@example.com"
WRONG_CODE = "1234567"


def post_code_request(email=EMAIL, headers=None, **fields):
    return CommittingClient().post("/auth/code", {"email": email, **fields}, headers=headers)


def request_code(email=EMAIL):
    post_code_request(email)
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL, **fields):
    return CommittingClient().post("/auth/verify", {"email": email, "code": code, **fields})


def test_code_creates_an_account_with_no_team_or_password():
    user = verify_code(request_code()).json()["user"]

    assert (user["email"], user["memberships"], user["hasPassword"]) == (EMAIL, [], False)


def test_new_account_takes_the_locale_of_the_request():
    response = verify_code(request_code(), locale="fr")

    assert response.json()["user"]["locale"] == "fr"


def test_email_matches_whatever_its_case_and_spaces():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code(" Ana@Example.com"), email="ANA@example.COM\u00a0")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_is_accepted_with_spaces():
    code = request_code()

    response = verify_code(f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


def test_code_request_creates_no_account():
    response = post_code_request()

    assert response.status_code == 204
    assert not User.objects.exists()


def test_stored_code_is_a_hash():
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", SignInCode.objects.get().code_hash)


def test_wrong_code_is_refused():
    request_code()

    assert get_error(verify_code(WRONG_CODE)) == (400, "wrong_code")


def test_code_of_another_address_is_refused():
    code = request_code("other@example.com")

    assert get_error(verify_code(code)) == (400, "wrong_code")


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "wrong_code")


def test_code_expires_after_10_minutes(time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_correct_code_is_refused_after_5_wrong_attempts():
    code = request_code()
    for _ in range(5):
        verify_code(WRONG_CODE)

    assert get_error(verify_code(code)) == (429, "too_many_attempts")


def test_new_code_restores_the_attempts():
    request_code()
    for _ in range(5):
        verify_code(WRONG_CODE)

    assert verify_code(request_code()).status_code == 200


def test_sixth_code_in_an_hour_is_refused():
    for _ in range(5):
        post_code_request()

    assert get_error(post_code_request()) == (429, "too_many_attempts")


def test_client_limit_ignores_forwarded_addresses_without_a_proxy(monkeypatch):
    monkeypatch.setattr(codes, "CODES_PER_CLIENT", replace(codes.CODES_PER_CLIENT, max_count=3))
    for index in range(3):
        post_code_request(f"crew{index}@example.com", {"X-Forwarded-For": f"192.0.2.{index}"})

    assert get_error(post_code_request()) == (429, "too_many_attempts")


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_5_attempts():
    request_code()

    responses = run_concurrently([partial(verify_code, WRONG_CODE)] * 40)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 35


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_sign_in_once():
    responses = run_concurrently([partial(verify_code, request_code())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_smtp_failure_returns_503_without_using_up_the_limit(monkeypatch):
    monkeypatch.setattr("common.mail.send_mail", Mock(side_effect=smtplib.SMTPException))

    errors = {get_error(post_code_request()) for _ in range(6)}

    assert errors == {(503, "service_unavailable")}


@pytest.mark.parametrize(
    ("reply_code", "expected_error"),
    [(550, (400, "validation_error")), (450, (503, "service_unavailable"))],
)
def test_refused_recipient_is_reported_but_not_logged(
    monkeypatch, caplog, reply_code, expected_error
):
    refusal = smtplib.SMTPRecipientsRefused({EMAIL: (reply_code, b"Refused")})
    monkeypatch.setattr("common.mail.send_mail", Mock(side_effect=refusal))

    assert get_error(post_code_request()) == expected_error
    assert EMAIL not in caplog.text


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [("en", "is your Field"), ("es", "es tu código"), ("fr", "est votre code")],
)
def test_mail_is_in_the_requested_language(locale, expected_text):
    post_code_request(locale=locale)

    assert expected_text in mail.outbox[0].subject


def test_mail_defaults_to_the_language_of_the_account():
    UserFactory(email=EMAIL, locale="es")

    post_code_request()

    assert "es tu código" in mail.outbox[0].subject


def test_html_part_holds_the_code():
    code = request_code()

    assert f">{code}<" in mail.outbox[0].alternatives[0].content


def test_periodic_task_deletes_old_codes(time_machine):
    request_code()
    time_machine.move_to(timezone.now() + timedelta(days=2))

    delete_expired_credentials_task()

    assert not SignInCode.objects.exists()
