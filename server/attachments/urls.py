from django.urls import path

from attachments.views import AttachmentDetailView, AttachmentFileView, AttachmentListView

urlpatterns = [
    path("attachments", AttachmentListView.as_view()),
    path("attachments/<uuid:attachment_id>", AttachmentDetailView.as_view()),
    path("attachments/<uuid:attachment_id>/file", AttachmentFileView.as_view()),
]
