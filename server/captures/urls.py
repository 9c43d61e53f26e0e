from django.urls import path

from captures.views.annotations import AnnotationListView, CurrentAnnotationView
from captures.views.captures import CaptureDetailView, CaptureListView
from captures.views.comments import CommentDetailView, CommentListView
from captures.views.files import AnnotationFileView, CaptureFileView
from captures.views.trash import CaptureRestoreView, TrashView

urlpatterns = [
    path("captures", CaptureListView.as_view()),
    path("captures/<uuid:pk>", CaptureDetailView.as_view()),
    path("captures/<uuid:pk>/file", CaptureFileView.as_view()),
    path("captures/<uuid:pk>/restore", CaptureRestoreView.as_view()),
    path("captures/<uuid:pk>/annotations", AnnotationListView.as_view()),
    path("captures/<uuid:pk>/annotation", CurrentAnnotationView.as_view()),
    path("captures/<uuid:pk>/comments", CommentListView.as_view()),
    path("captures/<uuid:pk>/comments/<uuid:comment_id>", CommentDetailView.as_view()),
    path("annotations/<uuid:pk>/file", AnnotationFileView.as_view()),
    path("trash", TrashView.as_view()),
]
