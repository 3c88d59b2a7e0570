from django.urls import path

from cover_letters import views

urlpatterns = [
    path("cover-letters", views.CoverLetterListView.as_view()),
    path("cover-letters/<uuid:letter_id>", views.CoverLetterDetailView.as_view()),
    path("cover-letters/<uuid:letter_id>/regenerate", views.RegenerateCoverLetterView.as_view()),
]
