"""Runs `python -m balcao serve` on loopback, and creates its clients."""

import asyncio
import json
import os
import signal
import socket
import subprocess
import sys
from pathlib import Path

import psutil
from httpx2 import AsyncClient, TransportError
from sqlalchemy import text

from balcao.auth.sessions import start_session
from balcao.staff.dependencies import SESSION_COOKIE_NAME
from balcao.staff.models import StaffRole
from balcao.staff.sessions import start_staff_session
from dev.factories import create_staff

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await check_condition():  # noqa: ASYNC110 - the state is in another process.
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ProductionServer:
    """`runtime` reaches the database directly, and the server reaches it through `relay`."""

    def __init__(self, runtime, relay, smtp_port, directory):
        self.runtime = runtime
        self.relay = relay
        self.smtp_port = smtp_port
        self.directory = directory
        self.log_path = directory / "server.log"
        self.port = find_free_port()
        self.address = f"127.0.0.1:{self.port}"
        self.anonymous_client = self.create_client()

    def build_environment(self):
        settings = self.runtime.settings
        return os.environ | {
            "DATABASE_URL": self.relay.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "CARD_SIGNING_KEY": settings.card_signing_key.get_secret_value(),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "PUBLIC_URL": f"http://{self.address}",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_SENDER": "app@example.org",
            "SERVER_HOST": "127.0.0.1",
            "SERVER_PORT": str(self.port),
            "SERVER_WORKER_COUNT": "1",
            "SERVER_RUN_JOBS": "true",
            "SERVER_TRUSTED_PROXIES": "127.0.0.1",
            "SERVER_PORTAL_DIRECTORY": str(self.directory),
        }

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "balcao", "serve"],
                cwd=SERVER_DIRECTORY,
                env=self.build_environment(),
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def kill(self):
        """Send SIGKILL to the server and its job process."""
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def kill_job_process(self):
        children = psutil.Process(self.process.pid).children()
        (job_process,) = (child for child in children if "spawn_main" in " ".join(child.cmdline()))
        job_process.kill()

    async def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return (await self.anonymous_client.get("/health/ready")).is_success
        except TransportError:
            return False

    def read_logged_errors(self):
        entries = map(json.loads, self.log_path.read_text().splitlines())
        return [entry for entry in entries if entry["level"] == "error"]

    async def fetch_column(self, statement, **parameters):
        async with self.runtime.database.create_read_session() as session:
            return list(await session.scalars(text(statement), parameters))

    async def count_rows(self, table_and_condition, **parameters):
        statement = f"SELECT count(*) FROM {table_and_condition}"
        return (await self.fetch_column(statement, **parameters))[0]

    async def wait_for_jobs(self):
        async def are_jobs_finished():
            return await self.count_rows("jobs WHERE finished_at IS NULL") == 0

        await wait_until(are_jobs_finished)

    def create_client(self, **options):
        # Without verify=False, each client spends 50 ms loading certificates that it never uses.
        defaults = {"timeout": TIMEOUT_SECONDS, "trust_env": False, "verify": False}
        return AsyncClient(base_url=f"http://{self.address}", **defaults | options)

    async def create_member_client(self, member_id):
        async with self.runtime.database.create_session.begin() as session:
            tokens = await start_session(session, self.runtime.settings, member_id)
        return self.create_client(headers={"Authorization": f"Bearer {tokens.access_token}"})

    async def create_administrator_client(self):
        async with self.runtime.database.create_session() as session:
            staff = await create_staff(session, StaffRole.ADMINISTRATOR)
            token = start_staff_session(session, staff.id)
            await session.commit()
        return self.create_client(cookies={SESSION_COOKIE_NAME: token})
