from django.urls import path

from captions import views

urlpatterns = [
    path("voice-captions", views.VoiceCaptionListView.as_view()),
    path("voice-captions/<uuid:pk>", views.VoiceCaptionDetailView.as_view()),
    path("voice-captions/<uuid:pk>/file", views.VoiceCaptionFileView.as_view()),
    path("voice-captions/<uuid:pk>/retry", views.VoiceCaptionRetryView.as_view()),
]
