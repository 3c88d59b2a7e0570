from django.urls import path

from accounts import views

# /me is routed by the privacy app, which adds DELETE to ProfileView.
urlpatterns = [
    path("auth/link", views.LoginLinkView.as_view()),
    path("auth/verify", views.VerifyLoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("login", views.render_login_page),
]
