from datetime import timedelta

from django.contrib.auth.hashers import check_password
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import render
from django.urls import reverse
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext

from common.attempts import AttemptLimit, consume_attempt, refund_attempt
from common.errors import ApiError
from common.text import clean_text
from sharing.models import ShareLink

ACCESS_COOKIE_NAME = "gallery_access"
PASSWORD_ATTEMPT_LIMIT = AttemptLimit(
    scope="link_password", max_count=10, window=timedelta(minutes=15)
)


def is_link_unlocked(request: HttpRequest, link: ShareLink) -> bool:
    access_token = request.COOKIES.get(ACCESS_COOKIE_NAME, "")
    return not link.has_password or constant_time_compare(access_token, _build_access_token(link))


def render_password_prompt(
    request: HttpRequest, slug: str, *, status: int, error: str = ""
) -> HttpResponse:
    """Render the prompt from `slug` alone, so that it cannot reveal the project or team."""
    return render(request, "sharing/password.html", {"slug": slug, "error": error}, status=status)


def unlock_link(request: HttpRequest, link: ShareLink) -> HttpResponse:
    """Check the posted password, and redirect to the gallery with its access cookie if correct."""
    try:
        consume_attempt(PASSWORD_ATTEMPT_LIMIT, str(link.id))
    except ApiError as error:
        message = gettext("Too many tries. Wait 15 minutes, then try again.")
        return render_password_prompt(request, link.slug, status=error.status_code, error=message)
    if not check_password(clean_text(request.POST.get("password", "")), link.password_hash):
        message = gettext("That password isn’t right. Try again.")
        return render_password_prompt(request, link.slug, status=403, error=message)
    refund_attempt(PASSWORD_ATTEMPT_LIMIT, str(link.id))

    gallery_path = reverse("gallery", args=[link.slug])
    response = HttpResponseRedirect(gallery_path)
    response.set_cookie(
        ACCESS_COOKIE_NAME,
        _build_access_token(link),
        path=gallery_path,
        secure=request.is_secure(),
        httponly=True,
        samesite="Lax",
    )
    return response


def _build_access_token(link: ShareLink) -> str:
    # The token depends on password_hash, so a new password invalidates every earlier cookie.
    value = f"{link.id}:{link.password_hash}"
    return salted_hmac(ACCESS_COOKIE_NAME, value, algorithm="sha256").hexdigest()
