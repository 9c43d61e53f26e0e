from io import StringIO

from django.core.management import call_command


def test_migrations_match_the_models():
    output = StringIO()

    call_command("makemigrations", "--dry-run", "--no-input", stdout=output)

    assert output.getvalue().strip() == "No changes detected"
