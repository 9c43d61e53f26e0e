from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import DeviceSession
from accounts.tasks import delete_expired_credentials_task
from changes.epoch import get_epoch
from tests.accounts.factories import UserFactory
from tests.clients import CommittingClient, create_token_client, create_tokens
from tests.replies import get_error


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def tokens(user):
    return create_tokens(user)


def post_refresh(refresh_token):
    return CommittingClient().post("/auth/refresh", {"refreshToken": refresh_token})


def rotate_token(refresh_token):
    return post_refresh(refresh_token).json()["refreshToken"]


def get_account(access_token):
    return create_token_client(access_token).get("/me")


def test_refresh_returns_a_working_access_token(tokens):
    access_token = post_refresh(tokens.refresh_token).json()["accessToken"]

    assert get_account(access_token).status_code == 200


def test_refresh_can_be_repeated_days_after_a_lost_reply(tokens, time_machine):
    post_refresh(tokens.refresh_token)
    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert post_refresh(tokens.refresh_token).status_code == 200


def test_refresh_token_is_refused_once_its_successor_was_used(tokens):
    rotate_token(rotate_token(tokens.refresh_token))

    assert get_error(post_refresh(tokens.refresh_token)) == (401, "not_authenticated")


def test_refresh_token_survives_a_restored_backup(tokens):
    latest_token = rotate_token(rotate_token(tokens.refresh_token))
    DeviceSession.objects.update(refresh_count=0)

    assert post_refresh(latest_token).status_code == 200


def test_refresh_for_a_deleted_account_names_the_epoch(user, tokens):
    user.delete()

    response = post_refresh(tokens.refresh_token)

    assert get_error(response) == (401, "account_deleted")
    assert response.json()["epoch"] == get_epoch()


def test_access_token_is_not_a_refresh_token(tokens):
    assert post_refresh(tokens.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_account(tokens.refresh_token).status_code == 401


def test_access_token_expires_after_an_hour(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert get_error(get_account(tokens.access_token)) == (401, "not_authenticated")


def test_sign_out_revokes_both_tokens(anonymous_client, tokens):
    anonymous_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert get_account(tokens.access_token).status_code == 401
    assert post_refresh(tokens.refresh_token).status_code == 401


def test_signing_out_other_phones_keeps_only_this_session(user, tokens):
    other_tokens = create_tokens(user)

    create_token_client(tokens.access_token).post("/auth/sign-out-others")

    assert get_account(other_tokens.access_token).status_code == 401
    assert get_account(tokens.access_token).status_code == 200


def test_periodic_task_deletes_sessions_whose_refresh_token_expired(user, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=181))
    recent_session = DeviceSession.objects.create(user=user)

    delete_expired_credentials_task()

    assert list(DeviceSession.objects.all()) == [recent_session]
