from django.urls import path

from workflows.account_views import AccountDetailView

urlpatterns = [
    path("me", AccountDetailView.as_view()),
]
