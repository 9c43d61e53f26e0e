"""The work of an export job: stream a ZIP from the stored files back into storage."""

import tempfile
from collections.abc import Iterable, Iterator

from django.db.models import Sum
from django.utils.translation import ngettext

from documents.formats import get_job_locale
from documents.runner import JobResult, ProgressCallback
from exports import selectors
from exports.archive import ArchiveEntry, ArchivePaths, stream_archive
from exports.exclusions import build_excluded_rows, describe_pending_files
from exports.index_pages import INDEX_PATH, IndexLink, ProjectIndex, build_team_index_entry
from exports.index_tiles import TileSpool
from exports.inventory import Inventory
from exports.manifest import build_manifest_header
from exports.models import ExportJob, ExportScope, compute_expiry
from exports.naming import build_project_stem
from exports.pending_files import list_pending_files
from exports.project_entries import ProjectExporter
from exports.spreadsheet import Spreadsheet, build_spreadsheet_entry
from mediafiles.storage import build_key, get_file_size, save_chunks
from projects.models import Project

MANIFEST_PATH = "manifest.csv"
EXCLUDED_PATH = "excluded.csv"
MAX_RUNNING_PROGRESS = 0.99


def build_export_zip(export: ExportJob, report_progress: ProgressCallback) -> JobResult:
    _refresh_exclusions(export)
    captures = selectors.list_exported_captures(export=export)
    # The originals are nearly all of a ZIP, so their size is enough to estimate progress.
    estimated_bytes = captures.aggregate(total=Sum("size_bytes", default=1))["total"]

    with tempfile.TemporaryFile() as manifest_file:
        manifest = Spreadsheet(manifest_file, get_job_locale(export))
        inventory = Inventory(manifest, excluded_files=describe_pending_files(export))
        chunks = stream_archive(_iterate_entries(export, inventory))
        storage_key = save_chunks(
            build_key(f"teams/{export.team_id}/exports", ".zip"),
            _track_progress(chunks, estimated_bytes, report_progress),
        )
    return {
        "storage_key": storage_key,
        "size_bytes": get_file_size(storage_key),
        "capture_ids": inventory.capture_ids,
        "attachment_ids": inventory.attachment_ids,
        "capture_count": inventory.original_count,
        "missing_file_count": inventory.missing_file_count,
        "excluded_captures": export.excluded_captures,
        "excluded_files": export.excluded_files,
        "excluded_internal_count": export.excluded_internal_count,
        "expires_at": compute_expiry(),
    }


def _refresh_exclusions(export: ExportJob) -> None:
    """Account for uploads and edits that arrived while the job was queued."""
    captures = selectors.list_exported_captures(export=export)
    uploaded_ids = {
        str(capture.id) for capture in captures.filter(id__in=export.excluded_capture_ids)
    }
    export.excluded_captures = [
        capture for capture in export.excluded_captures if capture["id"] not in uploaded_ids
    ]
    export.excluded_files = list_pending_files(export=export, reported_files=export.excluded_files)
    export.excluded_internal_count = selectors.count_excluded_internal_captures(export=export)


def _iterate_entries(export: ExportJob, inventory: Inventory) -> Iterator[ArchiveEntry]:
    root_paths = ArchivePaths()
    for path in (INDEX_PATH, MANIFEST_PATH, EXCLUDED_PATH):
        root_paths.reserve_path([], path)
    inventory.manifest.write_row(build_manifest_header())
    # Read in one query, so that a capture that moves while the job runs is exported exactly once.
    capture_ids_by_project = selectors.group_capture_ids_by_project(export=export)

    project_links = []
    for project in selectors.list_exported_projects(export=export):
        name = build_project_stem(project)
        prefix = f"{root_paths.reserve_path([], name)}/" if export.scope == ExportScope.ALL else ""
        with tempfile.TemporaryFile() as tile_file:
            index = ProjectIndex(project, TileSpool(tile_file))
            exporter = ProjectExporter(
                export=export, index=index, prefix=prefix, inventory=inventory
            )
            yield from exporter.iterate_entries(capture_ids_by_project.pop(project.id, []))
        project_links.append(_build_project_link(project, prefix, len(index.tiles.references)))

    if export.scope == ExportScope.ALL:
        yield build_team_index_entry(export, project_links, inventory.excluded_files)
    if export.excluded_captures or inventory.excluded_files:
        rows = build_excluded_rows(export, inventory.excluded_files)
        yield build_spreadsheet_entry(EXCLUDED_PATH, rows, get_job_locale(export))
    yield inventory.manifest.build_entry(MANIFEST_PATH)


def _build_project_link(project: Project, prefix: str, capture_count: int) -> IndexLink:
    count_label = ngettext("%(count)d photo", "%(count)d photos", capture_count)
    details = filter(
        None, [project.address and project.name, count_label % {"count": capture_count}]
    )
    return IndexLink(project.address or project.name, prefix + INDEX_PATH, " · ".join(details))


def _track_progress(
    chunks: Iterable[bytes], estimated_bytes: int, report_progress: ProgressCallback
) -> Iterator[bytes]:
    written_bytes = 0
    for chunk in chunks:
        report_progress(min(written_bytes / estimated_bytes, MAX_RUNNING_PROGRESS))
        written_bytes += len(chunk)
        yield chunk
