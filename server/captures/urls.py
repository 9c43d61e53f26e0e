from django.urls import path

from captures.views.annotations import AnnotationListView, CurrentAnnotationView
from captures.views.captures import CaptureDetailView, CaptureListView
from captures.views.comments import CommentDetailView, CommentListView
from captures.views.files import AnnotationFileView, CaptureFileView
from captures.views.trash import CaptureRestoreView, TrashView

urlpatterns = [
    path("captures", CaptureListView.as_view()),
    path("captures/<uuid:capture_id>", CaptureDetailView.as_view()),
    path("captures/<uuid:capture_id>/file", CaptureFileView.as_view()),
    path("captures/<uuid:capture_id>/restore", CaptureRestoreView.as_view()),
    path("captures/<uuid:capture_id>/annotations", AnnotationListView.as_view()),
    path("captures/<uuid:capture_id>/annotation", CurrentAnnotationView.as_view()),
    path("captures/<uuid:capture_id>/comments", CommentListView.as_view()),
    path("captures/<uuid:capture_id>/comments/<uuid:comment_id>", CommentDetailView.as_view()),
    path("annotations/<uuid:annotation_id>/file", AnnotationFileView.as_view()),
    path("trash", TrashView.as_view()),
]
