from collections.abc import Mapping, Sequence
from typing import Any

from django.db.models import QuerySet

from captures.models import Capture
from mediafiles.models import UploadState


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
