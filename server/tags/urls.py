from django.urls import path

from tags import views

urlpatterns = [
    path("tags", views.TagListView.as_view()),
    path("tags/<uuid:pk>", views.TagDetailView.as_view()),
    path("captures/<uuid:pk>/tags", views.CaptureTagListView.as_view()),
]
