from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from sharing.gallery.passwords import ACCESS_COOKIE_NAME
from tests.concurrency import run_concurrently
from tests.sharing.factories import ShareLinkFactory
from tests.sharing.pages import submit_password


def exhaust_attempts(client, link):
    for _ in range(10):
        submit_password(client, link, "incorrect")


def test_prompt_is_the_same_for_every_project(client, locked_link, capture):
    other_link = ShareLinkFactory(password="secret2")

    prompts = {
        client.get(f"/g/{link.slug}").text.replace(link.slug, "")
        for link in (locked_link, other_link)
    }

    assert len(prompts) == 1


@pytest.mark.parametrize("password", ["incorrect", "", "secret1\x00"])
def test_wrong_password_shows_an_error(client, locked_link, password):
    response = submit_password(client, locked_link, password)

    assert response.status_code == 403
    assert "That password isn’t right." in response.text


def test_spaces_around_a_pasted_password_are_ignored(client, locked_link):
    assert submit_password(client, locked_link, " secret1 ").status_code == 302


def test_prompt_accepts_the_null_origin_that_browsers_send(locked_link):
    client = Client(enforce_csrf_checks=True, headers={"Origin": "null"})

    assert submit_password(client, locked_link).status_code == 302


def test_access_cookie_is_http_only_and_limited_to_its_link(client, locked_link):
    cookie = submit_password(client, locked_link).cookies[ACCESS_COOKIE_NAME]

    assert (cookie["httponly"], cookie["path"]) == (True, f"/g/{locked_link.slug}")


def test_access_cookie_does_not_unlock_another_link(client, locked_link):
    other_link = ShareLinkFactory(password_hash=locked_link.password_hash)
    submit_password(client, locked_link)

    assert client.get(f"/g/{other_link.slug}/zip").status_code == 403


def test_correct_password_is_refused_after_10_wrong_attempts(client, locked_link):
    exhaust_attempts(client, locked_link)

    assert submit_password(client, locked_link).status_code == 429


def test_attempts_are_allowed_again_after_15_minutes(client, locked_link, time_machine):
    exhaust_attempts(client, locked_link)

    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))

    assert submit_password(client, locked_link).status_code == 302


def test_correct_passwords_do_not_use_up_attempts(locked_link):
    status_codes = {submit_password(Client(), locked_link).status_code for _ in range(11)}

    assert status_codes == {302}


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_do_not_exceed_the_limit(locked_link):
    responses = run_concurrently([lambda: submit_password(Client(), locked_link, "incorrect")] * 14)

    assert sorted(response.status_code for response in responses) == [403] * 10 + [429] * 4
