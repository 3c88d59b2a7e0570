from django.urls import path

from privacy import views

urlpatterns = [
    path("me", views.AccountView.as_view()),
    path("me/export", views.DataExportView.as_view()),
]
