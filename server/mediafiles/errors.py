from common.errors import ApiError


class RefusedFileError(ApiError):
    """The content of a file is unacceptable, so sending the same bytes again cannot succeed."""


class InvalidMediaError(RefusedFileError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_media", message, status_code=422)


class TooLargeError(RefusedFileError):
    def __init__(self, message: str) -> None:
        super().__init__("too_large", message, status_code=413)


class RangeMismatchError(ApiError):
    def __init__(self, *, start: int, received_bytes: int) -> None:
        super().__init__(
            "range_mismatch",
            f"Content-Range start {start} is beyond receivedBytes {received_bytes}",
            status_code=409,
            extra={"received_bytes": received_bytes},
        )


def check_limit(name: str, value: float, limit: int) -> None:
    if value > limit:
        raise TooLargeError(f"{name} {value} exceeds the limit of {limit}")


def check_declared_size(size_bytes: int, max_size_bytes: int) -> None:
    if size_bytes == 0:
        raise ApiError("empty_file", "sizeBytes is 0", status_code=422)
    check_limit("sizeBytes", size_bytes, max_size_bytes)
