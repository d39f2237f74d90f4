import os
from datetime import date, timedelta
from io import BytesIO

import pytest
from PIL import Image

from balcao.core.clock import get_union_today
from balcao.dependents.photos import DEPENDENT_PHOTO_FORMAT
from balcao.dependents.rules import is_cpf_required
from balcao.media.images import convert_image
from balcao.staff.models import StaffRole
from dev.factories import create_dependent, create_member
from tests.support.images import create_image_bytes

SPOUSE = {
    "name": "Paulo Lima",
    "birthDate": "1988-09-03",
    "kinship": "spouse",
    "cpf": "52998224725",
}


@pytest.fixture
async def spouse(member_client):
    return (await member_client.post("/dependents", json=SPOUSE)).json()


@pytest.fixture
async def photo_url(client, member_client, spouse):
    await client.put(spouse["photoUploadUrl"], files={"file": create_image_bytes()})
    return (await list_dependents(member_client))[0]["photoUrl"]


async def list_dependents(client):
    return (await client.get("/dependents")).json()["items"]


@pytest.mark.parametrize(
    ("today", "expected"), [(date(2027, 4, 21), False), (date(2027, 4, 22), True)]
)
def test_cpf_is_required_from_the_twelfth_birthday(today, expected):
    assert is_cpf_required(date(2015, 4, 22), today) is expected


async def test_adult_without_a_cpf_is_refused(member_client):
    response = await member_client.post("/dependents", json=SPOUSE | {"cpf": None})

    assert response.json()["fieldErrors"] == {"cpf": "dependent_cpf_required"}


async def test_cpf_of_another_dependent_is_refused(member_client, spouse):
    response = await member_client.post("/dependents", json=SPOUSE | {"name": "Outro"})

    assert response.json()["code"] == "family_cpf_repeated"


async def test_members_own_cpf_is_refused(member_client, member):
    response = await member_client.post("/dependents", json=SPOUSE | {"cpf": member.cpf})

    assert response.json()["code"] == "family_cpf_repeated"


async def test_edit_changes_the_kinship(member_client, spouse):
    await member_client.put(f"/dependents/{spouse['id']}", json=SPOUSE | {"kinship": "other"})

    assert [item["kinship"] for item in await list_dependents(member_client)] == ["other"]


async def test_deleted_dependent_can_be_added_again(member_client, spouse):
    await member_client.delete(f"/dependents/{spouse['id']}")

    await member_client.post("/dependents", json=SPOUSE)

    assert len(await list_dependents(member_client)) == 1


async def test_photo_is_served_as_a_512_pixel_jpeg(client, photo_url):
    photo = Image.open(BytesIO((await client.get(photo_url)).content))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_noisy_photo_stays_under_300_kb():
    noise = BytesIO()
    Image.frombytes("RGB", (512, 512), os.urandom(512 * 512 * 3)).save(noise, "PNG")

    assert len(convert_image(noise.getvalue(), DEPENDENT_PHOTO_FORMAT)) < 300_000


async def test_upload_over_300_kb_is_refused(client, spouse):
    response = await client.put(spouse["photoUploadUrl"], files={"file": bytes(307_201)})

    assert response.status_code == 413


async def test_deleting_a_dependent_erases_the_photo(client, member_client, spouse, photo_url):
    await member_client.delete(f"/dependents/{spouse['id']}")

    assert (await client.get(photo_url)).status_code == 404


async def test_upload_url_stops_working_after_deletion(client, member_client, spouse):
    await member_client.delete(f"/dependents/{spouse['id']}")

    response = await client.put(spouse["photoUploadUrl"], files={"file": create_image_bytes()})

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_members_dependent_answers_404(session, member_client, method):
    dependent = await create_dependent(session, await create_member(session))

    response = await member_client.request(method, f"/dependents/{dependent.id}", json=SPOUSE)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("role", "expected_status"), [(StaffRole.FRONT_DESK, 201), (StaffRole.CLINIC, 403)]
)
async def test_only_the_front_desk_adds_dependents(
    create_staff_client, member, role, expected_status
):
    client = await create_staff_client(role)

    response = await client.post(f"/staff/members/{member.id}/dependents", json=SPOUSE)

    assert response.status_code == expected_status


def build_child(name):
    birth_date = get_union_today() - timedelta(days=1000)
    return {"name": name, "birthDate": birth_date.isoformat(), "kinship": "child"}


@pytest.mark.parametrize(
    ("name", "expected_errors"),
    [
        ("LÉO  Lima", {"name": "dependent_repeated"}),
        ("😀", {"name": "invalid_name"}),
        ("Lia Lima", None),
    ],
    ids=["same_person", "no_letter", "twin"],
)
async def test_second_child_needs_another_name(member_client, name, expected_errors):
    await member_client.post("/dependents", json=build_child("Leo Lima"))

    response = await member_client.post("/dependents", json=build_child(name))

    assert response.json().get("fieldErrors") == expected_errors


async def test_dependent_cannot_be_renamed_into_another(member_client):
    await member_client.post("/dependents", json=build_child("Leo Lima"))
    twin = (await member_client.post("/dependents", json=build_child("Lia Lima"))).json()

    await member_client.put(f"/dependents/{twin['id']}", json=build_child("Léo Lima"))

    names = [item["name"] for item in await list_dependents(member_client)]
    assert names == ["Leo Lima", "Lia Lima"]


async def test_stored_repeat_stays_editable(session, member, member_client):
    child = build_child("Leo Lima")
    values = {"name": "Leo Lima", "birth_date": date.fromisoformat(child["birthDate"])}
    await create_dependent(session, member, **values)
    repeat = await create_dependent(session, member, **values)

    response = await member_client.put(
        f"/dependents/{repeat.id}", json=child | {"kinship": "other"}
    )

    assert response.json()["kinship"] == "other"
