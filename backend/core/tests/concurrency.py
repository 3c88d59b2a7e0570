from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection, transaction

from dev.temporary_server import wait_until


def run_concurrently(action, thread_count):
    """Call action in thread_count threads at the same moment, and return the results."""
    barrier = Barrier(thread_count)

    def run_action(_):
        barrier.wait()
        try:
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_action, range(thread_count)))


def run_during_transaction(action, *, begin, finish=lambda: None):
    """Return the result of action, which must block on a lock that begin takes.

    One transaction calls begin, waits until action is blocked, calls finish and commits.
    """
    with ThreadPoolExecutor(1) as executor:
        with transaction.atomic():
            begin()
            future = executor.submit(run_concurrently, action, 1)
            wait_until(lambda: future.done() or is_blocking_another_session())
            finish()
        return future.result()[0]


def is_blocking_another_session():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0
