from unittest.mock import Mock

import pytest
from redis import RedisError


@pytest.fixture(autouse=True)
def redis_ping(monkeypatch):
    ping = Mock()
    monkeypatch.setattr("redis.Redis.ping", ping)
    return ping


def test_health_returns_200_when_all_backends_answer(client):
    assert client.get("/health").status_code == 200


def test_health_names_the_backends_that_fail(client, storage, redis_ping):
    storage.is_broken = True
    redis_ping.side_effect = RedisError

    response = client.get("/health")

    assert response.status_code == 503
    assert response.json()["message"] == "Unavailable: redis, storage"
