"""Reads and edits the JSON bodies of the routes' example requests."""

import json
import re
from functools import reduce
from operator import getitem

from django.urls.converters import UUIDConverter

from tests.routes import OPENAPI_DOCUMENT, ROUTES

UUID_PATTERN = re.compile(UUIDConverter.regex)


def get_body_properties(route):
    """Returns the schema of each field of the route's JSON body, by name."""
    operation = OPENAPI_DOCUMENT["paths"][route.path][route.method]
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if content is None:
        return {}
    schema_name = content["schema"]["$ref"].rpartition("/")[2]
    return OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"]


def convert_to_json(body):
    return json.loads(json.dumps(body, default=str))


def list_leaves(node, location=()):
    """Returns each scalar in `node` by its location, which is a tuple of keys and indexes."""
    if not isinstance(node, dict | list):
        return {location: node}
    leaves = {}
    for key, child in node.items() if isinstance(node, dict) else enumerate(node):
        leaves |= list_leaves(child, (*location, key))
    return leaves


def list_ids(body):
    leaves = list_leaves(convert_to_json(body)).items()
    return {location: value for location, value in leaves if UUID_PATTERN.fullmatch(str(value))}


def send_with_value(client, route, example, location, value):
    """Sends `example` with `value` at `location` of its body, even if strict JSON forbids it."""
    body = convert_to_json(example.body)
    reduce(getitem, location[:-1], body)[location[-1]] = value
    return client.generic(route.method, example.path, json.dumps(body), "application/json")


JSON_ROUTES = [route for route in ROUTES if get_body_properties(route)]
