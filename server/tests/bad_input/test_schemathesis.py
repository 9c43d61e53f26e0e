"""Fuzzes every operation of openapi.yaml. FUZZ_EXAMPLE_COUNT sets the requests for each."""

import hashlib
import os
import re

import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from django.db import connection
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.bad_input.bodies import convert_to_json, list_ids
from tests.clients import create_tokens
from tests.routes import OPENAPI_DOCUMENT, ROUTES

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# Schemathesis calls the WSGI application, which buffers the asynchronous downloads.
pytestmark = pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")


@pytest.fixture(autouse=True)
def _keep_connection_open(monkeypatch):
    """A WSGI request would close the connection that holds the test's transaction."""
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)


@pytest.fixture(scope="module")
def api_schema():
    api_schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    api_schema.app = get_wsgi_application()
    return api_schema


def use_real_ids(case, route, example):
    """Points `case` at the rows of `example`, since a random id gets no further than a 404."""
    path_pattern = re.sub(r"{(\w+)}", r"(?P<\1>[^/?]+)", route.path)
    case.path_parameters = re.match(path_pattern, example.path).groupdict()
    if isinstance(case.body, dict) and isinstance(example.body, dict):
        real_body = convert_to_json(example.body)
        id_names = {name for name, *_ in list_ids(real_body)} - {"id"}
        case.body = case.body | {name: real_body[name] for name in id_names}


def build_file_headers(case):
    if not isinstance(case.body, bytes):
        return {}
    return {"X-Content-MD5": hashlib.md5(case.body).hexdigest()}


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_reply_is_no_server_error_and_matches_the_schema(
    route, api_schema, admin, run_commit_hooks
):
    example = route.build_example(admin)
    headers = {
        "Authorization": f"Bearer {create_tokens(admin.user).access_token}",
        "X-Team-Id": str(admin.team_id),
    }
    operation = api_schema[route.path][route.method]

    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        derandomize=True,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]),
        has_real_ids=strategies.sampled_from([True, True, True, False]),
    )
    def send_case(case, has_real_ids):
        if has_real_ids:
            use_real_ids(case, route, example)
            # A repeated key would replay the first reply.
            case.headers.pop("Idempotency-Key", None)
        with run_commit_hooks():
            case.call_and_validate(headers=headers | build_file_headers(case), checks=CHECKS)
        connection.check_constraints()

    send_case()
