"""Runs load and fault scenarios against a private deployment. See docs/reliability.md."""

import argparse
import signal
import sys
import traceback

import httpx
from websockets.exceptions import WebSocketException

from reliability.checks import CheckError
from reliability.deployment import Deployment, run_deployment
from reliability.scenarios import load, logs, outages, replicas, workers

SCENARIOS = {
    "log-audit": logs.run_log_audit,
    "slow-provider": load.run_slow_provider,
    "client-disconnect": load.run_client_disconnect,
    "concurrent-uploads": load.run_concurrent_uploads,
    "two-replicas": replicas.run_two_replicas,
    "killed-child": workers.run_killed_child,
    "killed-worker": workers.run_killed_worker,
    "pdf-bomb": workers.run_pdf_bomb,
    "redis-restart": outages.run_redis_restart,
    "postgres-restart": outages.run_postgres_restart,
    "smtp-refusal": outages.run_smtp_refusal,
    "storage-failure": outages.run_storage_failure,
}
SCENARIO_ERRORS = (CheckError, RuntimeError, TimeoutError, httpx.HTTPError, WebSocketException)
LOG_TAIL_LINE_COUNT = 20


def run_scenario(name: str, deployment: Deployment) -> bool:
    """Print the result of the scenario, and return whether it passed."""
    try:
        print(f"PASS {name}: {SCENARIOS[name](deployment)}", flush=True)
    except SCENARIO_ERRORS as error:
        print(f"FAIL {name}: {error}", flush=True)
        traceback.print_exc()
        for service in (deployment.api, deployment.worker):
            lines = service.read_log().splitlines()[-LOG_TAIL_LINE_COUNT:]
            print(f"End of {service.log_path.name}:", *lines, sep="\n  ", file=sys.stderr)
        return False
    return True


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("scenarios", nargs="*", default=list(SCENARIOS), help=", ".join(SCENARIOS))
    names = parser.parse_args().scenarios
    if unknown_names := set(names) - SCENARIOS.keys():
        parser.error(f"unknown scenarios: {', '.join(sorted(unknown_names))}")

    signal.signal(signal.SIGTERM, lambda *_: sys.exit(1))
    with run_deployment() as deployment:
        results = [run_scenario(name, deployment) for name in names]
    sys.exit(0 if all(results) else 1)


if __name__ == "__main__":
    main()
