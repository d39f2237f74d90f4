import pytest

from balcao.postal_codes.models import PostalCodeEntry


@pytest.mark.parametrize("code", ["01001000", "01001-000"])
async def test_known_code_returns_its_address(client, session, code):
    address = {"street": "Praça da Sé", "district": "Sé", "city": "São Paulo", "state": "SP"}
    session.add(PostalCodeEntry(code="01001000", **address))
    await session.commit()

    response = await client.get(f"/cep/{code}")

    assert response.json() == address


async def test_unknown_code_is_not_found(client):
    response = await client.get("/cep/00000000")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_malformed_code_is_refused(client):
    response = await client.get("/cep/123")

    assert response.status_code == 422
