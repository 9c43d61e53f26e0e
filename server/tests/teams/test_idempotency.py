from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from teams.idempotency import delete_expired_records
from teams.models import IdempotencyRecord
from tests.concurrency import run_concurrently


def rename_project(client, project, name, key="key-1"):
    return client.patch(f"/projects/{project.id}", {"name": name}, headers={"Idempotency-Key": key})


def test_repeat_keeps_a_later_edit_by_a_teammate(member_client, admin_client, project):
    rename_project(member_client, project, "First")
    rename_project(admin_client, project, "Later", key="key-2")

    rename_project(member_client, project, "First")

    project.refresh_from_db()
    assert project.name == "Later"


def test_repeat_returns_the_first_reply(member_client, project):
    first_response = rename_project(member_client, project, "First")

    second_response = rename_project(member_client, project, "First")

    assert second_response.json() == first_response.json()


def test_repeated_create_returns_200(member_client):
    body = {"id": str(uuid4()), "name": "12 Oak St"}
    member_client.post("/projects", body, headers={"Idempotency-Key": "key-1"})

    response = member_client.post("/projects", body, headers={"Idempotency-Key": "key-1"})

    assert response.status_code == 200


def test_refused_write_does_not_record_its_key(member_client, project):
    rename_project(member_client, project, "")

    response = rename_project(member_client, project, "Corrected")

    assert response.json()["name"] == "Corrected"


def test_keys_of_different_members_are_independent(member_client, admin_client, project):
    rename_project(member_client, project, "First")

    response = rename_project(admin_client, project, "Second")

    assert response.json()["name"] == "Second"


def test_key_reused_on_another_route_returns_422(admin_client, project):
    rename_project(admin_client, project, "First")

    response = admin_client.delete(f"/projects/{project.id}", headers={"Idempotency-Key": "key-1"})

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


def test_overlong_key_returns_400(member_client, project):
    response = rename_project(member_client, project, "First", key="k" * 129)

    assert response.status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_write_once(member_client, project):
    requests = [partial(rename_project, member_client, project, name) for name in "ABCD"]

    responses = run_concurrently(requests)

    assert {response.json()["version"] for response in responses} == {1}


def test_records_are_deleted_after_90_days(member_client, project, time_machine):
    rename_project(member_client, project, "First")
    time_machine.move_to(timezone.now() + timedelta(days=91))

    delete_expired_records()

    assert not IdempotencyRecord.objects.exists()
