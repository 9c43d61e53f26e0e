"""Requests reports through the API and reads their PDFs."""

import io
from dataclasses import dataclass

from PIL import Image
from pypdf import PdfReader

from tests.mediafiles.transfers import read_body


@dataclass(frozen=True)
class DrawnImage:
    image: Image.Image
    left: float
    bottom: float
    width: float
    height: float


def post_report(client, captures, **fields):
    body = {
        "projectId": str(captures[0].project_id),
        "title": "Roof damage",
        "captureIds": [str(capture.id) for capture in captures],
        **fields,
    }
    return client.post("/reports", body)


def create_pdf(client, captures, **fields):
    report_id = post_report(client, captures, **fields).json()["id"]
    return PdfReader(io.BytesIO(read_body(client.get(f"/reports/{report_id}/file"))))


def extract_text(*pages):
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def list_drawn_images(page, image_format="JPEG"):
    """Return the photos of `page`, or with `image_format="PNG"` its logos."""
    resources = page["/Resources"]["/XObject"]
    drawn_images = []

    def visit_operator(operator, operands, matrix, _text_matrix):
        if operator == b"Do" and resources[operands[0]]["/Subtype"] == "/Image":
            width, _, _, height, left, bottom = matrix
            image = Image.open(io.BytesIO(page.images[operands[0]].data))
            drawn_images.append(DrawnImage(image, left, bottom, width, height))

    page.extract_text(visitor_operand_before=visit_operator)
    return [drawn for drawn in drawn_images if drawn.image.format == image_format]


def count_photos_per_page(pdf):
    return [len(list_drawn_images(page)) for page in pdf.pages[1:]]
