import re

from sqlalchemy import update

from balcao.core.runtime import open_transaction
from balcao.rate_limits import lockout
from dev.factories import FACTORY_PASSWORD

UNKNOWN_CPF = "52998224725"


async def sign_in(client, cpf, password=FACTORY_PASSWORD):
    return await client.post("/auth/login", json={"cpf": cpf, "password": password})


async def fail_sign_ins(client, cpf, attempt_count):
    return [await sign_in(client, cpf, "wrong password") for _ in range(attempt_count)]


async def refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


def extract_access_code(email_body):
    return re.search(r"\b[0-9]{6}\b", email_body).group()


def change_password_during_check(monkeypatch, runtime, model):
    """Make every `model` row get another password while the next one is being verified."""

    async def verify_and_change_password(_password, _password_hash):
        async with open_transaction(runtime) as session:
            await session.execute(update(model).values(password_hash="another hash"))
        return True

    monkeypatch.setattr(lockout, "verify_password", verify_and_change_password)
