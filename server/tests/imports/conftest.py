import pytest

from balcao.staff.models import StaffRole
from tests.support.imports import ImportDriver


@pytest.fixture
async def clerk(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)


@pytest.fixture
def driver(clerk, runtime):
    return ImportDriver(clerk, runtime)
