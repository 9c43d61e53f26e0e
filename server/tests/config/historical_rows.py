"""Fills every table of a past schema version, which the current factories can't."""

from itertools import count
from uuid import uuid4

from django.utils import timezone

sequence = count(1)

VALUE_BUILDERS = {
    "ArrayField": list,
    "BooleanField": bool,
    "DateField": timezone.localdate,
    "DateTimeField": timezone.now,
    "JSONField": dict,
    "SearchVectorField": str,
    "TextField": lambda: str(next(sequence)),
    "UUIDField": uuid4,
}
# Values that a check constraint requires.
FIELD_VALUES = {
    "checklists.ChecklistItem": {"type": "scan"},
    "exports.ExportJob": {"scope": "all"},
    "teams.Invite": {"role": "member"},
}


def build_value(field, rows_by_model):
    if field.is_relation:
        return get_or_create_row(field.related_model, rows_by_model)
    if field.choices:
        return field.choices[0][0]
    if field.get_internal_type() == "CharField":
        return str(next(sequence))[: field.max_length]
    return VALUE_BUILDERS.get(field.get_internal_type(), lambda: next(sequence))()


def get_or_create_row(model, rows_by_model):
    if model not in rows_by_model:
        values = {
            field.name: build_value(field, rows_by_model)
            for field in model._meta.concrete_fields
            if not (field.null or field.has_default() or field.db_returning)
        }
        values |= FIELD_VALUES.get(model._meta.label, {})
        rows_by_model[model] = model._base_manager.create(**values)
    return rows_by_model[model]


def populate_tables(historical_apps, app_labels):
    """Adds a row to each table of `app_labels`, and returns the rows."""
    rows_by_model = {}
    return [
        get_or_create_row(model, rows_by_model)
        for model in historical_apps.get_models()
        if model._meta.app_label in app_labels
    ]
