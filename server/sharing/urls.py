from django.urls import include, path

from sharing.views import ShareLinkDetailView, ShareLinkListView, ShareLinkRevokeView

urlpatterns = [
    path("links", ShareLinkListView.as_view()),
    path("links/<uuid:link_id>", ShareLinkDetailView.as_view()),
    path("links/<uuid:link_id>/revoke", ShareLinkRevokeView.as_view()),
    path("g/", include("sharing.gallery.urls")),
]
