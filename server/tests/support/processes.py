import os
import ssl
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass

import httpx

from tests.support.ports import find_free_port
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

# Shared, because httpx would otherwise load the CA certificates again for each client.
_SSL_CONTEXT = ssl.create_default_context()


@contextmanager
def run_python_process(*arguments, **environment):
    """Run `python *arguments` with `environment` added to os.environ, and kill it on exit."""
    command = [sys.executable, *map(str, arguments)]
    with subprocess.Popen(command, env={**os.environ, **environment}) as process:
        try:
            yield process
        finally:
            process.kill()


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen
    port: int

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def create_client(self, headers=None):
        return httpx.AsyncClient(
            base_url=self.url,
            headers=headers,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=_SSL_CONTEXT,
        )

    def kill(self):
        self.process.kill()
        self.process.wait()


@asynccontextmanager
async def run_api_process(*, log_level="warning", **environment):
    """Serve the API with uvicorn on a free loopback port, and yield once it is healthy."""
    port = find_free_port()
    arguments = (
        *("-m", "uvicorn", "--factory", "fixfolio.main:create_app"),
        *("--host", "127.0.0.1", "--port", port),
        *("--ws-per-message-deflate", "false", "--log-level", log_level),
    )
    with run_python_process(*arguments, **environment) as process:
        api = ApiProcess(process, port)
        async with api.create_client() as client:
            await wait_until(lambda: _check_health(process, client))
        yield api


async def _check_health(process, client):
    if process.poll() is not None:
        raise RuntimeError(f"uvicorn exited with status {process.returncode} during start-up")
    try:
        return (await client.get("/health")).is_success
    except httpx.ConnectError:
        return False
