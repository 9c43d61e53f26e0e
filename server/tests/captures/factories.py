import io
import uuid

import factory
from django.utils import timezone

from captures.models import Annotation, Capture, CaptureKind, Comment
from mediafiles.images import decode_image, inspect_image
from mediafiles.renditions import encode_renditions
from tests.accounts.factories import UserFactory
from tests.mediafiles.factories import UploadedFileFactory, store_team_file
from tests.mediafiles.samples import BLUE, build_image
from tests.projects.factories import ProjectFactory


def build_shape(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "type": "arrow",
        "color": "#FF3B30",
        "strokeWidth": 4,
        "points": [[1, 2], [30, 40]],
        **overrides,
    }


def build_layer(**overrides):
    return {"version": 1, "width": 64, "height": 48, "shapes": [build_shape()], **overrides}


class CaptureFactory(factory.django.DjangoModelFactory):
    """A capture whose file has not arrived."""

    class Meta:
        model = Capture

    id = factory.LazyFunction(uuid.uuid4)
    project = factory.SubFactory(ProjectFactory)
    team = factory.SelfAttribute("project.team")
    author = factory.SubFactory(UserFactory)
    kind = CaptureKind.PHOTO
    taken_at = factory.LazyFunction(timezone.now)
    size_bytes = 1000


class RenderedFileFactory(UploadedFileFactory):
    """Also stores the renditions of the `picture` parameter."""

    class Meta:
        abstract = True

    class Params:
        picture = factory.SelfAttribute("content")
        image = factory.LazyAttribute(lambda row: decode_image(io.BytesIO(row.picture)))
        renditions = factory.LazyAttribute(lambda row: encode_renditions(row.image))

    preview_key = factory.LazyAttribute(
        lambda row: store_team_file(row.team, row.renditions.preview)
    )
    print_copy_key = factory.LazyAttribute(
        lambda row: store_team_file(row.team, row.renditions.print_copy)
    )
    thumbnail_key = factory.LazyAttribute(
        lambda row: store_team_file(row.team, row.renditions.thumbnail)
    )


class UploadedCaptureFactory(RenderedFileFactory, CaptureFactory):
    """A capture with `content` as its original. For a video, `content` can be any bytes."""

    class Meta:
        model = Capture

    class Params:
        content = build_image()
        picture = factory.LazyAttribute(
            lambda row: row.content if row.kind == CaptureKind.PHOTO else build_image()
        )

    width = factory.SelfAttribute("image.width")
    height = factory.SelfAttribute("image.height")
    is_original_playable = factory.LazyAttribute(lambda row: row.kind == CaptureKind.VIDEO)

    @factory.lazy_attribute
    def content_type(self):
        if self.kind == CaptureKind.VIDEO:
            return "video/mp4"
        return inspect_image(io.BytesIO(self.content)).content_type


class AnnotationFactory(factory.django.DjangoModelFactory):
    """The current annotation of its capture, whose flattened copy has not arrived."""

    class Meta:
        model = Annotation
        skip_postgeneration_save = True

    id = factory.LazyFunction(uuid.uuid4)
    capture = factory.SubFactory(UploadedCaptureFactory)
    team = factory.SelfAttribute("capture.team")
    author = factory.SelfAttribute("capture.author")
    layer = factory.LazyFunction(build_layer)

    @factory.post_generation
    def make_current(self, create, extracted):
        self.capture.annotation = self
        self.capture.save(update_fields=["annotation"])


class UploadedAnnotationFactory(RenderedFileFactory, AnnotationFactory):
    class Meta:
        model = Annotation
        skip_postgeneration_save = True

    class Params:
        content = build_image(color=BLUE)

    content_type = "image/jpeg"


class CommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Comment

    id = factory.LazyFunction(uuid.uuid4)
    capture = factory.SubFactory(CaptureFactory)
    author = factory.SubFactory(UserFactory)
    text = "Check the flashing here"
