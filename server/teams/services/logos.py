import hashlib
import io
from typing import IO
from uuid import UUID, uuid4

from PIL import Image

from changes.services import lock_team
from common.database import release_connection
from common.errors import ApiError
from mediafiles.colors import convert_to_rgb, convert_to_srgb
from mediafiles.deletion import schedule_file_deletion
from mediafiles.errors import check_limit
from mediafiles.images import (
    MAX_REQUEST_PIXEL_COUNT,
    TRANSPOSITIONS,
    get_orientation,
    open_image,
)
from mediafiles.storage import build_key, save_bytes
from mediafiles.upload_headers import UploadHeaders
from teams.models import Team
from teams.services.teams import update_team

MAX_LOGO_BYTES = 10 * 1000 * 1000
STORED_SIZE_PX = (1024, 1024)


def replace_logo(*, team_id: UUID, headers: UploadHeaders, body: IO[bytes]) -> Team:
    """Store the image as an upright sRGB PNG, which browsers, phones and PDFs can all show."""
    check_limit("Logo size in bytes", headers.total_bytes, MAX_LOGO_BYTES)
    content = body.read()
    if hashlib.md5(content, usedforsecurity=False).hexdigest() != headers.md5:
        raise ApiError("checksum_mismatch", "X-Content-MD5 is not the body's MD5", status_code=422)
    release_connection()
    logo_key = save_bytes(build_key(f"teams/{team_id}/logos", ".png"), _convert_to_png(content))
    return _set_logo(team_id, logo_id=uuid4(), logo_key=logo_key)


def delete_logo(*, team_id: UUID) -> Team:
    return _set_logo(team_id, logo_id=None, logo_key="")


def _set_logo(team_id: UUID, *, logo_id: UUID | None, logo_key: str) -> Team:
    with lock_team(team_id):
        schedule_file_deletion([Team.objects.get(id=team_id).logo_key])
        return update_team(team_id=team_id, fields={"logo_id": logo_id, "logo_key": logo_key})


def _convert_to_png(content: bytes) -> bytes:
    with open_image(io.BytesIO(content)) as source:
        source.draft(None, STORED_SIZE_PX)
        check_limit("Logo pixel count", source.width * source.height, MAX_REQUEST_PIXEL_COUNT)
        transposition = TRANSPOSITIONS.get(get_orientation(source))
        logo = _convert_colors(source)
    logo.thumbnail(STORED_SIZE_PX, Image.Resampling.LANCZOS)
    if transposition is not None:
        logo = logo.transpose(transposition)
    output = io.BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def _convert_colors(source: Image.Image) -> Image.Image:
    if not source.has_transparency_data:
        return convert_to_srgb(convert_to_rgb(source))
    rgba_source = source.convert("RGBA")
    logo = convert_to_srgb(rgba_source)
    logo.putalpha(rgba_source.getchannel("A"))
    return logo
