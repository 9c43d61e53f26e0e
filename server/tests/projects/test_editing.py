from tests.projects.factories import ProjectFactory
from tests.replies import get_error


def list_project_ids(client, query=""):
    return [result["id"] for result in client.get(f"/projects{query}").json()["results"]]


def test_edits_of_different_fields_both_apply(member_client, admin_client, project):
    member_client.patch(f"/projects/{project.id}", {"name": "Elm St"})

    body = admin_client.patch(f"/projects/{project.id}", {"notes": "Side gate"}).json()

    assert (body["name"], body["notes"]) == ("Elm St", "Side gate")


def test_edit_that_changes_nothing_keeps_the_version(member_client, project):
    response = member_client.patch(f"/projects/{project.id}", {"name": project.name})

    assert response.json()["version"] == project.version


def test_pin_can_be_cleared(member_client, team):
    project = ProjectFactory(team=team, lat=39.75, lng=-84.19)

    body = member_client.patch(f"/projects/{project.id}", {"lat": None, "lng": None}).json()

    assert (body["lat"], body["lng"]) == (None, None)


def test_list_filters_by_status(member_client, team, project):
    ProjectFactory(team=team)

    member_client.patch(f"/projects/{project.id}", {"status": "archived"})

    assert list_project_ids(member_client, "?status=archived") == [str(project.id)]


def test_list_omits_other_teams(outsider_client, project):
    assert list_project_ids(outsider_client) == []


def test_deleted_project_is_hidden(admin_client, project):
    admin_client.delete(f"/projects/{project.id}")

    assert list_project_ids(admin_client) == []
    assert admin_client.get(f"/projects/{project.id}").status_code == 404


def test_repeated_deletion_returns_204(admin_client, project):
    admin_client.delete(f"/projects/{project.id}")

    assert admin_client.delete(f"/projects/{project.id}").status_code == 204


def test_edit_of_a_deleted_project_returns_409(admin_client, project):
    admin_client.delete(f"/projects/{project.id}")

    response = admin_client.patch(f"/projects/{project.id}", {"name": "Elm St"})

    assert get_error(response) == (409, "project_deleted")


def test_restored_project_is_listed_again(admin_client, project):
    admin_client.delete(f"/projects/{project.id}")

    admin_client.post(f"/projects/{project.id}/restore")

    assert list_project_ids(admin_client) == [str(project.id)]
