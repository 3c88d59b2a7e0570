from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/test-login", views.TestLoginView.as_view()),
    path("dev/outbox", views.OutboxView.as_view()),
    path("dev/expire-links", views.ExpireLinksView.as_view()),
    path("dev/usage", views.SetUsageView.as_view()),
    path("dev/samples/<str:name>", views.SampleFileView.as_view()),
]
