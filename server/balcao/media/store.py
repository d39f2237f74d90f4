import asyncio
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from io import BytesIO
from pathlib import Path
from typing import BinaryIO, Literal
from uuid import uuid4

from balcao.media.errors import StorageUnavailableError
from balcao.media.signing import UrlSigner

DOWNLOAD_PURPOSE = "download"

uncommitted_paths: ContextVar[list[Path]] = ContextVar("uncommitted_paths")


@contextmanager
def delete_saved_files_on_error() -> Iterator[None]:
    """If the block raises, delete what `MediaStore.save` wrote in it.

    Commit after the block: a commit that fails with a lost connection can still have happened.
    """
    paths: list[Path] = []
    token = uncommitted_paths.set(paths)
    try:
        yield
    except BaseException:
        for path in paths:
            with suppress(OSError):
                path.unlink()
        raise
    finally:
        uncommitted_paths.reset(token)


def write_atomically(path: Path, content: bytes | BinaryIO) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".partial")
    try:
        with temporary_path.open("wb") as file:
            shutil.copyfileobj(BytesIO(content) if isinstance(content, bytes) else content, file)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def get_public_url(media_path: str) -> str:
    """Return the immutable URL of a file saved with `visibility="public"`."""
    return f"/media/{media_path}"


class MediaStore:
    """Files under the media directory. Records hold the `media_path` that `save` returns."""

    def __init__(self, directory: Path, url_signer: UrlSigner) -> None:
        self.directory = directory
        self.url_signer = url_signer

    def get_file_path(self, media_path: str) -> Path:
        return self.directory / media_path

    def get_signed_url(self, media_path: str) -> str:
        return f"/files/{self.url_signer.create_token(DOWNLOAD_PURPOSE, media_path)}"

    async def save(
        self,
        content: bytes | BinaryIO,
        suffix: str,
        visibility: Literal["private", "public"] = "private",
    ) -> str:
        name = uuid4().hex
        media_path = f"{visibility}/{name[:2]}/{name}{suffix}"
        path = self.get_file_path(media_path)
        uncommitted_paths.get([]).append(path)
        try:
            await asyncio.to_thread(write_atomically, path, content)
        except OSError as error:
            raise StorageUnavailableError from error
        return media_path

    async def read(self, media_path: str) -> bytes:
        try:
            return await asyncio.to_thread(self.get_file_path(media_path).read_bytes)
        except OSError as error:
            raise StorageUnavailableError from error

    async def delete(self, media_path: str) -> None:
        await asyncio.to_thread(self.get_file_path(media_path).unlink, missing_ok=True)
