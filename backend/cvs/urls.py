from django.urls import path

from cvs.views import documents, files, matches, reports

urlpatterns = [
    path("files", files.FileUploadView.as_view()),
    path("files/<uuid:file_key>", files.FileDownloadView.as_view()),
    path("cvs", documents.CvListView.as_view()),
    path("cv-summaries", documents.CvSummaryListView.as_view()),
    path("cvs/<uuid:cv_id>", documents.CvDetailView.as_view()),
    path("cvs/<uuid:cv_id>/report", reports.LatestReportView.as_view()),
    path("cvs/<uuid:cv_id>/reports", reports.ReportCreateView.as_view()),
    path("roles", reports.RoleListView.as_view()),
    path("job-descriptions", matches.JobDescriptionListView.as_view()),
    path("job-descriptions/<uuid:job_description_id>", matches.JobDescriptionDetailView.as_view()),
    path("matches", matches.MatchCreateView.as_view()),
    path("matches/<uuid:match_id>", matches.MatchDetailView.as_view()),
]
