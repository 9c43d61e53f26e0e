from typing import Any


class ApiError(Exception):
    """An error reply. The app translates `code`; `message` is for developers."""

    def __init__(
        self,
        code: str,
        message: str,
        *,
        status_code: int = 400,
        extra: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
        self.status_code = status_code
        self.extra = extra or {}
        self.headers = headers or {}

    def __str__(self) -> str:
        return f"{self.code}: {self.message}"

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, **self.extra}


class InvalidFieldError(ApiError):
    def __init__(self, field_name: str, field_code: str, message: str) -> None:
        super().__init__("validation_error", message, extra={"fields": {field_name: [field_code]}})
