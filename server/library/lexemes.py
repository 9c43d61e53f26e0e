"""tsvector and tsquery literals. They bypass PostgreSQL's parser, which depends on the locale."""

from collections.abc import Iterable
from uuid import UUID

from django.contrib.postgres.search import SearchQueryField
from django.db.models import BooleanField, F, Func, Value
from django.db.models.functions import Cast

from library.words import SearchTerm


class HasAnyLexeme(Func):
    """True where the `lexemes` column matches one of `operands`, which must not be empty."""

    template = "(%(expressions)s)"
    arg_joiner = " @@ "
    output_field: BooleanField = BooleanField()

    def __init__(self, operands: Iterable[str]) -> None:
        super().__init__(F("lexemes"), Cast(Value(" | ".join(operands)), SearchQueryField()))


def build_vector(lexemes: Iterable[str]) -> str:
    return " ".join(sorted(lexemes))


def list_term_operands(term: SearchTerm) -> list[str]:
    return [*(f"{prefix}:*" for prefix in term.prefixes), *term.inflections]


# Words hold only letters and digits, so no search text can match a tag or author lexeme.
def build_tag_lexeme(tag_id: UUID) -> str:
    return f"#{tag_id.hex}"


def build_author_lexeme(author_id: UUID) -> str:
    return f"@{author_id.hex}"
