"""The work of an export job: stream a ZIP from the stored files back into storage."""

import tempfile
from collections.abc import Iterable, Iterator

from django.db.models import Sum
from django.utils.translation import ngettext

from documents.formats import get_job_locale
from documents.runner import JobResult, ProgressCallback
from exports import selectors
from exports.archive import ArchiveEntry, ArchivePaths, stream_archive
from exports.index_pages import INDEX_PATH, IndexLink, build_team_index_entry
from exports.manifest import build_excluded_rows, build_manifest_header
from exports.models import ExportJob, ExportScope, compute_expiry
from exports.naming import build_project_stem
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
        chunks = stream_archive(_iterate_entries(export, manifest))
        storage_key = save_chunks(
            build_key(f"teams/{export.team_id}/exports", ".zip"),
            _track_progress(chunks, estimated_bytes, report_progress),
        )
    return {
        "storage_key": storage_key,
        "size_bytes": get_file_size(storage_key),
        # The first row is the header.
        "capture_count": manifest.row_count - 1,
        "excluded_captures": export.excluded_captures,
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
    export.excluded_internal_count = selectors.count_excluded_internal_captures(export=export)


def _iterate_entries(export: ExportJob, manifest: Spreadsheet) -> Iterator[ArchiveEntry]:
    root_paths = ArchivePaths()
    for path in (INDEX_PATH, MANIFEST_PATH, EXCLUDED_PATH):
        root_paths.reserve_path([], path)
    manifest.write_row(build_manifest_header())

    project_links = []
    for project in selectors.list_exported_projects(export=export):
        name = build_project_stem(project)
        prefix = f"{root_paths.reserve_path([], name)}/" if export.scope == ExportScope.ALL else ""
        exporter = ProjectExporter(export=export, project=project, prefix=prefix, manifest=manifest)
        yield from exporter.iterate_entries()
        project_links.append(_build_project_link(project, prefix, exporter.capture_count))

    if export.scope == ExportScope.ALL:
        yield build_team_index_entry(export, project_links)
    if export.excluded_captures:
        rows = build_excluded_rows(export)
        yield build_spreadsheet_entry(EXCLUDED_PATH, rows, get_job_locale(export))
    yield manifest.build_entry(MANIFEST_PATH)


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
