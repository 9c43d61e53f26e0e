from captions.models import VoiceCaption
from captures.models import MAX_CAPTION_LENGTH, Capture
from common.models import apply_changes


def refresh_capture_caption(*, capture: Capture, added_text: str = "") -> None:
    """Set the caption to its transcripts, one a line, unless a person typed it.

    A transcript that a person cleared from the caption does not return.
    """
    if capture.is_caption_typed:
        return
    included_texts = {*capture.caption.splitlines(), added_text}
    texts = VoiceCaption.objects.filter(capture=capture).values_list("text", flat=True)
    lines = dict.fromkeys(text for text in texts if text and text in included_texts)
    apply_changes(capture, {"caption": "\n".join(lines)[:MAX_CAPTION_LENGTH]})
