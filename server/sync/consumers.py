import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from accounts.selectors import is_session_active
from accounts.tokens import parse_access_token
from changes.notifications import get_team_group_name
from common.validation import parse_input
from sync.serializers import SocketCredentialsSerializer
from teams.selectors import is_session_in_team

AUTHENTICATION_TIMEOUT_S = 10
# Each signal costs a pull, so a burst of writes is announced at this interval.
MIN_SIGNAL_INTERVAL_S = 1
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_NOT_A_MEMBER = 4403


class ChangeSignalConsumer(AsyncJsonWebsocketConsumer):
    """Sends `changed` when a phone should pull. The socket carries no team data.

    The client's first message is `{accessToken, teamId}`, which keeps the token out of URLs.
    """

    session_id: UUID
    team_id: UUID
    has_received_credentials = False
    is_authorized = False

    async def connect(self) -> None:
        await self.accept()
        self.has_unsignalled_change = asyncio.Event()
        self.signal_task = asyncio.create_task(self._send_signals())
        self.timeout_task = asyncio.create_task(self._close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.signal_task.cancel()
        self.timeout_task.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.has_received_credentials or self.timeout_task.done():
            return
        self.has_received_credentials = True
        self.timeout_task.cancel()
        try:
            self.session_id, self.team_id = _parse_credentials(text_data or "")
        except (ValueError, RecursionError, ValidationError, AuthenticationFailed):
            await self.close(CLOSE_NOT_AUTHENTICATED)
            return
        # Joining first means that a removal during the check below is not missed.
        await self._join_team_group()
        await self.verify_access()
        if self.is_authorized:
            await self.send_json({"type": "ready"})

    async def send_change_signal(self, event: dict[str, Any]) -> None:
        self.has_unsignalled_change.set()

    async def verify_access(self, event: dict[str, Any] | None = None) -> None:
        close_code = await _get_close_code(self.session_id, self.team_id)
        self.is_authorized = close_code is None
        if close_code is not None:
            await self.close(close_code)

    async def _send_signals(self) -> None:
        while await self.has_unsignalled_change.wait():
            self.has_unsignalled_change.clear()
            if self.is_authorized:
                await self.send_json({"type": "changed"})
            await asyncio.sleep(MIN_SIGNAL_INTERVAL_S)

    async def _join_team_group(self) -> None:
        group_name = get_team_group_name(self.team_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Channels leaves the groups in this list on disconnect.
        self.groups.append(group_name)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_S)
        await self.close(CLOSE_NOT_AUTHENTICATED)


def _parse_credentials(message: str) -> tuple[UUID, UUID]:
    fields = parse_input(SocketCredentialsSerializer, underscoreize(json.loads(message)))
    return parse_access_token(fields["access_token"]), fields["team_id"]


@database_sync_to_async
def _get_close_code(session_id: UUID, team_id: UUID) -> int | None:
    if is_session_in_team(session_id=session_id, team_id=team_id):
        return None
    if is_session_active(session_id=session_id):
        return CLOSE_NOT_A_MEMBER
    return CLOSE_NOT_AUTHENTICATED
