from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render

from documents.sections import SUBSECTION_LABELS
from sharing.gallery.access import GalleryView
from sharing.gallery.paging import fetch_gallery_page
from sharing.gallery.passwords import render_password_prompt, unlock_link
from sharing.gallery.sections import build_gallery_sections
from sharing.gallery.summary import summarize_gallery
from sharing.gallery.tiles import build_tile
from sharing.gallery.visitors import is_human_request
from sharing.models import ShareLink
from sharing.services.counts import increment_view_count


class GalleryPageView(GalleryView):
    def handle_locked_request(self, request: HttpRequest, link: ShareLink) -> HttpResponse:
        if request.method == "POST":
            return unlock_link(request, link)
        return render_password_prompt(request, link.slug, status=200)

    def get(self, request: HttpRequest) -> HttpResponse:
        page = fetch_gallery_page(captures=self.captures, cursor=request.GET.get("cursor", ""))
        context = {
            "link": self.link,
            "team": self.link.project.team,
            "summary": summarize_gallery(link=self.link, captures=self.captures),
            "sections": build_gallery_sections(self.link, page.entries),
            "stage_labels": SUBSECTION_LABELS,
            "next_cursor": page.next_cursor,
        }
        response = render(request, "sharing/gallery.html", context)
        # Navigation inside the gallery carries `cursor`, and belongs to the view already counted.
        if "cursor" not in request.GET and is_human_request(request):
            increment_view_count(link=self.link)
        return response

    def post(self, request: HttpRequest) -> HttpResponse:
        """Handle a prompt submitted after the link was unlocked in another tab."""
        return redirect("gallery", self.link.slug)


class FileCheckForm(forms.Form):
    sha256 = forms.RegexField(r"^[0-9A-Fa-f]{64}$", strip=True)


class FileCheckView(GalleryView):
    def get(self, request: HttpRequest) -> HttpResponse:
        form = FileCheckForm(request.GET or None)
        context: dict[str, Any] = {"link": self.link, "team": self.link.project.team, "form": form}
        if form.is_valid():
            matches = self.captures.filter(sha256=form.cleaned_data["sha256"].lower())
            if capture := matches.order_by("received_at").first():
                context["match"] = build_tile(self.link, capture)
                context["received_at"] = capture.received_at
        return render(request, "sharing/check.html", context)
