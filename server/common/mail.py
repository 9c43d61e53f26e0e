from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import translation

from common.database import release_connection
from common.text import clean_text


def send_templated_mail(
    *, template_prefix: str, recipient: str, locale: str, context: dict[str, Any]
) -> None:
    """Sends the templates `<template_prefix>_subject.txt`, `.txt` and `.html` as one message."""
    with translation.override(locale):
        subject = clean_text(render_to_string(f"{template_prefix}_subject.txt", context))
        text_body = render_to_string(f"{template_prefix}.txt", context).strip()
        html_body = render_to_string(f"{template_prefix}.html", context)
    release_connection()
    send_mail(subject, text_body, None, [recipient], html_message=html_body)
