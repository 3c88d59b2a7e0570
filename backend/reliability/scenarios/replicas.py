from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from reliability.checks import check_equal, check_imports
from reliability.client import ScenarioClient, build_rewrite_fields, wait_for_ready_events
from reliability.deployment import Deployment, run_services

UPLOADS_PER_API = 10
REWRITES_PER_API = 35
AI_RATE_LIMIT = 60
IMPORT_LOG_TEXT = "task=cvs.tasks.run_cv_import state=SUCCESS"


def run_two_replicas(deployment: Deployment) -> str:
    second_api, second_url = deployment.build_api("second-api")
    second_worker = deployment.build_worker("second-worker", expected_worker_count=2)
    with run_services(second_api, second_worker):
        clients = [ScenarioClient(deployment.api_url), ScenarioClient(second_url)]
        clients[1].http.headers = clients[0].http.headers  # Signs both in as one user.
        cv_ids = import_cvs(clients)
        status_counts = exceed_ai_rate_limit(clients, cv_ids[0])

    second_worker_count = second_worker.read_log().count(IMPORT_LOG_TEXT)
    check_equal("has_used_both_workers", 0 < second_worker_count < len(cv_ids), True)
    check_imports(deployment, clients[0], len(cv_ids))
    refused_count = 2 * REWRITES_PER_API - AI_RATE_LIMIT
    check_equal("status_counts", status_counts, {201: AI_RATE_LIMIT, 429: refused_count})
    check_equal("optimizations", clients[0].get_used_count("optimizations"), AI_RATE_LIMIT)
    return (
        f"{len(cv_ids)} uploads, {second_worker_count} on the second worker, each announced on "
        f"both sockets; {status_counts[201]} rewrites accepted and {status_counts[429]} throttled"
    )


def import_cvs(clients: list[ScenarioClient]) -> list[str]:
    with clients[0].open_socket() as first_socket, clients[1].open_socket() as second_socket:
        cv_ids = [client.start_import() for client in clients * UPLOADS_PER_API]
        wait_for_ready_events(first_socket, cv_ids)
        wait_for_ready_events(second_socket, cv_ids)
    return cv_ids


def exceed_ai_rate_limit(clients: list[ScenarioClient], cv_id: str) -> Counter[int]:
    fields = build_rewrite_fields(clients[0].get_resource(f"/cvs/{cv_id}"))
    with ThreadPoolExecutor(2 * REWRITES_PER_API) as executor:
        responses = executor.map(
            lambda client: client.post_resource("/rewrites", **fields), clients * REWRITES_PER_API
        )
        return Counter(response.status_code for response in responses)
