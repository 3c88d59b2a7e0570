"""Production settings. docs/deployment.md lists the environment variables."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def require_variable(name: str) -> str:
    if not os.environ.get(name):
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return os.environ[name]


BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = require_variable("SECRET_KEY")
PUBLIC_URL = require_variable("PUBLIC_URL").rstrip("/")
PUBLIC_HOST = urlsplit(PUBLIC_URL).hostname
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[PUBLIC_HOST])

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "billing",
    "files",
    "cvs",
    "rewrites",
    "cover_letters",
    "interviews",
    "jobs",
    "tracker",
    "privacy",
]
MIDDLEWARE = [
    "core.request_logging.RequestLoggingMiddleware",
    "core.cache_control.NoStoreMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_REFERRER_POLICY = "no-referrer"
CSRF_COOKIE_SECURE = True

DATABASES = {"default": env.db_url_config(require_variable("DATABASE_URL"))}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=20),
    "timeout": 10,
}

REDIS_URL = require_variable("REDIS_URL")
# Deployments with different databases can share one Redis.
REDIS_KEY_PREFIX = f"{DATABASES['default']['NAME']}:"

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": REDIS_KEY_PREFIX}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in {
        "accounts.tasks.delete_expired_logins": timedelta(hours=1),
        "cvs.tasks.recover_overdue_cvs": timedelta(seconds=10),
        "cvs.tasks.delete_failed_cvs": timedelta(hours=1),
        "files.tasks.delete_orphaned_files": timedelta(minutes=10),
        "interviews.tasks.close_idle_interviews": timedelta(minutes=10),
        "jobs.tasks.delete_expired_postings": timedelta(hours=1),
        "privacy.tasks.requeue_pending_erasures": timedelta(hours=1),
    }.items()
}

vars().update(env.email_url_config(require_variable("EMAIL_URL")))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Hirelight <login@{PUBLIC_HOST}>")

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
if bucket_name := env.str("S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": bucket_name,
                "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
                # The defaults would wait for minutes, long after the app has timed out.
                "client_config": Config(
                    connect_timeout=3,
                    read_timeout=10,
                    retries={"mode": "standard", "total_max_attempts": 2},
                ),
            },
        }
    }

TEXT_PROVIDER = "ai.text_provider.OpenAiTextProvider"
AI_BASE_URL = require_variable("AI_BASE_URL")
AI_API_KEY = env.str("AI_API_KEY")  # Must be set, but is empty for a server with no keys.
AI_MODEL = require_variable("AI_MODEL")
AI_TIMEOUT_SECONDS = 45

TRANSCRIPTION_PROVIDER = "ai.transcription_provider.OpenAiTranscriptionProvider"
TRANSCRIPTION_BASE_URL = require_variable("TRANSCRIPTION_BASE_URL")
TRANSCRIPTION_API_KEY = env.str("TRANSCRIPTION_API_KEY")
TRANSCRIPTION_MODEL = require_variable("TRANSCRIPTION_MODEL")

# Store name -> dotted path of a billing.receipts.ReceiptVerifier. Other stores are refused.
RECEIPT_VERIFIERS: dict[str, str] = {}

# Scope -> (request count, window).
RATE_LIMITS = {
    "login_link_by_email": (5, timedelta(minutes=15)),
    "login_link_by_email_daily": (20, timedelta(days=1)),
    "login_link_by_address": (30, timedelta(minutes=15)),
    "login_verify_by_address": (60, timedelta(minutes=15)),
    "write": (1200, timedelta(minutes=1)),
    "upload": (300, timedelta(hours=1)),
    "cv_import": (300, timedelta(hours=1)),
    "analysis": (1000, timedelta(hours=1)),
    "search": (300, timedelta(minutes=1)),
    "ai": (60, timedelta(minutes=5)),
    "interview_start": (40, timedelta(days=1)),
    "data_export": (10, timedelta(hours=1)),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["core.rate_limits.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["core.media_types.CamelCaseJsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.media_types.IgnoreAcceptNegotiation",
    "DEFAULT_RENDERER_CLASSES": ["core.media_types.CamelCaseJsonRenderer"],
    "DEFAULT_PAGINATION_CLASS": "core.pagination.NewestFirstPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hirelight API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "core.openapi.add_common_error_responses",
    ],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "core.log_format.RequestIdFilter"}},
    "formatters": {
        "default": {
            "class": "core.log_format.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s request_id=%(request_id)s %(name)s %(message)s",
        }
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["request_id"],
            "formatter": "default",
        }
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "core": {"level": env.str("LOG_LEVEL", default="INFO")},
        "django": {"handlers": [], "level": "ERROR"},
        # Its own handler would print exception messages.
        "uvicorn": {"handlers": [], "propagate": True},
        # uvicorn logs query strings, and the login page's holds a token.
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
