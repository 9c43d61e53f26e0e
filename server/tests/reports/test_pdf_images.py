import pytest

from reports.pdf.images import get_photo_budget_bytes, write_photo_copy
from tests.mediafiles.samples import build_image, build_noise_image


def test_100_photos_fit_in_20_mb():
    assert 100 * get_photo_budget_bytes(100) < 20_000_000


def test_preview_within_the_budget_is_copied_unchanged(tmp_path):
    preview = build_image()

    copy = write_photo_copy(preview, output_path=tmp_path / "copy.jpg", budget_bytes=60_000)

    assert copy.path.read_bytes() == preview


def test_detailed_preview_is_reduced_to_the_budget(tmp_path):
    preview = build_noise_image(size=(800, 600))

    copy = write_photo_copy(preview, output_path=tmp_path / "copy.jpg", budget_bytes=60_000)

    assert copy.path.stat().st_size <= 60_000


def test_reduced_preview_keeps_its_aspect_ratio(tmp_path):
    preview = build_noise_image(size=(800, 600))

    copy = write_photo_copy(preview, output_path=tmp_path / "copy.jpg", budget_bytes=60_000)

    assert copy.width / copy.height == pytest.approx(4 / 3, rel=0.005)
