"""Runs the API in a child process on a free loopback port, for tests and benchmarks."""

import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import uvicorn

from balcao.core.settings import Settings
from dev.app import create_development_app
from dev.settings import create_development_settings, get_database_name

CONNECTION_BACKLOG = 2048


@contextmanager
def run_api_process(settings: Settings) -> Iterator[str]:
    """Yield the process's `host:port`. Connections wait in the backlog until it has started."""
    with socket.create_server(("127.0.0.1", 0), backlog=CONNECTION_BACKLOG) as listener:
        arguments = [get_database_name(settings.database_url), str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "dev.api_process", *arguments],
            cwd=Path(__file__).parent.parent,
            pass_fds=[listener.fileno()],
            stdout=subprocess.DEVNULL,
        )
        address = f"127.0.0.1:{listener.getsockname()[1]}"
    try:
        yield address
    finally:
        process.kill()
        process.wait()


def serve_on_socket(database_name: str, file_descriptor: int) -> None:
    app = create_development_app(create_development_settings(database_name))
    config = uvicorn.Config(app, log_level="warning", ws_per_message_deflate=False)
    uvicorn.Server(config).run([socket.socket(fileno=file_descriptor)])


if __name__ == "__main__":
    serve_on_socket(sys.argv[1], int(sys.argv[2]))
