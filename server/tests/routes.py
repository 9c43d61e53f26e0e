"""Joins each operation of openapi.yaml with what its app's test package states about it.

`tests/<app>/access.py` maps operation ids to the lowest access that may call them, in
MINIMUM_ACCESS. `tests/<app>/examples.py` maps them, in EXAMPLES, to a function that takes a
membership, creates the rows that the route needs in its team, and returns a request that succeeds.
A route with no path parameter and no body needs no example.
"""

from dataclasses import dataclass
from functools import cache
from importlib import import_module
from pathlib import Path

import yaml

from tests.mediafiles.transfers import put_file

TESTS_DIRECTORY = Path(__file__).parent
OPENAPI_DOCUMENT = yaml.safe_load((TESTS_DIRECTORY.parent / "openapi.yaml").read_bytes())


@dataclass(frozen=True)
class ExampleRequest:
    """`body` is a JSON object, or the bytes of a file."""

    path: str
    body: dict | bytes | None = None


@dataclass(frozen=True)
class Route:
    operation_id: str
    method: str
    path: str

    def __str__(self):
        return self.operation_id

    @property
    def has_path_parameter(self):
        return "{" in self.path

    def build_example(self, membership):
        build_request = collect_declarations("examples", "EXAMPLES").get(self.operation_id)
        if build_request is not None:
            return build_request(membership)
        assert not self.has_path_parameter, f"Add {self} to EXAMPLES in tests/<app>/examples.py"
        return ExampleRequest(self.path)

    def send_example(self, client, example):
        if isinstance(example.body, bytes):
            return put_file(client, example.path, example.body)
        return getattr(client, self.method)(example.path, example.body)


@cache
def collect_declarations(module_name, variable_name):
    declarations = {}
    for path in TESTS_DIRECTORY.glob(f"*/{module_name}.py"):
        module = import_module(f"tests.{path.parent.name}.{module_name}")
        declarations.update(getattr(module, variable_name))
    return declarations


ROUTES = [
    Route(operation["operationId"], method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
