from django.urls import path

from interviews import views

urlpatterns = [
    path("interviews", views.InterviewListView.as_view()),
    path("interview-summaries", views.InterviewSummaryListView.as_view()),
    path("interview-progress", views.InterviewProgressView.as_view()),
    path("interviews/<uuid:session_id>", views.InterviewDetailView.as_view()),
    path("interviews/<uuid:session_id>/end", views.InterviewEndView.as_view()),
    path("interviews/<uuid:session_id>/answers", views.AnswerUploadView.as_view()),
    path(
        "interviews/<uuid:session_id>/answers/<int:index>/submit", views.AnswerSubmitView.as_view()
    ),
]
