"""Settings for `python -m reliability`: the dev settings with production logging."""

from dev.settings import *

# isort: split
from config import settings as production_settings

LOGGING = production_settings.LOGGING
