from django.urls import path

from exports import views

urlpatterns = [
    path("exports", views.ExportListView.as_view()),
    path("exports/<uuid:export_id>", views.ExportDetailView.as_view()),
    path("exports/<uuid:export_id>/file", views.ExportFileView.as_view()),
    path("exports/<uuid:export_id>/retry", views.ExportRetryView.as_view()),
    path("e/<slug:token>", views.download_linked_export),
]
