import time
from concurrent.futures import ThreadPoolExecutor

from dev.smtp_server import run_smtp_server
from dev.temporary_server import wait_until
from reliability.checks import check_at_most, check_recovery, check_unavailable
from reliability.client import ScenarioClient
from reliability.deployment import Deployment
from reliability.faults import disable_storage, start_blocked_import, stop_service, suspend_service
from reliability.login import post_login_link, sign_in_by_email

QUEUED_CV_COUNT = 5
# Enough concurrent requests to grow the API's database pool to its full size.
CONCURRENT_REQUEST_COUNT = 60
MAX_RECONNECT_SECONDS = 15
# Together, the two SMTP faults exceed the rate limit of one e-mail address.
LOGIN_ATTEMPTS_PER_FAULT = 3


def run_redis_restart(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=QUEUED_CV_COUNT + 1) as client:
        with start_blocked_import(deployment, client), suspend_service(deployment.worker):
            for _ in range(QUEUED_CV_COUNT):
                client.start_import()
            deployment.redis.kill()
        with stop_service(deployment.redis):
            client.get_resource("/cvs")
            check_unavailable(client.post_file(), "service_unavailable")
            wait_until(lambda: "celery.beat" in deployment.beat.read_log())
        return (
            "reads worked and writes got service_unavailable; "
            f"CVs of lost tasks ready {client.wait_for_imports():.0f} s after the restart"
        )


def run_postgres_restart(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=1) as client:
        with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
            list(executor.map(client.get_resource, ["/usage"] * 5 * CONCURRENT_REQUEST_COUNT))
        with start_blocked_import(deployment, client), stop_service(deployment.postgres):
            response = client.http.get("/cvs")
            check_unavailable(response, "service_unavailable")
        reconnect_seconds = wait_until_healthy(client)
        check_at_most("reconnect_seconds", reconnect_seconds, MAX_RECONNECT_SECONDS)
        return (
            f"service_unavailable after {response.elapsed.total_seconds():.0f} s; API healthy "
            f"{reconnect_seconds:.0f} s and CV ready "
            f"{reconnect_seconds + client.wait_for_imports():.0f} s after the restart"
        )


def run_smtp_refusal(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=0) as client:
        responses = [post_login_link(client) for _ in range(LOGIN_ATTEMPTS_PER_FAULT)]
        with run_smtp_server(deployment.smtp_port, reply="554 Transaction failed"):
            responses += [post_login_link(client) for _ in range(LOGIN_ATTEMPTS_PER_FAULT)]
        for response in responses:
            check_unavailable(response, "email_unavailable")
        sign_in_by_email(deployment, client)
        return f"{len(responses)} requests got email_unavailable; the next one signed in"


def run_storage_failure(deployment: Deployment) -> str:
    with check_recovery(deployment, expected_cv_count=0) as client:
        with disable_storage(deployment):
            check_unavailable(client.post_file(), "storage_unavailable")
        return "storage_unavailable; nothing stored or counted"


def wait_until_healthy(client: ScenarioClient) -> float:
    start_time = time.monotonic()
    wait_until(lambda: client.http.get("/health").is_success)
    return time.monotonic() - start_time
