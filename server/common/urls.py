from django.urls import path

from common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
