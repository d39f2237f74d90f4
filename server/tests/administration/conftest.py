import pytest

from balcao.staff.models import StaffRole


@pytest.fixture
async def administrator(create_staff_client):
    return await create_staff_client(StaffRole.ADMINISTRATOR)
