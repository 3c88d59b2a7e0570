"""Prepares the development database. `npm run dev` runs this before it starts the processes."""

import os

import django
from django.core.management import call_command

from dev.databases import create_database, require_services
from dev.environment import get_dev_environment


def prepare_database() -> None:
    environment = get_dev_environment()
    require_services(environment)
    create_database(environment["DATABASE_URL"])
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    call_command("migrate", verbosity=0)
    call_command("load_sample_jobs")


if __name__ == "__main__":
    prepare_database()
