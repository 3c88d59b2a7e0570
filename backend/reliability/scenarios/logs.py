import re
from typing import Any

from dev.sample_audio import build_sample_audio
from dev.temporary_server import wait_until
from reliability.checks import check_equal
from reliability.client import ScenarioClient, build_rewrite_fields, wait_for_ready_events
from reliability.deployment import Deployment
from reliability.login import sign_in_by_email

JOB_TEXT = (
    "Fernway is hiring a backend engineer who knows Python, Django, PostgreSQL and Kubernetes."
)
REQUEST_ID_PATTERN = re.compile(r"request_id=[0-9a-f]{32}")


def run_log_audit(deployment: Deployment) -> str:
    client = ScenarioClient(deployment.api_url)
    services = (deployment.api, deployment.worker)
    for service in services:
        service.log_path.write_bytes(b"")

    private_texts = [client.tokens["user"]["email"], client.tokens["accessToken"], JOB_TEXT]
    private_texts += sign_in_by_email(deployment, client)
    with client.open_socket() as socket:
        response = client.post_resource("/cvs", fileKey=client.upload_file())
        wait_for_ready_events(socket, [response.json()["id"]])
        cv = client.get_resource(f"/cvs/{response.json()['id']}")
        private_texts += [line["text"] for section in cv["sections"] for line in section["items"]]
        private_texts += [*write_documents(client, cv), answer_interview(client, cv)]
        client.send_request("GET", "/me/export")
        client.send_request("DELETE", "/me")
    wait_until(lambda: "erase_account state=SUCCESS" in deployment.worker.read_log())

    log = "".join(service.read_log() for service in services)
    lines = log.splitlines()
    request_id = response.headers["X-Request-Id"]
    task_record = f"{request_id} core.task_logging task=cvs.tasks.run_cv_import"
    check_equal("logged_private_texts", [text for text in private_texts if text in log], [])
    check_equal("lines_without_id", [line for line in lines if not has_request_id(line)], [])
    check_equal("has_request_id_in_task", task_record in log, True)
    check_equal("has_socket_record", "WebSocket /events opened" in log, True)
    return f"{len(lines)} lines, each with a request id; none of {len(private_texts)} private texts"


def has_request_id(line: str) -> bool:
    return REQUEST_ID_PATTERN.search(line) is not None


def write_documents(client: ScenarioClient, cv: dict[str, Any]) -> list[str]:
    """Return the generated texts."""
    match = client.create_resource("/matches", cvId=cv["id"], text=JOB_TEXT)
    links = {"cvId": cv["id"], "jobDescriptionId": match["jobDescriptionId"]}
    rewrite = client.create_resource("/rewrites", **build_rewrite_fields(cv))
    client.create_resource("/tailored-cvs", **links)
    letter = client.create_resource("/cover-letters", tone="formal", length="short", **links)
    return [rewrite["suggestion"], letter["body"].splitlines()[0]]


def answer_interview(client: ScenarioClient, cv: dict[str, Any]) -> str:
    """Return the transcript of one answer."""
    interview = client.create_resource(
        "/interviews",
        role="Engineer",
        seniority="mid",
        style="mixed",
        questionCount=3,
        cvId=cv["id"],
    )
    path = f"/interviews/{interview['id']}"
    files = {"audio": ("answer.m4a", build_sample_audio(10))}
    draft = client.send_request("POST", f"{path}/answers", files=files).json()
    client.create_resource(f"{path}/answers/0/submit")
    client.create_resource(f"{path}/end")
    return str(draft["transcript"])
