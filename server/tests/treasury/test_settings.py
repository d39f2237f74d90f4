import pytest

from balcao.staff.models import StaffRole
from dev.fee_factories import TREASURY_SETTINGS

PATH = "/staff/treasury/settings"


def change_account(**values):
    return {"bankAccount": TREASURY_SETTINGS["bankAccount"] | values}


async def test_saves_the_settings(treasury):
    changes = {"standardFeeAmount": "41.5", "pixKey": "11.222.333/0001-81"}

    await treasury.client.put(PATH, json=TREASURY_SETTINGS | changes)

    settings = await treasury.get("/treasury/settings")
    assert (settings["standardFeeAmount"], settings["pixKey"]) == ("41.50", "11222333000181")


async def test_a_stale_form_does_not_lower_the_banks_counters(treasury, remittance):
    account = (await treasury.client.put(PATH, json=TREASURY_SETTINGS)).json()["bankAccount"]

    assert (account["nextSlipNumber"], account["nextRemittanceNumber"]) == (2, 2)


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"pixKey": "chave"}, {"pixKey": "invalid_pix_key"}),
        (change_account(beneficiaryCode="1000000"), {"bankAccount": "invalid_beneficiary_code"}),
        (
            change_account(bankCode="001", beneficiaryCode="3141592"),
            {"bankAccount": "incomplete_bank_account"},
        ),
    ],
)
async def test_refuses_invalid_bank_details(treasury, changes, expected_errors):
    response = await treasury.client.put(PATH, json=TREASURY_SETTINGS | changes)

    assert response.json()["fieldErrors"] == expected_errors


async def test_bank_details_need_the_unions_cnpj(create_staff_client):
    client = await create_staff_client(StaffRole.TREASURY)

    response = await client.put(PATH, json=TREASURY_SETTINGS)

    assert response.json()["code"] == "union_details_missing"


async def test_other_departments_cannot_read_the_treasury(create_staff_client):
    client = await create_staff_client(StaffRole.FRONT_DESK)

    paths = ("treasury/settings", "fees", "remittances", "payments")

    assert [(await client.get(f"/staff/{path}")).status_code for path in paths] == [403] * 4
