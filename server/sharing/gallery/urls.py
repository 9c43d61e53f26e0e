from django.urls import path

from sharing.gallery.file_views import DownloadView, LogoView, RenditionView, ZipView
from sharing.gallery.page_views import FileCheckView, GalleryPageView

urlpatterns = [
    path("<slug:slug>", GalleryPageView.as_view(), name="gallery"),
    path("<slug:slug>/check", FileCheckView.as_view(), name="gallery-check"),
    path("<slug:slug>/logo", LogoView.as_view(), name="gallery-logo"),
    path("<slug:slug>/zip", ZipView.as_view(), name="gallery-zip"),
    path(
        "<slug:slug>/media/<uuid:capture_id>/<slug:variant>",
        RenditionView.as_view(),
        name="gallery-rendition",
    ),
    path(
        "<slug:slug>/download/<uuid:capture_id>/<slug:variant>",
        DownloadView.as_view(),
        name="gallery-download",
    ),
]
