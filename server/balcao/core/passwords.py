import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from passlib.hash import argon2
from pydantic import StringConstraints

EnteredPassword = Annotated[
    str, StringConstraints(min_length=1, max_length=128, strip_whitespace=False)
]
NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128, strip_whitespace=False)
]

hasher = argon2.using(type="ID", memory_cost=19 * 1024, time_cost=2, parallelism=1)
# One thread bounds the CPU and memory that a burst of sign-ins takes from other requests.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")
DUMMY_HASH = hasher.hash(secrets.token_urlsafe())


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(executor, hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Compare with `password_hash`. A missing hash takes as long, so timing reveals no account."""
    return await asyncio.get_running_loop().run_in_executor(
        executor, hasher.verify, password, password_hash or DUMMY_HASH
    )
