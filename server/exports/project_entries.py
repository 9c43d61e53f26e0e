"""Lists the ZIP entries of one project, lazily, so that only a batch of rows is in memory."""

import tempfile
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import chain
from uuid import UUID

from django.utils.translation import gettext

from attachments.selectors import list_uploaded_attachments
from captures.models import Capture
from captures.variants import Variant
from checklists.results import group_item_results
from checklists.selectors import get_display_caption, get_item_titles, list_checklists
from common.filenames import sanitize_file_name
from documents.formats import format_checklist_progress, get_job_locale
from documents.models import JobState
from exports import selectors
from exports.archive import (
    ArchiveEntry,
    ArchivePaths,
    StoredFile,
    build_written_entry,
    find_stored_entry,
)
from exports.capture_files import reserve_capture_files
from exports.checklist_rows import build_checklist_rows
from exports.exclusions import ExcludedFile, ExclusionReason
from exports.index_pages import INDEX_PATH, IndexLink, ProjectIndex, write_project_index
from exports.inventory import Inventory
from exports.manifest import ExportedCapture, build_manifest_row
from exports.models import ExportJob
from exports.naming import split_file_name
from exports.spreadsheet import build_spreadsheet_entry
from mediafiles.media_info import get_extension
from tags.selectors import get_tag_names_by_id, list_capture_tag_names

CAPTURE_BATCH_SIZE = 200


class ProjectExporter:
    def __init__(
        self, *, export: ExportJob, index: ProjectIndex, prefix: str, inventory: Inventory
    ) -> None:
        """`prefix` is the project's directory with a trailing slash, or '' for the ZIP's root."""
        self._export = export
        self._index = index
        self._project = index.project
        self._prefix = prefix
        self._inventory = inventory
        self._locale = get_job_locale(export)
        self._paths = ArchivePaths()
        self._item_photo_paths: dict[UUID, str] = {}
        self._item_titles = get_item_titles(project_id=index.project.id)
        self._tag_names_by_id = get_tag_names_by_id(team_id=export.team_id)

    def iterate_entries(self, capture_ids: Sequence[UUID]) -> Iterator[ArchiveEntry]:
        """Yield the project's files and then its index page, adding them to the inventory."""
        for entry in chain(
            self._iterate_captures(capture_ids),
            self._iterate_reports(),
            self._iterate_checklists(),
            self._iterate_attachments(),
            self._iterate_index_page(),
        ):
            yield replace(entry, path=self._prefix + entry.path)

    def _iterate_captures(self, capture_ids: Sequence[UUID]) -> Iterator[ArchiveEntry]:
        captures = (
            selectors.list_exported_captures(export=self._export)
            .select_related("author", "annotation")
            .prefetch_related("voice_captions", "capture_tags")
            .defer("annotation__layer")
            .order_by("taken_at", "id")
        )
        for start in range(0, len(capture_ids), CAPTURE_BATCH_SIZE):
            for capture in captures.filter(id__in=capture_ids[start : start + CAPTURE_BATCH_SIZE]):
                yield from self._add_capture(capture)

    def _add_capture(self, capture: Capture) -> list[ArchiveEntry]:
        caption = get_display_caption(capture, self._item_titles)
        files = reserve_capture_files(
            capture, caption=caption, paths=self._paths, parent_directories=[gettext("Photos")]
        )
        entries = {
            variant: entry for variant, file in files.items() if (entry := self._find_entry(file))
        }
        audio_entries = list(self._iterate_audio(capture, files[Variant.ORIGINAL].path))
        self._record_capture(
            ExportedCapture(
                capture=capture,
                project=self._project,
                project_prefix=self._prefix,
                caption=caption,
                tags=list_capture_tag_names(capture=capture, names_by_id=self._tag_names_by_id),
                file_paths={variant: entry.path for variant, entry in entries.items()},
                audio_paths=[entry.path for entry in audio_entries],
            )
        )
        return [*entries.values(), *audio_entries]

    def _record_capture(self, exported_capture: ExportedCapture) -> None:
        """A capture whose original is missing keeps its manifest row, which has its SHA-256."""
        capture = exported_capture.capture
        self._inventory.manifest.write_row(build_manifest_row(exported_capture))
        self._inventory.capture_ids.append(capture.id)
        if original_path := exported_capture.file_paths.get(Variant.ORIGINAL):
            self._inventory.original_count += 1
            self._index.tiles.add_capture(exported_capture, self._locale)
            if capture.checklist_item_id:
                self._item_photo_paths[capture.id] = original_path

    def _iterate_audio(self, capture: Capture, original_path: str) -> Iterator[ArchiveEntry]:
        base_path = original_path.removesuffix(get_extension(capture.content_type))
        stem = gettext("%(name)s (voice)") % {"name": base_path}
        for audio in capture.voice_captions.all():
            if audio.is_uploaded:
                path = self._paths.reserve_path([], stem, get_extension(audio.content_type))
                if entry := self._find_entry(StoredFile(path, audio.storage_key)):
                    yield entry

    def _iterate_reports(self) -> Iterator[ArchiveEntry]:
        for report in self._project.reports.filter(state=JobState.READY).order_by("created_at"):
            stem = sanitize_file_name(f"{report.local_created_at:%Y-%m-%d} {report.title}")
            path = self._paths.reserve_path([gettext("Reports")], stem, ".pdf")
            if not selectors.is_report_exportable(export=self._export, report=report):
                self._exclude_file(path, ExclusionReason.OUTDATED)
            elif entry := self._find_entry(StoredFile(path, report.storage_key)):
                self._index.reports.append(IndexLink(report.title, path, "PDF"))
                yield entry

    def _iterate_checklists(self) -> Iterator[ArchiveEntry]:
        checklists = list_checklists(team_id=self._export.team_id, project_id=self._project.id)
        for checklist, results in group_item_results(checklists).items():
            stem = sanitize_file_name(checklist.name)
            path = self._paths.reserve_path([gettext("Checklists")], stem, ".csv")
            progress = format_checklist_progress(results)
            self._index.checklists.append(IndexLink(checklist.name, path, progress))
            rows = build_checklist_rows(results, self._item_photo_paths)
            yield build_spreadsheet_entry(path, rows, self._locale)

    def _iterate_attachments(self) -> Iterator[ArchiveEntry]:
        attachments = list_uploaded_attachments(team_id=self._export.team_id)
        for attachment in attachments.filter(project=self._project).order_by("created_at"):
            path = self._paths.reserve_path([gettext("Files")], *split_file_name(attachment.name))
            if entry := self._find_entry(StoredFile(path, attachment.storage_key)):
                self._index.files.append(IndexLink(attachment.name, path))
                self._inventory.attachment_ids.append(attachment.id)
                yield entry

    def _iterate_index_page(self) -> Iterator[ArchiveEntry]:
        excluded_files = self._inventory.excluded_files
        with tempfile.TemporaryFile() as page_file:
            write_project_index(self._export, self._index, excluded_files, page_file)
            yield build_written_entry(INDEX_PATH, page_file)

    def _find_entry(self, file: StoredFile) -> ArchiveEntry | None:
        entry = find_stored_entry(file)
        if entry is None:
            self._exclude_file(file.path, ExclusionReason.MISSING)
        return entry

    def _exclude_file(self, path: str, reason: ExclusionReason) -> None:
        self._inventory.excluded_files.append(ExcludedFile(self._prefix + path, reason))
