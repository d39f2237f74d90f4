import pytest
import time_machine

from balcao.core.clock import get_now
from balcao.staff.models import StaffRole
from dev.clinic_factories import create_practice, create_slot
from tests.support.clinic import add_hours


@pytest.fixture
def frozen_clock():
    with time_machine.travel(get_now().replace(microsecond=0), tick=False):
        yield


@pytest.fixture
async def practice(session):
    return await create_practice(session)


@pytest.fixture
async def slot(session, practice):
    return await create_slot(session, practice, add_hours(48))


@pytest.fixture
async def clinic_client(create_staff_client):
    return await create_staff_client(StaffRole.CLINIC)
