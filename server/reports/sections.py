"""Groups captures by area and stage, and puts before and after photos together."""

from django.utils.translation import pgettext_lazy

STAGE_LABELS = {
    "before": pgettext_lazy("job stage", "Before"),
    "during": pgettext_lazy("job stage", "During"),
    "after": pgettext_lazy("job stage", "After"),
}
