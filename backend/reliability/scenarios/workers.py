import time
import zlib
from contextlib import suppress

import psutil

from dev.temporary_server import wait_until
from reliability.checks import check_at_most, check_equal, check_recovery
from reliability.client import MAX_PROCESSING_SECONDS
from reliability.deployment import Deployment
from reliability.faults import start_blocked_import
from reliability.service import kill_processes

MEBIBYTE = 1024**2
# One stream is below the size that the parser refuses, so only the memory limit stops the page.
BOMB_STREAM_BYTES = 32 * MEBIBYTE
BOMB_STREAM_COUNT = 320
# The 2 GiB data limit of a worker process, plus its mapped libraries.
MAX_WORKER_MEBIBYTES = 2300


def run_killed_child(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=1) as client:
        with start_blocked_import(deployment, client):
            kill_processes(deployment.worker.list_children())
        recovery_seconds = client.wait_for_imports()
        is_request_id_missing = "request_id=- celery.worker.request" in deployment.worker.read_log()
        check_equal("is_request_id_missing", is_request_id_missing, False)
        return f"CV ready {recovery_seconds:.0f} s after the kill"


def run_killed_worker(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=1) as client:
        with start_blocked_import(deployment, client):
            deployment.worker.kill()
        deployment.worker.start()
        return f"CV ready {client.wait_for_imports():.0f} s after the kill"


def run_pdf_bomb(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=0) as client:
        path = f"/cvs/{client.start_import(build_pdf_bomb())}"
        resident_mebibytes = []

        def sample_until_finished() -> bool:
            for process in deployment.worker.list_children():
                with suppress(psutil.NoSuchProcess):
                    resident_mebibytes.append(process.memory_info().rss / MEBIBYTE)
            return bool(client.get_resource(path)["status"] != "parsing")

        start_time = time.monotonic()
        wait_until(sample_until_finished, MAX_PROCESSING_SECONDS)
        cv = client.get_resource(path)
        check_equal("errorCode", cv["errorCode"], "processing_failed")
        check_at_most("resident_mebibytes", max(resident_mebibytes), MAX_WORKER_MEBIBYTES)
        return (
            f"{cv['errorCode']} after {time.monotonic() - start_time:.0f} s; "
            f"peak process memory {max(resident_mebibytes):,.0f} MiB"
        )


def build_pdf_bomb() -> bytes:
    """Return a one-page PDF whose content streams decompress to 10 GiB."""
    stream = zlib.compress(b" " * BOMB_STREAM_BYTES)
    references = b"4 0 R " * BOMB_STREAM_COUNT
    objects = [
        b"<</Type/Catalog/Pages 2 0 R>>",
        b"<</Type/Pages/Kids[3 0 R]/Count 1>>",
        b"<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents[%b]>>" % references,
        b"<</Filter/FlateDecode/Length %d>>stream\n%b\nendstream" % (len(stream), stream),
    ]
    body = b"".join(b"%d 0 obj\n%b\nendobj\n" % entry for entry in enumerate(objects, start=1))
    return b"%PDF-1.7\n" + body + b"trailer<</Root 1 0 R>>\n%%EOF\n"
