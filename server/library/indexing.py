"""Keeps the search entries current. Each function runs in the transaction of the change."""

from captures.models import Capture, CaptureStage
from library.lexemes import build_author_lexeme, build_tag_lexeme, build_vector
from library.models import CaptureEntry, ProjectEntry
from library.words import list_index_words
from projects.models import Project

# A team can mix languages, so a stage is found by its label in each of them.
STAGE_LABELS: dict[str | None, str] = {
    CaptureStage.BEFORE: "before antes avant",
    CaptureStage.DURING: "during durante pendant",
    CaptureStage.AFTER: "after después après",
}


def index_capture(capture: Capture) -> None:
    if not capture.is_uploaded:
        return
    if capture.deleted_at is not None:
        CaptureEntry.objects.filter(capture=capture).delete()
        return
    entry = CaptureEntry(
        capture=capture,
        team_id=capture.team_id,
        project_id=capture.project_id,
        taken_at=capture.taken_at,
        site_date=capture.local_taken_at.date(),
        lexemes=build_vector(_list_capture_lexemes(capture)),
    )
    CaptureEntry.objects.bulk_create(
        [entry],
        update_conflicts=True,
        unique_fields=["capture"],
        update_fields=["project_id", "lexemes"],
    )


def index_project(project: Project) -> None:
    words = list_index_words(
        [
            project.name,
            project.address,
            project.customer_name,
            project.customer_phone,
            "".join(filter(str.isdigit, project.customer_phone)),
            project.claim_number,
            project.loss_date.isoformat() if project.loss_date else None,
            project.notes,
        ]
    )
    ProjectEntry(project=project, team_id=project.team_id, lexemes=build_vector(words)).save()


def _list_capture_lexemes(capture: Capture) -> set[str]:
    transcripts = capture.voice_captions.values_list("text", flat=True)
    tag_ids = capture.capture_tags.values_list("tag_id", flat=True)
    texts = [capture.caption, *transcripts, capture.area, STAGE_LABELS.get(capture.stage)]
    lexemes = list_index_words(texts) | {build_tag_lexeme(tag_id) for tag_id in tag_ids}
    if capture.author_id:
        lexemes.add(build_author_lexeme(capture.author_id))
    return lexemes
