import pytest
from hypothesis import given, settings, strategies
from pathvalidate import is_valid_filename

from common.filenames import sanitize_file_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("<script>", "script"),
        ("=1+1", "1+1"),
        ("../x", "x"),
        ("Unit 4/B", "Unit 4-B"),
        ("CON", "CON_"),
        (".CON", "CON_"),
        ("12 Oak St.", "12 Oak St"),
        ('Façade "A" & Ñ 👍', "Façade A & Ñ 👍"),
        ("photo\u202egpj.exe", "photogpj.exe"),
        ("..", "_"),
    ],
)
def test_text_becomes_a_readable_name(text, expected_name):
    assert sanitize_file_name(text) == expected_name


@settings(deadline=None, derandomize=True)
@given(strategies.text())
def test_any_text_becomes_a_name_that_windows_accepts(text):
    assert is_valid_filename(sanitize_file_name(text), platform="windows")
