import pytest

from balcao.staff.models import StaffRole


@pytest.fixture
async def clerk(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)
