from django.urls import path, register_converter
from django.urls.converters import StringConverter

from jobs import views


class ExternalIdConverter(StringConverter):
    regex = r"[^\x00]+"  # An id may contain slashes. PostgreSQL rejects NUL.


register_converter(ExternalIdConverter, "external_id")

urlpatterns = [
    path("jobs", views.JobSearchView.as_view()),
    path("jobs/<external_id:external_id>", views.JobDetailView.as_view()),
    path("job-descriptions/from-posting", views.PostingJobDescriptionView.as_view()),
    path("saved-jobs", views.SavedJobListView.as_view()),
    path("saved-jobs/<external_id:external_id>", views.SavedJobDetailView.as_view()),
    path("skill-gaps", views.SkillGapView.as_view()),
]
