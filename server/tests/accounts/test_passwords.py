from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from tests.accounts.factories import UserFactory
from tests.clients import CommittingClient, create_user_client
from tests.concurrency import run_concurrently
from tests.replies import get_error

EMAIL = "ana@example.com"
PASSWORD = "ridge cap 42"


@pytest.fixture
def user():
    return UserFactory(email=EMAIL, password=PASSWORD)


def sign_in(password, email=EMAIL):
    return CommittingClient().post("/auth/password", {"email": email, "password": password})


def exhaust_attempts():
    for _ in range(10):
        sign_in("wrong password")


def test_password_signs_in_whatever_the_case_of_the_email(user):
    response = sign_in(PASSWORD, email=" ANA@example.com ")

    assert response.json()["user"]["id"] == str(user.id)


def test_wrong_password_is_refused(user):
    assert get_error(sign_in("wrong password")) == (400, "wrong_password")


def test_unknown_address_gets_the_reply_of_a_wrong_password(user):
    response = sign_in(PASSWORD, email="unknown@example.com")

    assert response.json() == sign_in("wrong password").json()


def test_account_without_a_password_is_refused():
    UserFactory(email=EMAIL)

    assert get_error(sign_in(PASSWORD)) == (400, "wrong_password")


def test_correct_password_is_refused_after_10_wrong_attempts(user):
    exhaust_attempts()

    assert get_error(sign_in(PASSWORD)) == (429, "too_many_attempts")


def test_limit_ends_after_15_minutes(user, time_machine):
    exhaust_attempts()
    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    assert sign_in(PASSWORD).status_code == 200


def test_successful_attempts_are_not_counted(user):
    assert {sign_in(PASSWORD).status_code for _ in range(12)} == {200}


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_10_attempts(user):
    responses = run_concurrently([partial(sign_in, "wrong password")] * 40)

    assert sorted(response.status_code for response in responses) == [400] * 10 + [429] * 30


def test_new_password_replaces_the_old_one(user):
    create_user_client(user).put("/me/password", {"password": "drip edge 17"})

    assert (sign_in(PASSWORD).status_code, sign_in("drip edge 17").status_code) == (400, 200)


def test_new_password_ends_the_limit(user):
    exhaust_attempts()

    create_user_client(user).put("/me/password", {"password": "drip edge 17"})

    assert sign_in("drip edge 17").status_code == 200


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [("x9!kq", "password_too_short"), ("password", "password_too_common")],
)
def test_weak_password_is_refused(user, password, expected_code):
    response = create_user_client(user).put("/me/password", {"password": password})

    assert response.json()["fields"] == {"password": [expected_code]}
