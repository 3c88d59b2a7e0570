"""What must hold after every load or fault."""

from collections.abc import Iterator
from contextlib import contextmanager

import httpx

from dev.temporary_server import wait_until
from reliability.client import ScenarioClient, wait_for_ready_events
from reliability.deployment import Deployment

SCHEDULED_TASK_LOG_TEXT = "task=cvs.tasks.recover_overdue_cvs state=SUCCESS"
BEAT_TIMEOUT_SECONDS = 45


class CheckError(Exception):
    """A scenario measured a wrong result."""


def check_equal(name: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise CheckError(f"{name}={actual!r}, expected {expected!r}")


def check_at_most(name: str, actual: float, limit: float) -> None:
    if actual > limit:
        raise CheckError(f"{name}={actual:.1f} exceeds limit={limit:.1f}")


def check_unavailable(response: httpx.Response, expected_code: str) -> None:
    check_equal("status_code", response.status_code, 503)
    check_equal("code", response.json()["code"], expected_code)


def check_imports(deployment: Deployment, client: ScenarioClient, expected_cv_count: int) -> None:
    """Check that the user has one counted use and one stored file for each CV."""
    statuses = [cv["status"] for cv in client.list_resources("/cv-summaries")]
    file_ids = deployment.query_column(
        "SELECT id FROM files_storedfile WHERE user_id = %s", client.tokens["user"]["id"]
    )
    check_equal("statuses", statuses, ["ready"] * expected_cv_count)
    check_equal("atsScores", client.get_used_count("atsScores"), expected_cv_count)
    check_equal("file_count", len(file_ids), expected_cv_count)


def check_storage(deployment: Deployment) -> None:
    row_ids = set(deployment.query_column("SELECT id::text FROM files_storedfile"))
    object_ids = {path.name for path in deployment.file_directory.iterdir()}
    check_equal("orphaned_file_ids", row_ids ^ object_ids, set())


def wait_for_scheduled_task(deployment: Deployment) -> None:
    offset = len(deployment.worker.read_log())
    wait_until(
        lambda: SCHEDULED_TASK_LOG_TEXT in deployment.worker.read_log()[offset:],
        BEAT_TIMEOUT_SECONDS,
    )


@contextmanager
def check_recovery(deployment: Deployment, *, expected_cv_count: int) -> Iterator[ScenarioClient]:
    """Yield a new user. After the fault, check their data, their socket, the worker and beat."""
    client = ScenarioClient(deployment.api_url)
    with client.open_socket() as socket:
        yield client
        wait_for_scheduled_task(deployment)
        wait_for_ready_events(socket, [client.start_import()])
    check_imports(deployment, client, expected_cv_count + 1)
    check_storage(deployment)
