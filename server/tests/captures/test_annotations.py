import io
import uuid

import pytest
from PIL import Image

from tests.captures.factories import (
    AnnotationFactory,
    CaptureFactory,
    UploadedAnnotationFactory,
    build_layer,
    build_shape,
)
from tests.mediafiles.samples import BLUE, RED, build_image, build_noise_image
from tests.mediafiles.transfers import put_file, put_part, read_body

FLATTENED_COPY = build_image(color=BLUE)


def post_annotation(client, capture, **overrides):
    body = {"id": str(uuid.uuid4()), "layer": build_layer(), **overrides}
    return client.post(f"/captures/{capture.id}/annotations", body)


def get_variant(client, capture, variant):
    return client.get(f"/captures/{capture.id}/file", {"variant": variant})


def read_color(response):
    return Image.open(io.BytesIO(read_body(response))).getpixel((0, 0))


@pytest.fixture
def file_url(capture):
    return f"/annotations/{AnnotationFactory(capture=capture).id}/file"


def test_layer_is_returned_as_it_was_sent(member_client, capture):
    text_shape = build_shape(type="text", points=[[5, 5]], text=" <b>Façade ", fontSize=24)
    layer = build_layer(shapes=[build_shape(), text_shape])

    response = post_annotation(member_client, capture, layer=layer)

    assert (response.status_code, response.json()["annotation"]["layer"]) == (201, layer)


def test_repeated_id_does_not_replace_a_later_annotation(member_client, capture):
    first, second = AnnotationFactory.create_batch(2, capture=capture)

    response = post_annotation(member_client, capture, id=str(first.id))

    assert (response.status_code, response.json()["annotation"]["id"]) == (200, str(second.id))


def test_id_of_another_captures_annotation_returns_404(member_client, capture):
    assert (
        post_annotation(member_client, capture, id=str(AnnotationFactory().id)).status_code == 404
    )


def test_video_cannot_be_annotated(member_client, project):
    assert (
        post_annotation(member_client, CaptureFactory(project=project, kind="video")).status_code
        == 400
    )


@pytest.mark.parametrize(
    "layer",
    [
        pytest.param(build_layer(version=2), id="unknown version"),
        pytest.param(build_layer(shapes=[build_shape()] * 501), id="501 shapes"),
        pytest.param(build_layer(shapes=[build_shape(type="star")]), id="unknown type"),
        pytest.param(build_layer(shapes=[build_shape(color="url(x)")]), id="invalid color"),
        pytest.param(build_layer(shapes=[build_shape(points=[[1, 2]])]), id="one-point arrow"),
        pytest.param(build_layer(shapes=[build_shape(points=[["NaN", 0], [1, 1]])]), id="NaN"),
        pytest.param(build_layer(shapes=[build_shape(type="text", points=[[1, 2]])]), id="no text"),
    ],
)
def test_invalid_layer_is_refused(member_client, capture, layer):
    assert list(post_annotation(member_client, capture, layer=layer).json()["fields"]) == ["layer"]


@pytest.mark.parametrize(
    ("variant", "expected_color"),
    [
        ("annotated", BLUE),
        ("preview", BLUE),
        ("thumbnail", BLUE),
        ("original", RED),
        ("originalPreview", RED),
    ],
)
def test_variant_shows_the_flattened_copy_or_the_original(
    member_client, capture, file_url, variant, expected_color
):
    put_file(member_client, file_url, FLATTENED_COPY)

    response = get_variant(member_client, capture, variant)

    assert read_color(response) == pytest.approx(expected_color, abs=5)


def test_rendition_key_changes_with_the_flattened_copy(member_client, capture, file_url):
    previous_key = capture.rendition_key

    put_file(member_client, file_url, FLATTENED_COPY)

    capture.refresh_from_db()
    assert capture.rendition_key not in (None, previous_key)


def test_copy_flattened_again_discards_the_parts_of_the_first(member_client, capture, file_url):
    put_part(member_client, file_url, build_noise_image(), 0, 1000)

    put_part(member_client, file_url, FLATTENED_COPY, 0, 100)
    put_part(member_client, file_url, FLATTENED_COPY, 100)

    assert read_body(get_variant(member_client, capture, "annotated")) == FLATTENED_COPY


def test_flattened_copy_above_the_photo_limit_returns_413(member_client, file_url):
    response = put_file(member_client, file_url, b"x", {"Content-Range": "bytes 0-0/100000001"})

    assert response.status_code == 413


def test_clearing_restores_the_original_preview(member_client, capture):
    UploadedAnnotationFactory(capture=capture)

    member_client.delete(f"/captures/{capture.id}/annotation")

    assert read_color(get_variant(member_client, capture, "preview")) == pytest.approx(RED, abs=5)
