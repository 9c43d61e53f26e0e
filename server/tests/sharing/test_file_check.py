import pytest

from common.models import apply_changes
from tests.captures.factories import UploadedCaptureFactory

MATCH_MESSAGE = "This file is one of the originals"
MISMATCH_MESSAGE = "This file is not one of the originals"


@pytest.fixture
def check_sha256(client, link):
    return lambda sha256: client.get(f"/g/{link.slug}/check", {"sha256": sha256}).text


def test_original_matches(check_sha256, capture):
    assert MATCH_MESSAGE in check_sha256(capture.sha256)


def test_pasted_hash_matches_in_upper_case_with_spaces(check_sha256, capture):
    assert MATCH_MESSAGE in check_sha256(f" {capture.sha256.upper()}\n")


def test_unknown_hash_does_not_match(check_sha256, capture):
    assert MISMATCH_MESSAGE in check_sha256("0" * 64)


def test_original_of_another_project_does_not_match(check_sha256):
    assert MISMATCH_MESSAGE in check_sha256(UploadedCaptureFactory().sha256)


def test_internal_original_does_not_match(check_sha256, capture):
    apply_changes(capture, {"is_internal": True})

    assert MISMATCH_MESSAGE in check_sha256(capture.sha256)


def test_malformed_hash_gets_a_field_error_instead_of_a_result(check_sha256):
    page = check_sha256("abc")

    assert "A fingerprint has 64 characters" in page
    assert MISMATCH_MESSAGE not in page
