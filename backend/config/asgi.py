import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the imports below need.
django_application = get_asgi_application()

from config.preload import preload_application  # noqa: E402
from config.urls import websocket_urlpatterns  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402

preload_application()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
