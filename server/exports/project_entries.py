"""Lists the ZIP entries of one project, lazily, so that only a batch of rows is in memory."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import chain

from django.utils.translation import gettext

from attachments.selectors import list_uploaded_attachments
from captures.models import Capture
from captures.variants import Variant
from checklists.results import list_item_results
from checklists.selectors import get_display_caption, get_item_titles, list_checklists
from common.filenames import sanitize_file_name
from documents.formats import format_checklist_progress, get_job_locale
from exports import selectors
from exports.archive import ArchiveEntry, ArchivePaths, build_stored_entry
from exports.capture_files import build_capture_entries
from exports.checklist_rows import build_checklist_rows
from exports.index_pages import IndexLink, ProjectIndex, build_index_tile, build_project_index_entry
from exports.manifest import ExportedCapture, build_manifest_row
from exports.models import ExportJob
from exports.naming import split_file_name
from exports.spreadsheet import Spreadsheet, build_spreadsheet_entry
from mediafiles.media_info import get_extension
from projects.models import Project
from tags.selectors import get_tag_names_by_id, list_capture_tag_names

CAPTURE_BATCH_SIZE = 200


class ProjectExporter:
    def __init__(
        self, *, export: ExportJob, project: Project, prefix: str, manifest: Spreadsheet
    ) -> None:
        """`prefix` is the project's directory with a trailing slash, or '' for the ZIP's root."""
        self._export = export
        self._project = project
        self._prefix = prefix
        self._manifest = manifest
        self._locale = get_job_locale(export)
        self._paths = ArchivePaths()
        self._index = ProjectIndex(project)
        self._item_titles = get_item_titles(project_id=project.id)
        self._tag_names_by_id = get_tag_names_by_id(team_id=project.team_id)

    @property
    def capture_count(self) -> int:
        return len(self._index.tiles)

    def iterate_entries(self) -> Iterator[ArchiveEntry]:
        """Yield the project's files and then its index page, adding its rows to the manifest."""
        for entry in chain(
            self._iterate_captures(),
            self._iterate_reports(),
            self._iterate_checklists(),
            self._iterate_files(),
        ):
            yield self._add_prefix(entry)
        yield self._add_prefix(build_project_index_entry(self._export, self._index))

    def _add_prefix(self, entry: ArchiveEntry) -> ArchiveEntry:
        return replace(entry, path=self._prefix + entry.path)

    def _iterate_captures(self) -> Iterator[ArchiveEntry]:
        captures = (
            selectors.list_exported_captures(export=self._export)
            .filter(project=self._project)
            .select_related("author", "annotation")
            .prefetch_related("voice_captions", "capture_tags")
            .defer("annotation__layer")
            .order_by("taken_at", "id")
        )
        for capture in captures.iterator(CAPTURE_BATCH_SIZE):
            yield from self._add_capture(capture)

    def _add_capture(self, capture: Capture) -> list[ArchiveEntry]:
        caption = get_display_caption(capture, self._item_titles)
        file_entries = build_capture_entries(
            capture, caption=caption, paths=self._paths, parent_directories=[gettext("Photos")]
        )
        audio_entries = list(self._iterate_audio(capture, file_entries[Variant.ORIGINAL].path))
        exported_capture = ExportedCapture(
            capture=capture,
            project=self._project,
            project_prefix=self._prefix,
            caption=caption,
            tags=list_capture_tag_names(capture=capture, names_by_id=self._tag_names_by_id),
            file_paths={variant: entry.path for variant, entry in file_entries.items()},
            audio_paths=[entry.path for entry in audio_entries],
        )
        self._manifest.write_row(build_manifest_row(exported_capture))
        self._index.tiles.append(build_index_tile(exported_capture, self._locale))
        return [*file_entries.values(), *audio_entries]

    def _iterate_audio(self, capture: Capture, original_path: str) -> Iterator[ArchiveEntry]:
        base_path = original_path.removesuffix(get_extension(capture.content_type))
        stem = gettext("%(name)s (voice)") % {"name": base_path}
        for audio in capture.voice_captions.all():
            if audio.is_uploaded:
                path = self._paths.reserve_path([], stem, get_extension(audio.content_type))
                yield build_stored_entry(path, audio.storage_key, audio.size_bytes)

    def _iterate_reports(self) -> Iterator[ArchiveEntry]:
        reports = selectors.list_exported_reports(export=self._export)
        for report in reports.filter(project=self._project):
            stem = sanitize_file_name(f"{report.local_created_at:%Y-%m-%d} {report.title}")
            path = self._paths.reserve_path([gettext("Reports")], stem, ".pdf")
            self._index.reports.append(IndexLink(report.title, path, "PDF"))
            yield build_stored_entry(path, report.storage_key, report.size_bytes)

    def _iterate_checklists(self) -> Iterator[ArchiveEntry]:
        capture_paths = {tile.id: tile.original_path for tile in self._index.tiles}
        for checklist in list_checklists(team_id=self._export.team_id, project_id=self._project.id):
            results = list_item_results(checklist)
            stem = sanitize_file_name(checklist.name)
            path = self._paths.reserve_path([gettext("Checklists")], stem, ".csv")
            self._index.checklists.append(
                IndexLink(checklist.name, path, format_checklist_progress(results))
            )
            rows = build_checklist_rows(results, capture_paths)
            yield build_spreadsheet_entry(path, rows, self._locale)

    def _iterate_files(self) -> Iterator[ArchiveEntry]:
        attachments = list_uploaded_attachments(team_id=self._export.team_id)
        for attachment in attachments.filter(project=self._project).order_by("created_at"):
            path = self._paths.reserve_path([gettext("Files")], *split_file_name(attachment.name))
            self._index.files.append(IndexLink(attachment.name, path))
            yield build_stored_entry(path, attachment.storage_key, attachment.size_bytes)
