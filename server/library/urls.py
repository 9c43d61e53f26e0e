from django.urls import path

from library import views

urlpatterns = [path("library", views.LibraryView.as_view())]
