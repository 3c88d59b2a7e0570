from django.urls import path

from rewrites import views

urlpatterns = [
    path("rewrites", views.RewriteCreateView.as_view()),
    path("rewrites/<uuid:rewrite_id>", views.RewriteDetailView.as_view()),
    path("tailored-cvs", views.TailoredCvCreateView.as_view()),
    path("tailored-cvs/<uuid:cv_id>", views.TailoringView.as_view()),
    path("tailored-cvs/<uuid:cv_id>/revert", views.RevertLineView.as_view()),
]
