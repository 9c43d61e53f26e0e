from django.urls import path

from reports import views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("reports/<uuid:report_id>", views.ReportDetailView.as_view()),
    path("reports/<uuid:report_id>/file", views.ReportFileView.as_view()),
    path("reports/<uuid:report_id>/retry", views.ReportRetryView.as_view()),
    path("reports/<uuid:report_id>/view-link", views.ReportViewLinkView.as_view()),
    path("r/<str:token>", views.show_linked_report),
]
