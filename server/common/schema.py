"""Adds the conventions that all routes share to the OpenAPI document."""

import re
from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from common.renderers import camelize_name


class ErrorSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named `fields` would hide Serializer.fields.
        field_codes = serializers.ListField(child=serializers.CharField())
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=field_codes, required=False),
        }


class ApiSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        if not getattr(self.view, self.method.lower()).__doc__:
            # The fallback description is the docstring of the view's base class.
            operation.pop("description", None)
        error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
        operation["responses"]["default"] = {
            "description": "Error",
            "content": {"application/json": {"schema": error_schema}},
        }
        return operation


def camelize_path_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    for operations in result["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "path":
                    parameter["name"] = camelize_name(parameter["name"])
    result["paths"] = {
        re.sub(r"(?<={)\w+", lambda match: camelize_name(match[0]), path): operations
        for path, operations in result["paths"].items()
    }
    return result
