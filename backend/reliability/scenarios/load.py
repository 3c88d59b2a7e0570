import statistics
import time
import uuid
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx

from dev.mock_provider import build_chat_response
from dev.temporary_server import wait_until
from reliability.checks import check_at_most, check_equal, check_imports, check_storage
from reliability.client import CV_FILE, ScenarioClient, build_rewrite_fields, wait_for_ready_events
from reliability.deployment import Deployment

AI_USER_COUNT = 10
AI_REQUEST_COUNT = 100
PROVIDER_DELAY_SECONDS = 20
SAMPLING_SECONDS = 10
MAX_LATENCY_RATIO = 2

# More than the database pool holds, so that a leak of connections exhausts it.
ABANDONED_REQUEST_COUNT = 25
CLIENT_TIMEOUT_SECONDS = 3

UPLOAD_USER_COUNT = 50
UPLOADS_PER_USER = 4


def run_slow_provider(deployment: Deployment) -> str:
    clients = [ScenarioClient(deployment.api_url) for _ in range(AI_USER_COUNT)]
    requests = [(client, build_rewrite_fields(client.import_cv(CV_FILE))) for client in clients]
    idle_p95_ms = measure_list_p95_ms(clients[0])

    delay_rewrites(deployment, AI_REQUEST_COUNT, PROVIDER_DELAY_SECONDS)
    with ThreadPoolExecutor(AI_REQUEST_COUNT) as executor:
        futures = [
            executor.submit(client.post_resource, "/rewrites", **fields)
            for client, fields in requests * (AI_REQUEST_COUNT // AI_USER_COUNT)
        ]
        wait_until(lambda: len(deployment.provider.chat.requests) == AI_REQUEST_COUNT)
        loaded_p95_ms = measure_list_p95_ms(clients[0])
        check_equal("finished_during_sampling", sum(future.done() for future in futures), 0)

    status_counts = Counter(future.result().status_code for future in futures)
    used_count = sum(client.get_used_count("optimizations") for client in clients)
    check_equal("status_counts", status_counts, {201: AI_REQUEST_COUNT})
    check_equal("optimizations", used_count, AI_REQUEST_COUNT)
    check_at_most("loaded_p95_ms", loaded_p95_ms, MAX_LATENCY_RATIO * idle_p95_ms)
    return (
        f"GET /cvs p95 {idle_p95_ms:.0f} ms idle and {loaded_p95_ms:.0f} ms under load; "
        f"{used_count} rewrites succeeded and counted"
    )


def run_client_disconnect(deployment: Deployment) -> str:
    client = ScenarioClient(deployment.api_url)
    fields = build_rewrite_fields(client.import_cv(CV_FILE))
    bodies = [{"id": str(uuid.uuid4()), **fields} for _ in range(ABANDONED_REQUEST_COUNT)]

    def abandon_request(body: dict[str, str]) -> None:
        with suppress(httpx.ReadTimeout):
            client.http.post("/rewrites", json=body, timeout=CLIENT_TIMEOUT_SECONDS)

    delay_rewrites(deployment, len(bodies), CLIENT_TIMEOUT_SECONDS + 1)
    with ThreadPoolExecutor(len(bodies)) as executor:
        list(executor.map(abandon_request, bodies))
    wait_until(lambda: client.get_used_count("optimizations") == len(bodies))
    for body in bodies:
        client.create_resource("/rewrites", **body)

    check_equal("optimizations", client.get_used_count("optimizations"), len(bodies))
    check_equal("provider_call_count", len(deployment.provider.chat.requests), len(bodies))
    return f"{len(bodies)} abandoned rewrites returned on retry, each generated and counted once"


def run_concurrent_uploads(deployment: Deployment) -> str:
    clients = [ScenarioClient(deployment.api_url) for _ in range(UPLOAD_USER_COUNT)]

    def import_cvs(client: ScenarioClient) -> None:
        with client.open_socket() as socket:
            for _ in range(UPLOADS_PER_USER):
                wait_for_ready_events(socket, [client.start_import()])

    start_time = time.monotonic()
    with ThreadPoolExecutor(UPLOAD_USER_COUNT) as executor:
        list(executor.map(import_cvs, clients))
    duration_seconds = time.monotonic() - start_time

    for client in clients:
        check_imports(deployment, client, UPLOADS_PER_USER)
    check_storage(deployment)
    upload_count = UPLOAD_USER_COUNT * UPLOADS_PER_USER
    return f"{upload_count} uploads ready in {duration_seconds:.0f} s, with exact counters"


def delay_rewrites(deployment: Deployment, request_count: int, delay_seconds: float) -> None:
    response = build_chat_response({"text": "Led the team"}, delay_seconds=delay_seconds)
    deployment.provider.chat.requests.clear()
    deployment.provider.chat.enqueue(*[response] * request_count)


def measure_list_p95_ms(client: ScenarioClient) -> float:
    durations_ms = []
    deadline = time.monotonic() + SAMPLING_SECONDS
    while time.monotonic() < deadline:
        durations_ms.append(client.send_request("GET", "/cvs").elapsed.total_seconds() * 1000)
    return statistics.quantiles(durations_ms, n=20, method="inclusive")[-1]
