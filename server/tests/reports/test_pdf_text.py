import pytest

from reports.pdf.fonts import REGULAR_FONT
from reports.pdf.runs import split_runs
from reports.pdf.text import measure_text, truncate_text, wrap_text
from reports.pdf.theme import BODY_STYLE

MISSING_GLYPH_ID = 0


@pytest.mark.parametrize(
    ("text", "expected_font"),
    [("Façade Ñ œ", REGULAR_FONT), ("👍", "NotoEmoji"), ("✓", "NotoEmoji")],
)
def test_text_uses_the_first_font_that_has_it(text, expected_font):
    runs = split_runs(text, REGULAR_FONT)

    assert [run.font.fontName for run in runs] == [expected_font]


def test_character_in_no_font_is_drawn_as_a_replacement():
    [run] = split_runs("\N{EGYPTIAN HIEROGLYPH A001}", REGULAR_FONT)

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


@pytest.mark.parametrize("word", ["屋顶", "屋頂", "やね", "누수", "تسرب", "נזילה", "रिसाव", "รั่ว"])
def test_word_of_another_script_has_all_its_glyphs(word):
    [run] = split_runs(word, REGULAR_FONT)

    assert MISSING_GLYPH_ID not in [glyph.id for glyph in run.shape_text().glyphs]


def test_arabic_letter_takes_its_initial_medial_and_final_form():
    [run] = split_runs("ععع", REGULAR_FONT)

    assert len({glyph.id for glyph in run.shape_text().glyphs}) == 3


def test_right_to_left_line_has_its_first_word_on_the_right():
    runs = split_runs("גג 12 צפון", REGULAR_FONT)

    assert [run.text for run in runs] == ["צפון", " 12 ", "גג"]


@pytest.mark.parametrize("word", ["سَقْفٌ", "שָׁלוֹם", "می\u200cشود", "١٢٣"])
def test_marks_joiners_and_digits_keep_their_reading_order(word):
    assert [run.text for run in split_runs(word, REGULAR_FONT)] == [word]


def test_wrapped_line_keeps_the_direction_of_its_paragraph():
    _, second_line = wrap_text("נזילהנזילה PVC גג", BODY_STYLE, 50)

    assert split_runs(second_line, REGULAR_FONT)[0].text == "גג"


def test_right_to_left_name_leaves_the_next_field_in_order():
    runs = split_runs("محمد · 41.8, -87.6", REGULAR_FONT)

    assert runs[-1].text == " · 41.8, -87.6"
