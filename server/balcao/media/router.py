import asyncio
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter
from fastapi import Path as PathParameter
from fastapi.responses import FileResponse

from balcao.core.dependencies import CurrentRuntime
from balcao.core.errors import NotFoundError
from balcao.media.store import DOWNLOAD_PURPOSE

# Clients reach these routes through URLs in other responses, not through generated endpoints.
router = APIRouter(include_in_schema=False)


async def build_file_response(file_path: Path, cache_control: str) -> FileResponse:
    if not await asyncio.to_thread(file_path.is_file):
        raise NotFoundError("The file does not exist.")
    return FileResponse(file_path, headers={"Cache-Control": cache_control})


@router.get("/files/{token}")
async def download_private_file(token: str, runtime: CurrentRuntime) -> FileResponse:
    media_path = runtime.url_signer.read_token(DOWNLOAD_PURPOSE, token)
    return await build_file_response(runtime.media.get_file_path(media_path), "no-store")


@router.get("/media/public/{name:path}")
async def download_public_file(
    name: Annotated[str, PathParameter(pattern=r"^[0-9a-f]{2}/[0-9a-f]{32}\.[a-z]{3,4}$")],
    runtime: CurrentRuntime,
) -> FileResponse:
    file_path = runtime.media.get_file_path(f"public/{name}")
    return await build_file_response(file_path, "public, max-age=31536000, immutable")
