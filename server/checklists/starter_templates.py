from django.utils.translation import gettext_lazy as _

from checklists.models import ChecklistItemType, ChecklistTemplate
from teams.models import Team

PHOTO = ChecklistItemType.PHOTO
SCAN = ChecklistItemType.SCAN
CHECK = ChecklistItemType.CHECK

STARTER_TEMPLATES = [
    (
        _("Roof inspection"),
        [
            (PHOTO, _("Front of the house")),
            (PHOTO, _("House number")),
            (CHECK, _("Ladder tied off")),
            (PHOTO, _("Each roof slope")),
            (PHOTO, _("Damage, close up")),
            (PHOTO, _("Ridge and valleys")),
            (PHOTO, _("Chimney flashing")),
            (PHOTO, _("Vents and pipe boots")),
            (PHOTO, _("Gutters and downspouts")),
            (PHOTO, _("Attic underside")),
            (SCAN, _("Shingle bundle barcode")),
        ],
    ),
    (
        _("Water damage"),
        [
            (PHOTO, _("Front of the house")),
            (CHECK, _("Water shut off")),
            (CHECK, _("Power is safe in wet areas")),
            (PHOTO, _("Source of the leak")),
            (PHOTO, _("Each affected room")),
            (PHOTO, _("Water line on the walls")),
            (PHOTO, _("Moisture meter readings")),
            (PHOTO, _("Damaged belongings")),
            (PHOTO, _("Drying equipment in place")),
            (SCAN, _("Dehumidifier serial number")),
        ],
    ),
    (
        _("Equipment service"),
        [
            (PHOTO, _("Unit before service")),
            (PHOTO, _("Data plate")),
            (SCAN, _("Serial number")),
            (CHECK, _("Power off and locked out")),
            (PHOTO, _("Worn or failed parts")),
            (SCAN, _("Replacement part barcode")),
            (CHECK, _("Test run passed")),
            (PHOTO, _("Unit after service")),
        ],
    ),
    (
        _("Job close-out"),
        [
            (PHOTO, _("Finished work, wide view")),
            (PHOTO, _("Finished work, close up")),
            (PHOTO, _("Site cleaned up")),
            (CHECK, _("Tools and leftover materials removed")),
            (PHOTO, _("Permit or inspection card")),
            (CHECK, _("Walk-through with the customer")),
            (CHECK, _("Warranty and manuals handed over")),
        ],
    ),
]


def build_starter_templates(team: Team) -> list[ChecklistTemplate]:
    """Return unsaved templates in the active language."""
    return [
        ChecklistTemplate(
            team=team,
            name=str(name),
            items=[
                {"title": str(title), "type": item_type.value, "order": order}
                for order, (item_type, title) in enumerate(items)
            ],
        )
        for name, items in STARTER_TEMPLATES
    ]
