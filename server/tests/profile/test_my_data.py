import pytest

from balcao.core.clock import get_union_today
from balcao.members.models import Member
from dev.factories import FACTORY_PASSWORD
from tests.support.auth import change_password_during_check, extract_access_code, refresh, sign_in
from tests.support.forms import ADDRESS
from tests.support.images import create_image_bytes

NEW_EMAIL = {"email": "nova@example.org", "currentPassword": FACTORY_PASSWORD}


@pytest.fixture
def form(member):
    return {
        "birthDate": "1991-02-03",
        "phone": "(11) 98888-7777",
        "email": member.email,
        "address": ADDRESS,
    }


async def replace_password(client, current_password=FACTORY_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "nova senha segura"}
    return await client.put("/me/password", json=body)


async def upload_photo(client, upload_url):
    return await client.put(upload_url, files={"file": create_image_bytes()})


async def test_saved_data_is_read_back_without_masks(member_client, form):
    await member_client.put("/me", json=form)

    profile = (await member_client.get("/me")).json()

    assert (profile["phone"], profile["address"]["postalCode"], profile["address"]["state"]) == (
        "11988887777",
        "01310100",
        "SP",
    )


async def test_birth_date_of_a_child_is_refused(member_client, form):
    birth_date = f"{get_union_today().year - 1}-01-01"

    response = await member_client.put("/me", json=form | {"birthDate": birth_date})

    assert response.json()["fieldErrors"] == {"birthDate": "below_working_age"}


async def test_name_is_read_only(member_client, form):
    response = await member_client.put("/me", json=form | {"name": "Outro Nome"})

    assert response.json()["name"] == "Joana Pereira Lima"


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(None, "password_required"), ("wrong password", "current_password_incorrect")],
)
async def test_email_change_needs_the_current_password(
    member_client, form, password, expected_code
):
    response = await member_client.put("/me", json=form | NEW_EMAIL | {"currentPassword": password})

    assert response.json()["fieldErrors"] == {"currentPassword": expected_code}


async def test_email_change_notifies_the_old_address(member_client, member, form, mailer):
    await member_client.put("/me", json=form | NEW_EMAIL)

    assert [email.recipient for email in mailer.sent_emails] == [member.email]


async def test_email_change_voids_a_code_sent_to_the_old_address(
    member_client, member, form, mailer
):
    await member_client.post("/auth/reset", json={"cpf": member.cpf})
    code = extract_access_code(mailer.sent_emails[0].body)
    await member_client.put("/me", json=form | NEW_EMAIL)

    body = {"cpf": member.cpf, "code": code, "password": "nova senha segura"}

    assert (await member_client.post("/auth/reset/confirm", json=body)).status_code == 422


async def test_password_change_ends_other_sessions(client, member, member_client):
    other_token = (await sign_in(client, member.cpf)).json()["refreshToken"]

    await replace_password(member_client)

    assert (await refresh(client, other_token)).status_code == 401


async def test_password_change_gives_the_caller_a_new_session(client, member_client):
    tokens = (await replace_password(member_client)).json()

    assert (await refresh(client, tokens["refreshToken"])).status_code == 200


async def test_access_token_of_an_ended_session_cannot_write(member_client, form):
    await replace_password(member_client)

    assert (await member_client.put("/me", json=form)).status_code == 401


async def test_guessing_the_current_password_locks_the_account(member_client):
    responses = [await replace_password(member_client, "wrong password") for _ in range(5)]

    assert responses[-1].status_code == 423


async def test_member_adds_a_missing_card_photo(client, member_client):
    await upload_photo(client, (await member_client.post("/me/photo-upload")).json()["uploadUrl"])

    assert (await member_client.get("/me")).json()["hasPhoto"] is True


async def test_member_cannot_replace_the_card_photo(client, member_client):
    upload_url = (await member_client.post("/me/photo-upload")).json()["uploadUrl"]
    await upload_photo(client, upload_url)

    assert (await upload_photo(client, upload_url)).json()["code"] == "photo_already_set"


async def test_password_changed_during_its_check_is_refused(member_client, runtime, monkeypatch):
    change_password_during_check(monkeypatch, runtime, Member)

    body = {"currentPassword": FACTORY_PASSWORD, "newPassword": "nova senha segura"}
    response = await member_client.put("/me/password", json=body)

    assert response.json()["code"] == "current_password_incorrect"
