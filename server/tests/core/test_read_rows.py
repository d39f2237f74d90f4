import asyncio

import pytest
from sqlalchemy import func, select

from balcao.core.database import Database

SELECT_BACKEND = select(func.pg_backend_pid().label("process_id"))


@pytest.fixture
async def database(settings):
    database = Database(settings)
    yield database
    await database.close()


async def test_connection_that_closed_in_the_pool_is_replaced(database, session):
    is_closed = asyncio.Event()
    async with database.read_engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
    driver_connection.add_termination_listener(lambda _: is_closed.set())
    await session.execute(select(func.pg_terminate_backend(driver_connection.get_server_pid())))
    await asyncio.wait_for(is_closed.wait(), timeout=10)

    assert len(await database.read_rows(SELECT_BACKEND, {})) == 1
