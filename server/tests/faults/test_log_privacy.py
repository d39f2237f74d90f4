from tests.faults.server import wait_until


async def test_log_has_no_cpf_address_or_token(server, member, member_client, staff_client):
    upload_url = (await member_client.post("/me/photo-upload")).json()["uploadUrl"]
    await member_client.put(upload_url, files={"file": member.cpf.encode()})
    await member_client.get(f"/unknown/{member.cpf}")
    await member_client.post("/auth/login", json={"cpf": member.cpf, "password": "senha-errada"})
    await member_client.post("/auth/reset", json={"cpf": member.cpf})
    await staff_client.get("/staff/members", params={"q": member.cpf})

    async def has_logged_delivery_failure():
        return "email_delivery_failed" in server.log_path.read_text()

    await wait_until(has_logged_delivery_failure)

    secrets = [
        member.cpf,
        member.email,
        "senha-errada",
        upload_url.rpartition("/")[2],
        member_client.headers["Authorization"].removeprefix("Bearer "),
        *staff_client.cookies.values(),
    ]
    assert [secret for secret in secrets if secret in server.log_path.read_text()] == []
