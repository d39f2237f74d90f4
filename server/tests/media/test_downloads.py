from datetime import timedelta

import pytest

from balcao.media.errors import StorageUnavailableError
from balcao.media.store import MediaStore, get_public_url
from tests.support.clock import travel_by


@pytest.fixture
async def private_path(runtime):
    return await runtime.media.save(b"private content", ".pdf")


async def test_signed_url_serves_the_file(client, runtime, private_path):
    response = await client.get(runtime.media.get_signed_url(private_path))

    assert response.content == b"private content"


async def test_signed_url_expires(client, runtime, private_path):
    url = runtime.media.get_signed_url(private_path)

    with travel_by(timedelta(minutes=16)):
        assert (await client.get(url)).json()["code"] == "link_expired"


async def test_token_signed_for_another_purpose_is_refused(client, runtime, private_path):
    token = runtime.url_signer.create_token("upload", private_path)

    assert (await client.get(f"/files/{token}")).status_code == 404


async def test_private_file_has_no_public_url(client, private_path):
    assert (await client.get(get_public_url(private_path))).status_code == 404


async def test_public_file_is_cacheable_forever(client, runtime):
    public_path = await runtime.media.save(b"cover", ".webp", "public")

    response = await client.get(get_public_url(public_path))

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_unwritable_directory_is_a_storage_error(runtime, tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(StorageUnavailableError):
        await MediaStore(tmp_path / "file", runtime.url_signer).save(b"content", ".pdf")
