"""The index.html pages. They open from a disk, with no script and no network."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import IO, Any

from django.template.loader import get_template, render_to_string

from documents import formats
from documents.sections import build_sections
from exports.archive import ArchiveEntry, build_bytes_entry
from exports.exclusions import ExcludedFile
from exports.index_tiles import TileSpool
from exports.models import ExportJob
from projects.models import Project

INDEX_PATH = "index.html"
# project_index.html has one in each section. Escaping keeps it out of user text.
TILES_MARKER = "<!-- tiles -->"


@dataclass(frozen=True)
class IndexLink:
    label: str
    path: str
    detail: str = ""


@dataclass
class ProjectIndex:
    project: Project
    tiles: TileSpool
    reports: list[IndexLink] = field(default_factory=list)
    checklists: list[IndexLink] = field(default_factory=list)
    files: list[IndexLink] = field(default_factory=list)


def write_project_index(
    export: ExportJob,
    index: ProjectIndex,
    excluded_files: Sequence[ExcludedFile],
    output_file: IO[bytes],
) -> None:
    """Render one group of tiles at a time, since a whole page takes kilobytes for each capture."""
    sections = build_sections(index.tiles.references)
    context = {
        "index": index,
        "facts": formats.format_claim_facts(index.project, formats.get_job_locale(export)),
        "sections": sections,
        "excluded_files": excluded_files,
    }
    page = _render_page("exports/project_index.html", export, context)
    *section_starts, page_end = page.split(TILES_MARKER)
    group_template = get_template("exports/partials/tile_group.html")
    for section_start, section in zip(section_starts, sections, strict=True):
        output_file.write(section_start.encode())
        for group in section.groups:
            tiles = [index.tiles.read_tile(reference) for reference in group]
            output_file.write(group_template.render({"tiles": tiles}).encode())
    output_file.write(page_end.encode())


def build_team_index_entry(
    export: ExportJob, project_links: Sequence[IndexLink], excluded_files: Sequence[ExcludedFile]
) -> ArchiveEntry:
    context = {"project_links": project_links, "excluded_files": excluded_files}
    page = _render_page("exports/team_index.html", export, context)
    return build_bytes_entry(INDEX_PATH, page.encode())


def _render_page(template: str, export: ExportJob, context: Mapping[str, Any]) -> str:
    locale = formats.get_job_locale(export)
    shared_context = {
        "export": export,
        "export_date": formats.format_long_date(export.local_created_at.date(), locale),
        "excluded_captures": formats.format_excluded_captures(export),
    }
    return render_to_string(template, {**shared_context, **context})
