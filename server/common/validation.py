from typing import Any

from rest_framework.serializers import Serializer


def parse_input(
    serializer_class: type[Serializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated fields of a request body or query, or raise ValidationError."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
