from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import include, path, re_path

from core.consumers import EventConsumer
from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("cvs.urls")),
    path("", include("rewrites.urls")),
    path("", include("cover_letters.urls")),
    path("", include("interviews.urls")),
    path("", include("jobs.urls")),
    path("", include("tracker.urls")),
    path("", include("privacy.urls")),
]

# Typed as Any because django-stubs accepts only HTTP views in path().
event_application: Any = EventConsumer.as_asgi()
denier_application: Any = WebsocketDenier.as_asgi()
websocket_urlpatterns = [path("events", event_application), re_path("", denier_application)]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"
