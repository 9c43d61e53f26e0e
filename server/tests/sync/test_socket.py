import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from accounts.services.sessions import end_session
from changes.services import record_change
from config.asgi import application
from teams.services.members import remove_member
from tests.clients import create_tokens
from tests.concurrency import TIMEOUT_S
from tests.projects.factories import ProjectFactory

pytestmark = pytest.mark.django_db(transaction=True)


class SocketClient(ApplicationCommunicator):
    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def send_credentials(self, access_token, team_id):
        await self.send_text(json.dumps({"accessToken": access_token, "teamId": str(team_id)}))

    async def receive_message(self):
        return json.loads((await self.receive_output(TIMEOUT_S))["text"])

    async def receive_close_code(self):
        return (await self.receive_output(TIMEOUT_S))["code"]


@pytest.fixture
def token_pair(member):
    return create_tokens(member.user)


@pytest.fixture
def foreign_project():
    return ProjectFactory()


@pytest.fixture
async def socket_client():
    client = SocketClient(application, {"type": "websocket", "path": "/socket"})
    await client.send_input({"type": "websocket.connect"})
    await client.receive_output(TIMEOUT_S)
    yield client
    await client.send_input({"type": "websocket.disconnect", "code": 1000})
    await client.wait(TIMEOUT_S)


@pytest.fixture
async def member_socket(socket_client, token_pair, team):
    await socket_client.send_credentials(token_pair.access_token, team.id)
    assert await socket_client.receive_message() == {"type": "ready"}
    return socket_client


async def test_change_sends_a_signal_with_no_data(member_socket, project):
    await database_sync_to_async(record_change)(project)

    assert await member_socket.receive_message() == {"type": "changed"}


async def test_change_in_another_team_sends_nothing(member_socket, foreign_project):
    await database_sync_to_async(record_change)(foreign_project)

    assert await member_socket.receive_nothing()


async def test_invalid_token_closes_with_4401(socket_client, team):
    await socket_client.send_credentials("invalid", team.id)

    assert await socket_client.receive_close_code() == 4401


@pytest.mark.parametrize("text", ["{", "[]", "null", '{"teamId": 1}'])
async def test_malformed_credentials_close_with_4401(socket_client, text):
    await socket_client.send_text(text)

    assert await socket_client.receive_close_code() == 4401


@pytest.fixture
def _expire_authentication_at_once(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_S", 0)


@pytest.mark.usefixtures("_expire_authentication_at_once")
async def test_socket_that_sends_no_credentials_is_closed(socket_client):
    assert await socket_client.receive_close_code() == 4401


async def test_team_of_someone_else_closes_with_4403(socket_client, token_pair, foreign_project):
    await socket_client.send_credentials(token_pair.access_token, foreign_project.team_id)

    assert await socket_client.receive_close_code() == 4403


async def test_removal_closes_with_4403(member_socket, admin, member):
    await database_sync_to_async(remove_member)(actor=admin, user_id=member.user_id)

    assert await member_socket.receive_close_code() == 4403


async def test_removal_of_a_teammate_only_sends_a_signal(member_socket, admin, viewer):
    await database_sync_to_async(remove_member)(actor=admin, user_id=viewer.user_id)

    assert await member_socket.receive_message() == {"type": "changed"}


async def test_sign_out_closes_with_4401(member_socket, token_pair):
    await database_sync_to_async(end_session)(refresh_token=token_pair.refresh_token)

    assert await member_socket.receive_close_code() == 4401
