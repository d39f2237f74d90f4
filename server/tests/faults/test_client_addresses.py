"""The server trusts a proxy at 127.0.0.1. The route under test allows 20 requests an address."""

from httpx2 import AsyncHTTPTransport

from dev.factories import generate_cpf


async def count_refusals(client, forwarded_values, path="/web/deletion-requests"):
    refusal_count = 0
    for value in forwarded_values:
        body = {"cpf": generate_cpf(), "name": "Ana Lima", "contact": "ana@example.org"}
        response = await client.post(path, json=body, headers={"X-Forwarded-For": value})
        assert response.is_success or response.status_code == 429, response.text
        refusal_count += response.status_code == 429
    return refusal_count


async def test_clients_behind_the_proxy_have_separate_limits(server):
    values = [f"192.0.2.{index}" for index in range(21)]

    assert await count_refusals(server.anonymous_client, values) == 0


async def test_address_that_a_client_prepends_is_ignored(server):
    values = [f"192.0.2.{index}, 198.51.100.1" for index in range(21)]

    assert await count_refusals(server.anonymous_client, values) == 1


async def test_header_from_an_untrusted_peer_is_ignored(server):
    client = server.create_client(transport=AsyncHTTPTransport(local_address="127.0.0.2"))

    assert await count_refusals(client, [f"203.0.113.{index}" for index in range(21)]) == 1


async def test_addresses_of_one_ipv6_network_share_a_limit(server):
    values = [f"2001:db8::{index}" for index in range(21)]

    assert await count_refusals(server.anonymous_client, values) == 1


async def test_many_members_behind_one_carrier_address_can_request_codes(server):
    values = ["198.51.100.2"] * 50

    assert await count_refusals(server.anonymous_client, values, "/auth/reset") == 0
