import re

import pytest
from babel.messages.pofile import read_po
from django.conf import settings

LOCALE_DIRECTORIES = sorted(settings.BASE_DIR.glob("*/locale"))
PLACEHOLDER = re.compile(r"%\(\w+\)")

pytestmark = pytest.mark.parametrize(
    "directory", LOCALE_DIRECTORIES, ids=lambda directory: directory.parent.name
)


def read_messages(directory, language):
    with (directory / language / "LC_MESSAGES" / "django.po").open("rb") as file:
        return [message for message in read_po(file) if message.id]


def test_spanish_and_french_have_the_same_messages(directory):
    spanish_ids = {message.id for message in read_messages(directory, "es")}

    assert spanish_ids == {message.id for message in read_messages(directory, "fr")}


@pytest.mark.parametrize("language", ["es", "fr"])
def test_every_message_is_translated_with_its_placeholders(directory, language):
    for message in read_messages(directory, language):
        assert message.string, message.id
        expected_placeholders = set(PLACEHOLDER.findall(str(message.id)))
        assert set(PLACEHOLDER.findall(str(message.string))) == expected_placeholders
