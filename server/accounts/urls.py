from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/password", views.PasswordSignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/sign-out-others", views.SignOutOthersView.as_view()),
    path("me/password", views.SetPasswordView.as_view()),
]
