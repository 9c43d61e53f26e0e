from django.urls import path

from attachments.views import AttachmentDetailView, AttachmentFileView, AttachmentListView

urlpatterns = [
    path("attachments", AttachmentListView.as_view()),
    path("attachments/<uuid:pk>", AttachmentDetailView.as_view()),
    path("attachments/<uuid:pk>/file", AttachmentFileView.as_view()),
]
