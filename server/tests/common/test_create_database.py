import socket

import pytest
from django.core.management import CommandError, call_command
from django.db import connection


@pytest.fixture
def closed_port():
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        yield unused_socket.getsockname()[1]


def test_unreachable_database_gives_one_line_that_names_the_variable(monkeypatch, closed_port):
    monkeypatch.setitem(connection.settings_dict, "HOST", "127.0.0.1")
    monkeypatch.setitem(connection.settings_dict, "PORT", closed_port)

    with pytest.raises(CommandError, match=r"^.*DATABASE_URL.*$"):
        call_command("create_database")


def test_unreachable_redis_gives_one_line_that_names_the_variable(settings, closed_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}"

    with pytest.raises(CommandError, match=r"^.*REDIS_URL.*$"):
        call_command("create_database")
