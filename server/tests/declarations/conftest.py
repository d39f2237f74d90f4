import pytest

from balcao.staff.models import StaffRole


@pytest.fixture
async def clerk_client(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)


@pytest.fixture
async def type_id(member_client):
    return (await member_client.get("/declaration-types")).json()["items"][0]["id"]


@pytest.fixture
def submit(member_client, type_id):
    return lambda **values: member_client.post("/declarations", json={"typeId": type_id} | values)


@pytest.fixture
async def request_id(submit):
    return (await submit()).json()["id"]


@pytest.fixture
async def started_url(clerk_client, request_id):
    """The staff URL of a request that is in progress."""
    url = f"/staff/declarations/{request_id}"
    await clerk_client.post(f"{url}/start")
    return url


@pytest.fixture
def read_request(member_client, request_id):
    async def read_request():
        return (await member_client.get(f"/declarations/{request_id}")).json()

    return read_request
