"""What Home downloads, with covers that compress worse than photographs."""

import random
from io import BytesIO

import pytest
from PIL import Image

HOME_PATHS = ["/union", "/news?limit=5"]


def create_noisy_photo():
    noise = Image.frombytes("RGB", (160, 120), random.Random(1).randbytes(160 * 120 * 3))
    output = BytesIO()
    noise.resize((640, 480), Image.Resampling.BICUBIC).save(output, "JPEG")
    return output.getvalue()


def count_bytes(responses):
    header_bytes = sum(
        len(name) + len(value) + 4 for response in responses for name, value in response.headers.raw
    )
    return header_bytes + sum(response.num_bytes_downloaded for response in responses)


@pytest.fixture
async def first_load(client, create_record, upload_file):
    cover = await upload_file("picture", create_noisy_photo())
    for index in range(6):
        await create_record("news", title=f"Notícia {index}", cover=cover, bodyHtml="texto " * 5000)
    return [await client.get(path) for path in HOME_PATHS]


@pytest.fixture
async def thumbnails(client, first_load):
    return [await client.get(item["thumbnailUrl"]) for item in first_load[1].json()["items"]]


async def test_first_home_load_is_under_150_kb(first_load, thumbnails):
    assert [response.status_code for response in thumbnails] == [200] * 5
    assert count_bytes(first_load + thumbnails) < 150_000


async def test_unchanged_home_reload_is_under_5_kb(client, first_load, thumbnails):
    reload = [
        await client.get(response.url, headers={"If-None-Match": response.headers["etag"]})
        for response in first_load
    ]

    assert [response.status_code for response in reload] == [304, 304]
    assert thumbnails[0].headers["cache-control"] == "public, max-age=31536000, immutable"
    assert count_bytes(reload) < 5_000
