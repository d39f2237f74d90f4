import base64
from datetime import date

import pytest
from nacl.signing import VerifyKey

from balcao.cards.signing import (
    SignedCard,
    create_qr_payload,
    get_signing_key,
    verify_qr_payload,
)
from balcao.members.models import Employer, MemberStatus
from balcao.members.photos import set_member_photo
from dev.factories import create_member
from tests.support.images import create_image_bytes

CARD = SignedCard("048213", date(2027, 12, 31))


async def test_card_has_the_members_snapshot(session, create_member_client):
    member = await create_member(
        session,
        name="Mariana Alves Rocha",
        registration_number="048213",
        card_expiry=date(2027, 12, 31),
        job_title="Operadora de caixa",
        employer=Employer(name="Boa Praça"),
        status=MemberStatus.SUSPENDED,
        status_reason="Em revisão",
    )
    client = await create_member_client(member)

    card = (await client.get("/me/card")).json()

    assert card["member"] == {
        "id": str(member.id),
        "name": "Mariana Alves Rocha",
        "registrationNumber": "048213",
        "company": "Boa Praça",
        "jobTitle": "Operadora de caixa",
        "cardExpiry": "2027-12-31",
        "status": "suspended",
        "memberSince": None,
        "photoUrl": None,
    }


async def test_card_carries_the_unions_offset(member_client):
    assert (await member_client.get("/me/card")).json()["utcOffsetMinutes"] == -180


async def test_card_embeds_the_photo(session, runtime, member, member_client):
    await set_member_photo(session, runtime.media, member, create_image_bytes())
    await session.commit()

    card = (await member_client.get("/me/card")).json()

    assert card["member"]["photoUrl"].startswith("data:image/jpeg;base64,/9j/")


async def test_qr_signature_verifies_with_the_public_key_alone(settings, member, member_client):
    public_key = VerifyKey(bytes(get_signing_key(settings).verify_key))
    qr_payload = (await member_client.get("/me/card")).json()["qrPayload"]
    message, _, signature = qr_payload.rpartition("|")

    verified = public_key.verify(message.encode(), base64.urlsafe_b64decode(signature + "=="))

    assert verified.decode() == f"{member.registration_number}|{member.card_expiry}"


def test_signed_payload_yields_its_card(settings):
    assert verify_qr_payload(settings, create_qr_payload(settings, CARD)) == CARD


def test_payload_with_an_altered_expiry_is_refused(settings):
    altered_payload = create_qr_payload(settings, CARD).replace("2027-12-31", "2028-12-31")

    assert verify_qr_payload(settings, altered_payload) is None


@pytest.mark.parametrize("payload", ["", "048213", "048213|2027-12-31|", "a|b|ç", "||||"])
def test_malformed_payload_is_refused(settings, payload):
    assert verify_qr_payload(settings, payload) is None
