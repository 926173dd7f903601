"""Runs an application under uvicorn, in its own processes, on a free loopback port."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import psutil

LOOPBACK_HOST = "127.0.0.1"
SERVER_FACTORY = "app.main:create_app"
WORKER_COUNT = 2
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 20
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class ServerProcess:
    port: int
    supervisor: psutil.Process

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def get_workers(self) -> list[psutil.Process]:
        # The supervisor's only other child is multiprocessing's resource tracker.
        return [
            child
            for child in self.supervisor.children()
            if "--multiprocessing-fork" in child.cmdline()
        ]


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_server(factory: str, environment: Mapping[str, str]) -> Iterator[ServerProcess]:
    """Yield the server once all of its workers have started, and stop it afterwards."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, NamedTemporaryFile() as log_file:
        supervisor = subprocess.Popen(
            [
                sys.executable,
                "-m",
                "uvicorn",
                "--factory",
                factory,
                f"--fd={listener.fileno()}",
                f"--workers={WORKER_COUNT}",
                f"--timeout-worker-healthcheck={WORKER_HEALTHCHECK_TIMEOUT_SECONDS}",
                "--no-access-log",
            ],
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )

        def have_workers_started() -> bool:
            log = Path(log_file.name).read_text()
            if supervisor.poll() is not None:
                raise RuntimeError(f"uvicorn exited with status {supervisor.returncode}:\n{log}")
            return log.count("Application startup complete") == WORKER_COUNT

        try:
            wait_until(have_workers_started)
            yield ServerProcess(listener.getsockname()[1], psutil.Process(supervisor.pid))
        finally:
            supervisor.terminate()
            supervisor.wait(TIMEOUT_SECONDS)
