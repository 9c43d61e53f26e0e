from smtplib import SMTPException, SMTPRecipientsRefused
from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import translation

from common.database import release_connection
from common.errors import InvalidFieldError
from common.text import clean_text


def send_templated_mail(
    *, template_prefix: str, recipient: str, locale: str, context: dict[str, Any]
) -> None:
    """Send the templates `<template_prefix>_subject.txt`, `.txt` and `.html` as one message."""
    with translation.override(locale):
        subject = clean_text(render_to_string(f"{template_prefix}_subject.txt", context))
        text_body = render_to_string(f"{template_prefix}.txt", context).strip()
        html_body = render_to_string(f"{template_prefix}.html", context)
    release_connection()
    try:
        send_mail(subject, text_body, None, [recipient], html_message=html_body)
    except UnicodeError as error:
        raise InvalidFieldError("email", "invalid", "The domain has no IDNA encoding") from error
    except SMTPRecipientsRefused as error:
        # The original exception quotes the address, which must stay out of the logs.
        raise _convert_refusal(error) from None


def _convert_refusal(error: SMTPRecipientsRefused) -> Exception:
    [(reply_code, _)] = error.recipients.values()
    message = f"The SMTP server refused the recipient with reply code {reply_code}"
    is_permanent = reply_code >= 500
    return (
        InvalidFieldError("email", "invalid", message) if is_permanent else SMTPException(message)
    )
