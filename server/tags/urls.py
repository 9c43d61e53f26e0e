from django.urls import path

from tags import views

urlpatterns = [
    path("tags", views.TagListView.as_view()),
    path("tags/<uuid:tag_id>", views.TagDetailView.as_view()),
    path("captures/<uuid:capture_id>/tags", views.CaptureTagListView.as_view()),
]
