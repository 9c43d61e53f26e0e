"""Readable names for a capture's files and directories inside a ZIP."""

import re
import textwrap
from datetime import datetime

from common.filenames import sanitize_file_name
from documents.sections import STAGE_LABELS
from projects.models import Project

# Together these keep a path near 170 characters. Windows Explorer refuses 260, which
# includes the directory that the ZIP is extracted into.
PROJECT_NAME_MAX_LENGTH = 40
AREA_NAME_MAX_LENGTH = 30
CAPTION_MAX_LENGTH = 36

EXTENSION_PATTERN = re.compile(r"\.[A-Za-z0-9]{1,10}\Z")


def build_capture_stem(*, site_time: datetime, caption: str) -> str:
    """Return a stem that sorts by time, such as `2027-01-08 09.12.05 Water stain on ceiling`."""
    first_line = "".join(textwrap.wrap(caption, CAPTION_MAX_LENGTH)[:1])
    return sanitize_file_name(f"{site_time:%Y-%m-%d %H.%M.%S} {first_line.rstrip(',;')}")


def build_project_stem(project: Project) -> str:
    """Return, for example, `12 Oak St - Hartley re-roof`. The app titles a project by address."""
    street = project.address.partition(",")[0]
    name = project.name if street in project.name else f"{street} - {project.name}"
    return sanitize_file_name(name, max_length=PROJECT_NAME_MAX_LENGTH)


def build_section_directories(*, area: str, stage: str | None) -> list[str]:
    """Return, for example, `["Kitchen", "1 Before"]`. The number keeps stages in work order."""
    directories = []
    if area:
        directories.append(sanitize_file_name(area, max_length=AREA_NAME_MAX_LENGTH))
    if stage:
        stage_number = list(STAGE_LABELS).index(stage) + 1
        directories.append(f"{stage_number} {STAGE_LABELS[stage]}")
    return directories


def split_file_name(name: str) -> tuple[str, str]:
    """Return the sanitized stem of a user's file name, and its extension or ''."""
    match = EXTENSION_PATTERN.search(name)
    extension = match.group() if match else ""
    return sanitize_file_name(name.removesuffix(extension)), extension
