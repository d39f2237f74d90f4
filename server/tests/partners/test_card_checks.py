import base64
from datetime import date, timedelta

import pytest
import time_machine
from nacl.signing import VerifyKey

from balcao.cards.signing import SignedCard, create_qr_payload
from balcao.core.clock import get_now
from balcao.members.models import MemberStatus
from balcao.partners import card_checks
from balcao.rate_limits.service import RateLimit
from balcao.staff.models import StaffRole
from dev.factories import create_member

CARD = SignedCard("048213", date(2099, 12, 31))


@pytest.fixture
def qr_payload(settings):
    return create_qr_payload(settings, CARD)


@pytest.fixture
async def clerk(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)


@pytest.fixture
async def issued_key(clerk):
    return (await clerk.post("/staff/partner-keys", json={"partnerName": "Farmácia"})).json()


async def create_holder(session, **overrides):
    values = {"registration_number": "048213", "card_expiry": CARD.card_expiry}
    return await create_member(session, **values | overrides)


async def check_code(client, code, key=None):
    headers = {"X-Partner-Key": key} if key else {}
    return (await client.post("/web/card-checks", json={"code": code}, headers=headers)).json()


async def test_signed_qr_is_valid_without_a_key(client, session, qr_payload):
    await create_holder(session)

    check = await check_code(client, qr_payload)

    assert (check["result"], check["holder"]["name"]) == ("valid", "Joana Pereira Lima")


@pytest.mark.parametrize("status", ["suspended", "cancelled"])
async def test_saved_qr_shows_the_live_status(client, session, qr_payload, status):
    await create_holder(session, status=MemberStatus(status))

    assert (await check_code(client, qr_payload))["result"] == status


async def test_reason_for_a_suspension_is_not_disclosed(client, session, qr_payload):
    await create_holder(session, status=MemberStatus.SUSPENDED, status_reason="Inadimplente")

    assert "Inadimplente" not in str(await check_code(client, qr_payload))


@pytest.mark.parametrize(
    ("instant", "expected_result"),
    [("2027-03-11T02:59:00Z", "valid"), ("2027-03-11T03:00:00Z", "expired")],
)
async def test_card_expires_at_the_unions_midnight(
    client, session, qr_payload, instant, expected_result
):
    await create_holder(session, card_expiry=date(2027, 3, 10))

    with time_machine.travel(instant):
        assert (await check_code(client, qr_payload))["result"] == expected_result


async def test_erased_member_is_not_disclosed(client, session, qr_payload):
    await create_holder(session, erased_at=get_now())

    check = await check_code(client, qr_payload)

    assert (check["result"], check["holder"]) == ("not_found", None)


async def test_altered_qr_discloses_no_holder(client, session, qr_payload):
    await create_holder(session, registration_number="048214")

    check = await check_code(client, qr_payload.replace("048213", "048214"))

    assert (check["result"], check["holder"]) == ("not_authentic", None)


@pytest.mark.parametrize("code", ["https://example.org/", "||", "1|2|ção", "1\x002"])
async def test_unrelated_code_is_not_authentic(client, code):
    assert (await check_code(client, code))["result"] == "not_authentic"


async def test_number_lookup_requires_a_key(client, session):
    await create_holder(session)

    assert (await check_code(client, "048213"))["code"] == "partner_key_required"


async def test_key_allows_a_number_without_its_leading_zero(client, session, issued_key):
    await create_holder(session)

    assert (await check_code(client, "48213", issued_key["key"]))["result"] == "valid"


async def test_exact_number_precedes_the_padded_one(client, session, issued_key):
    await create_holder(session)
    await create_holder(session, registration_number="48213", name="Rui Dias")

    assert (await check_code(client, "48213", issued_key["key"]))["holder"]["name"] == "Rui Dias"


async def test_key_is_accepted_in_lowercase_without_hyphens(client, issued_key):
    typed_key = issued_key["key"].replace("-", "").lower()

    response = await client.get("/web/partner", headers={"X-Partner-Key": typed_key})

    assert response.json() == {"partnerName": "Farmácia"}


async def test_revoked_key_is_refused(client, clerk, issued_key):
    await clerk.delete(f"/staff/partner-keys/{issued_key['id']}")

    assert (await check_code(client, "048213", issued_key["key"]))["code"] == "invalid_partner_key"


async def test_key_list_omits_the_key(clerk, issued_key):
    response = await clerk.get("/staff/partner-keys")

    assert response.json()["total"] == 1
    assert issued_key["key"] not in response.text


async def test_number_lookups_are_limited_per_key(client, issued_key, monkeypatch):
    monkeypatch.setattr(card_checks, "NUMBER_LOOKUPS", RateLimit("test", 1, timedelta(days=1)))
    await check_code(client, "000001", issued_key["key"])

    assert (await check_code(client, "000002", issued_key["key"]))["code"] == "rate_limited"


async def test_published_key_verifies_a_card_offline(client, qr_payload):
    public_key = (await client.get("/web/card-public-key")).json()["hex"]
    message, signature = qr_payload.rsplit("|", 1)

    verified_message = VerifyKey(bytes.fromhex(public_key)).verify(
        message.encode(), base64.urlsafe_b64decode(f"{signature}==")
    )

    assert verified_message == b"048213|2099-12-31"
