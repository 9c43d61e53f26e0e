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
def token_pair(user):
    return create_tokens(user)


def post_refresh(refresh_token):
    return CommittingClient().post("/auth/refresh", {"refreshToken": refresh_token})


def rotate_token(refresh_token):
    return post_refresh(refresh_token).json()["refreshToken"]


def get_account(access_token):
    return create_token_client(access_token).get("/me")


def test_refresh_returns_a_working_access_token(token_pair):
    access_token = post_refresh(token_pair.refresh_token).json()["accessToken"]

    assert get_account(access_token).status_code == 200


def test_refresh_can_be_repeated_days_after_a_lost_reply(token_pair, time_machine):
    post_refresh(token_pair.refresh_token)
    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert post_refresh(token_pair.refresh_token).status_code == 200


def test_refresh_token_is_refused_once_its_successor_was_used(token_pair):
    rotate_token(rotate_token(token_pair.refresh_token))

    assert get_error(post_refresh(token_pair.refresh_token)) == (401, "not_authenticated")


def test_refresh_token_survives_a_restored_backup(token_pair):
    latest_token = rotate_token(rotate_token(token_pair.refresh_token))
    DeviceSession.objects.update(refresh_count=0)

    assert post_refresh(latest_token).status_code == 200


def test_refresh_for_a_deleted_account_names_the_epoch(user, token_pair):
    user.delete()

    response = post_refresh(token_pair.refresh_token)

    assert get_error(response) == (401, "account_deleted")
    assert response.json()["epoch"] == get_epoch()


def test_access_token_is_not_a_refresh_token(token_pair):
    assert post_refresh(token_pair.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(token_pair):
    assert get_account(token_pair.refresh_token).status_code == 401


def test_access_token_expires_after_an_hour(token_pair, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert get_error(get_account(token_pair.access_token)) == (401, "not_authenticated")


def test_sign_out_revokes_both_tokens(anonymous_client, token_pair):
    anonymous_client.post("/auth/sign-out", {"refreshToken": token_pair.refresh_token})

    assert get_account(token_pair.access_token).status_code == 401
    assert post_refresh(token_pair.refresh_token).status_code == 401


def test_signing_out_other_phones_keeps_only_this_session(user, token_pair):
    other_tokens = create_tokens(user)

    create_token_client(token_pair.access_token).post("/auth/sign-out-others")

    assert get_account(other_tokens.access_token).status_code == 401
    assert get_account(token_pair.access_token).status_code == 200


def test_periodic_task_deletes_sessions_whose_refresh_token_expired(user, token_pair, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=181))
    recent_session = DeviceSession.objects.create(user=user)

    delete_expired_credentials_task()

    assert list(DeviceSession.objects.all()) == [recent_session]
