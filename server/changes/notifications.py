"""Tells a team's open sockets that there is something to pull."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from common.jobs import publish_on_commit


def get_team_group_name(team_id: UUID) -> str:
    return f"team.{team_id}"


def notify_team_changed(team_id: UUID) -> None:
    _send_event_on_commit(team_id, "send_change_signal")


def notify_access_revoked(team_id: UUID) -> None:
    """Make each socket of the team check its membership and device session again."""
    _send_event_on_commit(team_id, "verify_access")


def _send_event_on_commit(team_id: UUID, event_type: str) -> None:
    def send_event() -> None:
        send_to_group = async_to_sync(get_channel_layer().group_send)
        send_to_group(get_team_group_name(team_id), {"type": event_type})

    publish_on_commit(send_event, description=event_type)
