from django.urls import path

from workflows.account_views import AccountDetailView
from workflows.merge_views import ProjectMergeView

urlpatterns = [
    path("me", AccountDetailView.as_view()),
    path("projects/<uuid:project_id>/merge", ProjectMergeView.as_view()),
]
