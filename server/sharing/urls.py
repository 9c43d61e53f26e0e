from django.urls import include, path

from sharing.views import ShareLinkDetailView, ShareLinkListView, ShareLinkRevokeView

urlpatterns = [
    path("links", ShareLinkListView.as_view()),
    path("links/<uuid:pk>", ShareLinkDetailView.as_view()),
    path("links/<uuid:pk>/revoke", ShareLinkRevokeView.as_view()),
    path("g/", include("sharing.gallery.urls")),
]
