import logging

import pytest

from common.logs import RedactingFormatter, RequestIdFilter
from tests.teams.factories import InviteFactory


def test_request_is_logged_with_the_id_of_its_response(client, caplog):
    caplog.set_level(logging.INFO)

    with caplog.filtering(RequestIdFilter()):
        response = client.get("/me")

    assert [record.request_id for record in caplog.records] == [response["X-Request-Id"]]


def test_request_is_logged_by_its_route_without_the_token(client, caplog):
    caplog.set_level(logging.INFO)
    invite = InviteFactory(revoked=True)

    client.get(f"/join/{invite.token}")

    assert "route=join/<slug:token> status=410" in caplog.text
    assert invite.token not in caplog.text


@pytest.mark.parametrize(
    "path", ["/g/secret/zip", "/join/secret", "/e/secret", "https://example.com/g/secret"]
)
def test_secret_path_segment_is_redacted(path):
    record = logging.makeLogRecord({"msg": "Internal Server Error: %s", "args": (path,)})

    assert "secret" not in RedactingFormatter().format(record)
