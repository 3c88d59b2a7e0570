from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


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
