"""A TCP relay in front of PostgreSQL, whose stop looks to the server like a database outage."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from urllib.parse import parse_qs, urlsplit

DEFAULT_SOCKET_DIRECTORIES = ("/run/postgresql", "/tmp")


async def open_database_connection(url):
    host = url.hostname or parse_qs(url.query).get("host", [os.environ.get("PGHOST")])[0]
    port = url.port or int(os.environ.get("PGPORT", "5432"))
    if host and not host.startswith("/"):
        return await asyncio.open_connection(host, port)
    directories = [host] if host else DEFAULT_SOCKET_DIRECTORIES
    paths = (Path(directory, f".s.PGSQL.{port}") for directory in directories)
    return await asyncio.open_unix_connection(next(filter(Path.exists, paths)))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65_536):
            writer.write(chunk)
            await writer.drain()
    writer.close()


class DatabaseRelay:
    def __init__(self, database_url):
        self.target_url = urlsplit(database_url)
        self.port = 0
        self.client_writers = set()

    @property
    def database_url(self):
        credentials, separator, _ = self.target_url.netloc.rpartition("@")
        return f"postgresql://{credentials}{separator}127.0.0.1:{self.port}{self.target_url.path}"

    async def start(self):
        self.listener = await asyncio.start_server(self.relay_connection, "127.0.0.1", self.port)
        self.port = self.listener.sockets[0].getsockname()[1]

    def stop(self):
        self.listener.close()
        for writer in self.client_writers:
            writer.transport.abort()

    async def relay_connection(self, client_reader, client_writer):
        self.client_writers.add(client_writer)
        database_reader, database_writer = await open_database_connection(self.target_url)
        await asyncio.gather(
            copy_stream(client_reader, database_writer), copy_stream(database_reader, client_writer)
        )
        self.client_writers.remove(client_writer)
