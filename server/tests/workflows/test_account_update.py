from changes.epoch import get_epoch
from common import jobs
from tests.activity.factories import ActivityFactory
from tests.captures.factories import CaptureFactory, CommentFactory
from tests.sync.replica import Replica, read_server_entities
from workflows.tasks import resend_entities_task


def test_account_lists_its_teams(member_client, member):
    assert member_client.get("/me").json() == {
        "id": str(member.user_id),
        "email": member.user.email,
        "displayName": member.user.display_name,
        "locale": "en",
        "hasPassword": False,
        "memberships": [
            {"teamId": str(member.team_id), "teamName": member.team.name, "role": "member"}
        ],
        "epoch": get_epoch(),
    }


def test_email_cannot_be_edited(member_client, member):
    response = member_client.patch("/me", {"email": "other@example.com"})

    assert response.json()["email"] == member.user.email


def test_unsupported_locale_is_refused(member_client):
    response = member_client.patch("/me", {"locale": "de"})

    assert response.json()["fields"] == {"locale": ["invalid_choice"]}


def test_new_name_reaches_phones_in_every_entity(member_client, member, project, monkeypatch):
    monkeypatch.setattr("workflows.resends.BATCH_SIZE", 2)
    CaptureFactory.create_batch(3, project=project, author=member.user)
    CommentFactory(capture=CaptureFactory(project=project), author=member.user)
    ActivityFactory(project=project, actor=member.user)
    replica = Replica(member.team_id)

    member_client.patch("/me", {"displayName": "Ana Ruiz"})
    replica.pull_changes()

    assert replica.entities == read_server_entities(member.team_id)


def test_periodic_task_resends_after_a_lost_message(member_client, member, project, monkeypatch):
    ActivityFactory(project=project, actor=member.user)
    monkeypatch.setattr(jobs.publish_executor, "submit", lambda function: None)
    member_client.patch("/me", {"displayName": "Ana Ruiz"})

    resend_entities_task()

    [change] = member_client.get("/sync", {"projectId": project.id}).json()["changes"]
    assert change["entity"]["actorName"] == "Ana Ruiz"
