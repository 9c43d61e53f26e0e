from collections.abc import Mapping, Sequence
from typing import Any

from django.db.models import BooleanField, Func, QuerySet, Subquery

from captures.models import Capture
from mediafiles.models import UploadState


class HasIdOutside(Func):
    """True where the array column `ids_field` holds an id that is not among `rows`.

    EXCEPT takes linear time, where array containment would compare every pair.
    """

    template = "EXISTS (SELECT %(expressions)s)"
    arg_joiner = " EXCEPT "
    output_field: BooleanField = BooleanField()

    def __init__(self, ids_field: str, rows: QuerySet[Any]) -> None:
        super().__init__(Func(ids_field, function="unnest"), Subquery(rows.values("id")))


def list_excluded_captures(
    *, captures: QuerySet[Capture], pending_captures: Sequence[Mapping[str, Any]]
) -> list[dict[str, str]]:
    """Return the phone's `pending_captures` and the `captures` not uploaded yet, oldest first."""
    times_by_id = {capture["id"]: capture["taken_at"] for capture in pending_captures}
    for capture in captures.exclude(upload_state=UploadState.UPLOADED):
        times_by_id[capture.id] = capture.local_taken_at
    return [
        {"id": str(capture_id), "taken_at": taken_at.isoformat()}
        for capture_id, taken_at in sorted(times_by_id.items(), key=lambda item: item[1])
    ]
