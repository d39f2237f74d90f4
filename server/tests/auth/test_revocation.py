import asyncio
from datetime import timedelta

import pytest

from balcao.auth.sessions import end_all_sessions
from balcao.live.hub import LiveHub
from tests.support.auth import sign_in
from tests.support.clock import travel_by


@pytest.fixture
async def hub(app, monkeypatch):
    """The worker's hub, listening since before the test's tokens were issued."""
    hub = app.state.live_hub
    await hub.is_listening.wait()
    monkeypatch.setattr(hub, "listening_since", hub.listening_since - timedelta(minutes=1))
    return hub


@pytest.fixture
async def tokens(hub, client, member):
    return (await sign_in(client, member.cpf)).json()


async def get_fees_status(client, tokens):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    return (await client.get("/fees", headers=headers)).status_code


async def wait_for_event(hub, member, action):
    with hub.subscribe(member.id) as subscription:
        await action
        await asyncio.wait_for(subscription.wait_for_topics(), timeout=10)


def sign_out(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def test_read_is_refused_after_sign_out(hub, client, member, tokens):
    assert await get_fees_status(client, tokens) == 200

    await wait_for_event(hub, member, sign_out(client, tokens))

    assert await get_fees_status(client, tokens) == 401


async def test_read_is_refused_after_every_session_ends(hub, client, member, session, tokens):
    await end_all_sessions(session, member.id)

    await wait_for_event(hub, member, session.commit())

    assert await get_fees_status(client, tokens) == 401


async def test_another_device_still_reads_after_sign_out(hub, client, member, tokens):
    other_tokens = (await sign_in(client, member.cpf)).json()

    await wait_for_event(hub, member, sign_out(client, tokens))

    assert await get_fees_status(client, other_tokens) == 200


@pytest.mark.parametrize("is_listening", [False, True], ids=["disconnected", "started_later"])
async def test_worker_that_missed_the_sign_out_refuses_the_token(
    app, runtime, client, tokens, monkeypatch, is_listening
):
    await sign_out(client, tokens)
    new_hub = LiveHub(runtime.settings.database_url, runtime.clear_caches)
    if is_listening:
        new_hub.is_listening.set()
    else:
        new_hub.listening_since -= timedelta(minutes=1)
    monkeypatch.setattr(app.state, "live_hub", new_hub)

    assert await get_fees_status(client, tokens) == 401


async def test_token_that_was_accepted_still_expires(client, tokens):
    assert await get_fees_status(client, tokens) == 200

    with travel_by(timedelta(minutes=10)):
        assert await get_fees_status(client, tokens) == 401
