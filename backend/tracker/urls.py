from django.urls import path

from tracker import views

urlpatterns = [
    path("applications", views.ApplicationListView.as_view()),
    path("applications/<uuid:application_id>", views.ApplicationDetailView.as_view()),
]
