from functools import partial

import pytest
from django.db import connection

from teams.models import Role
from tests.accounts.factories import UserFactory
from tests.activity.factories import ActivityFactory
from tests.captures.factories import CaptureFactory, CommentFactory, UploadedCaptureFactory
from tests.clients import create_team_client, create_tokens
from tests.concurrency import run_concurrently
from tests.replies import get_error
from tests.routes import ROUTES
from tests.sync.replica import Replica, read_server_entities
from tests.teams.factories import InviteFactory, MembershipFactory, TeamFactory

NAME = "Zoë Quillfeather"
EMAIL = "quillfeather@example.com"

pytestmark = pytest.mark.usefixtures("admin")


@pytest.fixture
def team():
    return TeamFactory(owner=UserFactory(display_name=NAME, email=EMAIL))


def call_every_other_route(membership):
    client = create_team_client(membership)
    for route in ROUTES:
        if route.operation_id != "deleteMe":
            client.credentials(HTTP_IDEMPOTENCY_KEY=route.operation_id)
            route.send_example(client, route.build_example(membership))


def find_tables_containing(text):
    table_names = []
    with connection.cursor() as cursor:
        for name in connection.introspection.table_names():
            cursor.execute(f'SELECT FROM "{name}" r WHERE r::text ILIKE %s', [f"%{text}%"])
            if cursor.rowcount:
                table_names.append(name)
    return table_names


def test_no_table_keeps_the_name_or_email(admin):
    MembershipFactory(team=admin.team, role=Role.ADMIN)
    InviteFactory(email=EMAIL)
    call_every_other_route(admin)
    assert len(find_tables_containing("quillfeather")) >= 3

    create_team_client(admin).delete("/me?deleteTeams=true")

    assert find_tables_containing("quillfeather") == []


def test_tokens_stop_working(member_client, anonymous_client, member):
    body = {"refreshToken": create_tokens(member.user).refresh_token}

    member_client.delete("/me")

    assert member_client.get("/me").status_code == 401
    assert anonymous_client.post("/auth/refresh", body).status_code == 401


def test_capture_and_its_file_stay_without_an_author(member_client, member, project, storage):
    capture = UploadedCaptureFactory(project=project, author=member.user)

    member_client.delete("/me")

    capture.refresh_from_db()
    assert capture.author is None
    assert storage.exists(capture.storage_key)


def test_name_leaves_the_phones_of_a_team_that_the_user_left(member_client, member, project):
    CaptureFactory(project=project, author=member.user)
    CommentFactory(capture=CaptureFactory(project=project), author=member.user)
    ActivityFactory(project=project, actor=member.user)
    member_client.delete(f"/members/{member.user_id}")
    replica = Replica(project.team_id)

    member_client.delete("/me")
    replica.pull_changes()

    assert replica.entities == read_server_entities(project.team_id)


def test_retry_by_a_teammate_gets_its_reply_without_the_name(
    admin_client, member_client, member, project
):
    capture = CaptureFactory(project=project, author=member.user)
    edit_caption = partial(
        admin_client.patch,
        f"/captures/{capture.id}",
        {"caption": "Ridge vent"},
        headers={"Idempotency-Key": "key-1"},
    )
    first_reply = edit_caption().json()

    member_client.delete("/me")

    assert edit_caption().json() == {**first_reply, "authorName": None}


def test_last_admin_with_teammates_is_refused(admin_client, team, member):
    response = admin_client.delete("/me?deleteTeams=true")

    assert get_error(response) == (409, "last_admin")
    assert response.json()["teams"] == [{"id": str(team.id), "name": team.name}]


def test_only_member_must_confirm_the_deletion_of_the_team(admin_client):
    assert get_error(admin_client.delete("/me")) == (409, "confirmation_required")


def test_only_member_deletes_the_team_and_its_files(admin_client, admin, project, storage):
    UploadedCaptureFactory(project=project, author=admin.user)
    admin_client.patch(f"/projects/{project.id}", {"name": "Elm St"})

    admin_client.delete("/me?deleteTeams=true")

    assert find_tables_containing(admin.team_id) == []
    assert storage.contents == {}


@pytest.mark.django_db(transaction=True)
def test_two_admins_who_delete_their_accounts_at_once_leave_one(admin_client, team, member):
    second_client = create_team_client(MembershipFactory(team=team, role=Role.ADMIN))

    responses = run_concurrently(
        [partial(client.delete, "/me") for client in (admin_client, second_client)]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
