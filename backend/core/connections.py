from functools import cache
from typing import cast

from django.conf import settings
from django.db import connection
from django.db.backends.postgresql.base import DatabaseWrapper
from redis import BlockingConnectionPool, Redis


@cache
def get_redis_client() -> Redis:
    """Return the process's Redis client, which is safe to share between threads."""
    return Redis(connection_pool=BlockingConnectionPool.from_url(settings.REDIS_URL))


def release_database_connection() -> None:
    """Return this thread's connection to the pool before a slow call; the next query takes one."""
    if not connection.in_atomic_block:
        connection.close()


def replace_broken_connections() -> None:
    """Check all idle connections at once. A checkout waits longer after each broken one."""
    cast(DatabaseWrapper, connection).pool.check()
