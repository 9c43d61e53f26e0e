import pytest

from reports.pdf.fonts import REGULAR_FONT, split_font_runs
from reports.pdf.text import measure_text, truncate_text, wrap_text
from reports.pdf.theme import BODY_STYLE


@pytest.mark.parametrize(
    ("text", "expected_font"),
    [("Façade Ñ œ", REGULAR_FONT), ("👍", "NotoEmoji"), ("✓", "NotoEmoji")],
)
def test_text_uses_the_first_font_that_has_it(text, expected_font):
    runs = split_font_runs(text, REGULAR_FONT)

    assert [run.font.fontName for run in runs] == [expected_font]


def test_character_in_no_font_is_drawn_as_a_replacement():
    [run] = split_font_runs("漢", REGULAR_FONT)

    assert run.glyphs == "\ufffd"


@pytest.mark.parametrize("text", ["water stain " * 20, "W" * 200, "👍" * 50])
def test_no_wrapped_line_exceeds_the_width(text):
    lines = wrap_text(text, BODY_STYLE, 100)

    assert max(measure_text(line, BODY_STYLE) for line in lines) <= 100


def test_wrapping_keeps_line_breaks():
    assert wrap_text("Ridge\r\n\r\nValley", BODY_STYLE, 500) == ["Ridge", "Valley"]


def test_wrapping_composes_accents():
    assert wrap_text("Fac\u0327ade", BODY_STYLE, 500) == ["Façade"]


def test_truncated_text_ends_with_an_ellipsis():
    assert truncate_text("North slope above the garage", BODY_STYLE, 70) == "North slope…"
