from abc import ABC, abstractmethod
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mediafiles.models import UploadedFile
from mediafiles.serializers import AcknowledgementSerializer, serialize_acknowledgement
from mediafiles.storage import iterate_blocks
from mediafiles.upload_headers import parse_upload_headers
from mediafiles.uploads import receive_upload

FILE_RESPONSES = {
    (200, "*/*"): OpenApiTypes.BINARY,
    (206, "*/*"): OpenApiResponse(OpenApiTypes.BINARY, "The bytes that Range names"),
    304: OpenApiResponse(description="If-None-Match names the current ETag"),
    416: OpenApiResponse(description="Range starts beyond the end of the file"),
}
UPLOAD_HEADERS = [
    OpenApiParameter(
        "X-Content-MD5",
        location=OpenApiParameter.HEADER,
        required=True,
        description="Hexadecimal MD5 of this request's body",
    ),
    OpenApiParameter(
        "Content-Range",
        location=OpenApiParameter.HEADER,
        description="`bytes START-END/TOTAL`, if the body is a part of the file",
    ),
]


# Subclasses also inherit TeamView, which authorizes the request.
class FileUploadView(APIView, ABC):
    @abstractmethod
    def get_upload_record(self, request: Request) -> UploadedFile:
        """Return the record in the path, or raise if the requester may not upload its file."""

    @extend_schema(
        parameters=UPLOAD_HEADERS,
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses=AcknowledgementSerializer,
    )
    def put(self, request: Request, **kwargs: UUID) -> Response:
        """Upload the file, or a part of it. Bytes that the server holds are never replaced."""
        record = self.get_upload_record(request)
        headers = parse_upload_headers(request.headers)
        record = receive_upload(
            record=record, headers=headers, blocks=iterate_blocks(request.stream)
        )
        return Response(serialize_acknowledgement(record))
