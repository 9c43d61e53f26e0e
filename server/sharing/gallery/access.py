from typing import Any

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import render
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from captures.models import Capture
from sharing.gallery.passwords import is_link_unlocked, render_password_prompt
from sharing.models import ShareLink, ShareLinkState
from sharing.selectors import list_visible_captures


# The only POST carries the password itself, so there is no ambient credential to forge. Django's
# origin check would also reject it: under Referrer-Policy no-referrer, browsers send Origin: null.
@method_decorator(csrf_exempt, name="dispatch")
class GalleryView(View):
    """Base of every public route: checks revocation, expiry and password before any handler.

    Handlers read captures only from `self.captures`, which is limited to the link's scope.
    """

    link: ShareLink
    captures: QuerySet[Capture]

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        response = self._dispatch_if_allowed(request, **kwargs)
        response.headers.setdefault("Cache-Control", "private, no-store")
        response.headers["Referrer-Policy"] = "no-referrer"
        response.headers["X-Robots-Tag"] = "noindex, nofollow"
        return response

    def handle_locked_request(self, request: HttpRequest, link: ShareLink) -> HttpResponse:
        return render_password_prompt(request, link.slug, status=403)

    def _dispatch_if_allowed(
        self, request: HttpRequest, slug: str, **kwargs: Any
    ) -> HttpResponseBase:
        link = ShareLink.objects.select_related("project__team").filter(slug=slug).first()
        if link is None:
            return render(request, "sharing/unavailable.html", status=404)
        if link.state != ShareLinkState.ACTIVE or link.project.deleted_at is not None:
            return render(request, "sharing/unavailable.html", status=410)
        if not is_link_unlocked(request, link):
            return self.handle_locked_request(request, link)
        self.link = link
        self.captures = list_visible_captures(link=link)
        return super().dispatch(request, **kwargs)
