"""gunicorn and Celery processes, started with the commands of docs/deployment.md."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Mapping, Sequence

import requests

from sumtick.config import BACKEND_DIRECTORY
from tests.support.concurrency import WAIT_TIMEOUT_SECONDS
from tests.support.services import LOOPBACK_HOST

Process = subprocess.Popen[bytes]


class Cluster:
    def __init__(self, environment: Mapping[str, str]) -> None:
        self._environment = {**os.environ, **environment}
        self._processes: list[Process] = []

    def start_api(self) -> str:
        """Start gunicorn on an unused port, and return its URL once it is healthy."""
        with socket.create_server((LOOPBACK_HOST, 0)) as listener:
            descriptor = listener.fileno()
            self._start_module(["gunicorn", "--bind", f"fd://{descriptor}"], pass_fds=[descriptor])
            url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        requests.get(f"{url}/health", timeout=WAIT_TIMEOUT_SECONDS).raise_for_status()
        return url

    def start_worker(self) -> Process:
        return self._start_module(
            ["celery", "--quiet", "--app", "sumtick.worker", "worker", "--beat"]
        )

    def kill_process(self, process: Process) -> None:
        """Send SIGKILL to `process` and its children."""
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        self._processes.remove(process)

    def close(self) -> None:
        for process in self._processes.copy():
            self.kill_process(process)

    def _start_module(self, arguments: Sequence[str], pass_fds: Sequence[int] = ()) -> Process:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=BACKEND_DIRECTORY,
            env=self._environment,
            pass_fds=pass_fds,
            process_group=0,
        )
        self._processes.append(process)
        return process
