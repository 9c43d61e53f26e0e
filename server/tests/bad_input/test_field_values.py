"""Puts one bad value at a time into each field of a request that would otherwise succeed."""

import math
from itertools import product

import pytest
from django.db import connection, transaction

from tests.bad_input.bodies import (
    JSON_ROUTES,
    convert_to_json,
    get_body_properties,
    list_leaves,
    send_with_value,
)

EXTREME_VALUES = [
    *(None, [[]], "x" * 10_000, -1, 10**400),
    *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2999-01-01T00:00:00+18:00"),
]


def list_locations(route, example):
    top_level_locations = {(name,) for name in get_body_properties(route)}
    return top_level_locations | list_leaves(convert_to_json(example.body)).keys()


def list_number_locations(route, example):
    properties = get_body_properties(route).items()
    leaves = list_leaves(convert_to_json(example.body)).items()
    return {(name,) for name, schema in properties if schema.get("type") == "number"} | {
        location for location, value in leaves if type(value) in (int, float)
    }


@pytest.fixture
def collect_statuses(admin, admin_client):
    def send_values(route, select_locations, values):
        admin_client.raise_request_exception = False
        example = route.build_example(admin)
        statuses = {}
        for location, value in product(select_locations(route, example), values):
            with transaction.atomic():
                response = send_with_value(admin_client, route, example, location, value)
                connection.check_constraints()
                transaction.set_rollback(True)
            statuses[location, ascii(value)[:30]] = response.status_code
        return statuses

    return send_values


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_nul_and_lone_surrogate_return_400(route, collect_statuses):
    statuses = collect_statuses(route, list_locations, ["a\x00b", "a\ud800b"])

    assert {case: status for case, status in statuses.items() if status != 400} == {}


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_nan_and_infinity_return_400(route, collect_statuses):
    statuses = collect_statuses(route, list_number_locations, [math.nan, math.inf, "NaN"])

    assert {case: status for case, status in statuses.items() if status != 400} == {}


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_extreme_value_is_no_server_error(route, collect_statuses):
    statuses = collect_statuses(route, list_locations, EXTREME_VALUES)

    assert [case for case, status in statuses.items() if status >= 500] == []
