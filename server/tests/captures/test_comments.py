import uuid

from activity.models import Activity
from tests.captures.factories import CommentFactory

COMMENT_ID = str(uuid.uuid4())


def post_comment(client, capture, comment_id=COMMENT_ID):
    return client.post(f"/captures/{capture.id}/comments", {"id": comment_id, "text": "Reshoot"})


def test_comment_appears_inside_its_capture(member_client, member, capture):
    [comment] = post_comment(member_client, capture).json()["comments"]

    assert (comment["text"], comment["authorName"]) == ("Reshoot", member.user.public_name)


def test_repeated_comment_adds_one_activity(member_client, capture):
    post_comment(member_client, capture)
    post_comment(member_client, capture)

    assert Activity.objects.get().type == "comment_added"


def test_id_of_another_teams_comment_returns_404(member_client, capture):
    assert post_comment(member_client, capture, CommentFactory().id).status_code == 404


def test_comment_of_a_former_member_has_no_author_name(member_client, capture):
    CommentFactory(capture=capture, author=None)

    [comment] = member_client.get(f"/captures/{capture.id}").json()["comments"]

    assert comment["authorName"] is None


def test_deleting_a_comment_removes_it_and_its_activity(member_client, capture):
    post_comment(member_client, capture)

    response = member_client.delete(f"/captures/{capture.id}/comments/{COMMENT_ID}")

    assert (response.json()["comments"], Activity.objects.count()) == ([], 0)


def test_member_cannot_delete_a_teammates_comment(member_client, capture):
    comment = CommentFactory(capture=capture)

    assert member_client.delete(f"/captures/{capture.id}/comments/{comment.id}").status_code == 403
