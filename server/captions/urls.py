from django.urls import path

from captions import views

urlpatterns = [
    path("voice-captions", views.VoiceCaptionListView.as_view()),
    path("voice-captions/<uuid:voice_caption_id>", views.VoiceCaptionDetailView.as_view()),
    path("voice-captions/<uuid:voice_caption_id>/file", views.VoiceCaptionFileView.as_view()),
    path("voice-captions/<uuid:voice_caption_id>/retry", views.VoiceCaptionRetryView.as_view()),
]
