from django.core.handlers.asgi import ASGIRequest


class Utf8Request(ASGIRequest):
    @property
    def encoding(self) -> str | None:
        return "utf-8"

    @encoding.setter
    def encoding(self, value: str | None) -> None:
        """Ignore the charset of Content-Type, where Django accepts any codec, even zlib."""
