from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import BooleanField, Case, F, Func, Q, QuerySet, TextField, Value, When
from django.db.models.functions import Cast

from captures.models import Capture
from captures.selectors import prefetch_entity_fields
from common.pagination import Page, apply_cursor, encode_cursor
from library.lexemes import (
    HasAnyLexeme,
    build_author_lexeme,
    build_tag_lexeme,
    list_term_operands,
)
from library.models import CaptureEntry, ProjectEntry
from library.words import SearchTerm, list_index_words, parse_search_terms
from projects.selectors import list_deleted_projects
from tags.models import Tag
from tags.selectors import find_tag, list_tags

RECENT_ENTRY_COUNT = 5_000
MAX_UTC_OFFSET = timedelta(days=1)


@dataclass(frozen=True)
class LibraryFilters:
    search: str = ""
    project_id: UUID | None = None
    tag_id: UUID | None = None
    author_id: UUID | None = None
    taken_from: date | None = None
    taken_to: date | None = None


class IsInProjects(Func):
    """Takes one array literal, because Django is slow to compile IN with thousands of values."""

    template = "(%(expressions)s::uuid[]))"
    arg_joiner = " = ANY("
    output_field: BooleanField = BooleanField()

    def __init__(self, project_ids: str) -> None:
        super().__init__(F("project_id"), Value(project_ids))


def fetch_library_page(
    *, team_id: UUID, filters: LibraryFilters, limit: int, cursor: str | None = None
) -> Page[Capture]:
    """Return the team's uploaded captures that match `filters`, newest first."""
    entries = apply_cursor(
        _list_entries(team_id, filters), ordering_field="taken_at", cursor=cursor
    )
    condition = _build_lexeme_condition(team_id, filters)
    capture_ids = _list_matching_ids(entries, condition, count=limit + 1)
    captures = Capture.objects.filter(id__in=capture_ids[:limit]).order_by("-taken_at", "-id")
    results = list(prefetch_entity_fields(captures))
    has_more = len(capture_ids) > limit and bool(results)
    return Page(results, encode_cursor(results[-1], "taken_at") if has_more else None)


def _list_entries(team_id: UUID, filters: LibraryFilters) -> QuerySet[CaptureEntry]:
    """Apply the filters that the two B-tree indexes serve in date order."""
    deleted_project_ids = list(list_deleted_projects(team_id=team_id).values_list("id", flat=True))
    entries = CaptureEntry.objects.filter(team_id=team_id)
    entries = entries.exclude(project_id__in=deleted_project_ids)
    if filters.project_id:
        entries = entries.filter(project_id=filters.project_id)
    # site_date decides the match. The wider taken_at bound is what the index can seek to.
    if filters.taken_from:
        earliest = Value(datetime.combine(filters.taken_from, time.min, UTC)) - MAX_UTC_OFFSET
        entries = entries.filter(site_date__gte=filters.taken_from, taken_at__gte=earliest)
    if filters.taken_to:
        latest = Value(datetime.combine(filters.taken_to, time.max, UTC)) + MAX_UTC_OFFSET
        entries = entries.filter(site_date__lte=filters.taken_to, taken_at__lte=latest)
    return entries


def _build_lexeme_condition(team_id: UUID, filters: LibraryFilters) -> Q:
    condition = Q()
    if filters.author_id:
        condition &= Q(HasAnyLexeme([build_author_lexeme(filters.author_id)]))
    if filters.tag_id:
        tag = find_tag(team_id=team_id, tag_id=filters.tag_id)
        condition &= Q(HasAnyLexeme(map(build_tag_lexeme, tag.all_ids))) if tag else Q(pk__in=[])
    tags = list_tags(team_id=team_id)
    for term in parse_search_terms(filters.search):
        condition &= _build_term_condition(team_id, term, tags)
    return condition


def _build_term_condition(team_id: UUID, term: SearchTerm, tags: QuerySet[Tag]) -> Q:
    """A term matches the capture's own text, the name of one of its tags, or its project."""
    operands = list_term_operands(term)
    tag_lexemes = [
        build_tag_lexeme(tag_id)
        for tag in tags
        if any(map(term.matches_word, list_index_words([tag.name])))
        for tag_id in tag.all_ids
    ]
    projects = ProjectEntry.objects.filter(HasAnyLexeme(operands), team_id=team_id)
    # PostgreSQL combines two indexes across OR for a list of values, but not for a subquery.
    project_ids = projects.aggregate(ids=Cast(ArrayAgg("pk"), TextField()))["ids"]
    project_condition = Q(IsInProjects(project_ids)) if project_ids else Q()
    return Q(HasAnyLexeme([*operands, *tag_lexemes])) | project_condition


def _list_matching_ids(entries: QuerySet[CaptureEntry], condition: Q, *, count: int) -> list[UUID]:
    """Return the ids of the first `count` of the ordered `entries` that meet `condition`.

    The date index is fast for a term that is frequent in recent rows, and the GIN index for any
    other. The planner cannot tell the two apart, so each part of the search allows only one.
    """
    ids = entries.values_list("pk", flat=True)
    older_times = entries.values_list("taken_at", flat=True)[RECENT_ENTRY_COUNT:]
    boundary = older_times.first() if condition else None
    # No index serves a condition inside CASE, or the order of an expression.
    unindexed_condition = Case(When(condition, then=True), default=False) if condition else Q()
    unindexed_order = (F("taken_at") + timedelta(0)).desc()
    if boundary is None:
        return list(ids.filter(unindexed_condition)[:count])

    recent_ids = list(ids.filter(unindexed_condition, taken_at__gt=boundary)[:count])
    older_ids = ids.filter(condition, taken_at__lte=boundary).order_by(unindexed_order, "-pk")
    return [*recent_ids, *older_ids[: count - len(recent_ids)]]
