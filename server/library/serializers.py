from rest_framework import ISO_8601, serializers

from common.fields import CleanTextField

MAX_SEARCH_LENGTH = 100


class SiteDateField(serializers.DateField):
    """A date at the job site. Of an ISO 8601 time, only the date as written counts."""

    input_formats = [ISO_8601, "%Y-%m-%dT%H:%M:%S%z", "%Y-%m-%dT%H:%M:%S.%f%z"]


class LibraryQuerySerializer(serializers.Serializer):
    search = CleanTextField(
        max_length=MAX_SEARCH_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Each word must start a word of the captions, tags, area, stage or project.",
    )
    project_id = serializers.UUIDField(required=False)
    tag_id = serializers.UUIDField(required=False)
    author_id = serializers.UUIDField(required=False)
    taken_from = SiteDateField(required=False, help_text="The first date at the job site.")
    taken_to = SiteDateField(required=False, help_text="The last date at the job site.")
