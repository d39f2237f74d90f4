import pytest

from dev.fee_factories import configure_treasury

SETTINGS = {"name": "Sindicato de Manaus", "timeZone": "America/Manaus"}


async def test_initial_settings_can_be_saved_unchanged(administrator):
    initial_settings = (await administrator.get("/staff/union")).json()

    assert (await administrator.put("/staff/union", json=initial_settings)).status_code == 204


async def test_change_reaches_the_public_profile_at_once(administrator, client):
    await client.get("/union")

    await administrator.put("/staff/union", json=SETTINGS)

    profile = (await client.get("/union")).json()
    assert (profile["name"], profile["utcOffsetMinutes"]) == ("Sindicato de Manaus", -240)


@pytest.mark.parametrize(
    ("field", "value"), [("complaintUrl", "javascript:alert(1)"), ("timeZone", "Brasília")]
)
async def test_invalid_value_is_refused(administrator, field, value):
    response = await administrator.put("/staff/union", json=SETTINGS | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_cnpj_cannot_be_removed_while_slips_carry_it(administrator, session):
    await configure_treasury(session)
    await session.commit()

    response = await administrator.put("/staff/union", json=SETTINGS)

    assert response.json()["code"] == "union_details_missing"
