from django.test import TestCase
from rest_framework.test import APIClient

from accounts.models import DeviceSession
from accounts.tokens import issue_tokens


class CommittingClient(APIClient):
    """Runs a request's on-commit callbacks, which the test's own transaction would hold back."""

    default_format = "json"

    def request(self, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**kwargs)


def create_tokens(user):
    return issue_tokens(DeviceSession.objects.create(user=user))


def create_token_client(access_token, team_id=None):
    headers = {"Authorization": f"Bearer {access_token}"}
    if team_id is not None:
        headers["X-Team-Id"] = str(team_id)
    return CommittingClient(headers=headers)


def create_user_client(user, team_id=None):
    return create_token_client(create_tokens(user).access_token, team_id)


def create_team_client(membership):
    return create_user_client(membership.user, membership.team_id)
