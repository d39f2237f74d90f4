from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.runtime import Runtime, run_after_commit


def delete_file_after_commit(session: AsyncSession, media_path: str | None) -> None:
    """Delete a file only once no committed record points at it."""
    if media_path is None:
        return

    async def delete_file(runtime: Runtime) -> None:
        await runtime.media.delete(media_path)

    run_after_commit(session, delete_file)
