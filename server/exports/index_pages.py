"""The index.html pages. They open from a disk, with no script and no network."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from babel import Locale, dates
from django.template.loader import render_to_string

from captures.models import CaptureKind
from captures.variants import Variant
from documents import formats
from documents.sections import build_sections
from exports.archive import ArchiveEntry, build_bytes_entry
from exports.manifest import ExportedCapture
from exports.models import ExportJob
from projects.models import Project

INDEX_PATH = "index.html"


@dataclass(frozen=True)
class IndexTile:
    """What a page shows of a capture. It takes far less memory than the model instance."""

    id: UUID
    area: str
    stage: str | None
    before_capture_id: UUID | None
    is_video: bool
    is_internal: bool
    caption: str
    details: Sequence[str]
    tags: Sequence[str]
    display_path: str
    original_path: str
    audio_paths: Sequence[str]


@dataclass(frozen=True)
class IndexLink:
    label: str
    path: str
    detail: str = ""


@dataclass
class ProjectIndex:
    project: Project
    tiles: list[IndexTile] = field(default_factory=list)
    reports: list[IndexLink] = field(default_factory=list)
    checklists: list[IndexLink] = field(default_factory=list)
    files: list[IndexLink] = field(default_factory=list)


def build_index_tile(exported_capture: ExportedCapture, locale: Locale) -> IndexTile:
    capture, paths = exported_capture.capture, exported_capture.file_paths
    original_path = paths[Variant.ORIGINAL]
    return IndexTile(
        id=capture.id,
        area=capture.area,
        stage=capture.stage,
        before_capture_id=capture.before_capture_id,
        is_video=capture.kind == CaptureKind.VIDEO,
        is_internal=capture.is_internal,
        caption=exported_capture.caption,
        details=formats.format_capture_details(capture, locale),
        tags=exported_capture.tags,
        display_path=paths.get(Variant.ANNOTATED) or paths.get(Variant.JPEG) or original_path,
        original_path=original_path,
        audio_paths=exported_capture.audio_paths,
    )


def build_project_index_entry(export: ExportJob, index: ProjectIndex) -> ArchiveEntry:
    context = {
        "index": index,
        "facts": formats.format_claim_facts(index.project, formats.get_job_locale(export)),
        "sections": build_sections(index.tiles),
    }
    return _render_entry("exports/project_index.html", export, context)


def build_team_index_entry(export: ExportJob, project_links: Sequence[IndexLink]) -> ArchiveEntry:
    return _render_entry("exports/team_index.html", export, {"project_links": project_links})


def _render_entry(template: str, export: ExportJob, context: Mapping[str, Any]) -> ArchiveEntry:
    locale = formats.get_job_locale(export)
    shared_context = {
        "export": export,
        "export_date": dates.format_date(export.local_created_at.date(), "long", locale=locale),
        "excluded_captures": formats.format_excluded_captures(export),
    }
    html = render_to_string(template, {**shared_context, **context})
    return build_bytes_entry(INDEX_PATH, html.encode())
