from django.urls import path

from projects import views

urlpatterns = [
    path("projects", views.ProjectListView.as_view()),
    path("projects/<uuid:project_id>", views.ProjectDetailView.as_view()),
    path("projects/<uuid:project_id>/restore", views.ProjectRestoreView.as_view()),
]
