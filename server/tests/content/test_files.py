import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from PIL import Image
from sqlalchemy import update

from balcao.content_files.cleanup import delete_unreferenced_files
from balcao.content_files.models import ContentFile
from balcao.core.clock import get_now
from tests.support.images import create_image_bytes
from tests.support.jobs import run_task

SVG_WITH_SCRIPT = b'<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'


async def read_image_size(client, url):
    return Image.open(BytesIO((await client.get(url)).content)).size


@pytest.mark.parametrize(
    ("purpose", "uploaded_size", "expected_sizes"),
    [
        ("picture", (2560, 1440), [(1280, 720), (288, 216)]),
        ("logo", (1024, 512), [(256, 128), (256, 128)]),
        ("portrait", (600, 900), [(320, 320), (320, 320)]),
        ("panorama", (8192, 4096), [(4096, 2048), (800, 450)]),
    ],
)
async def test_upload_is_resized_for_its_purpose(
    client, upload_file, purpose, uploaded_size, expected_sizes
):
    file = await upload_file(purpose, create_image_bytes(uploaded_size))

    sizes = [await read_image_size(client, file[name]) for name in ("url", "thumbnailUrl")]

    assert sizes == expected_sizes


@pytest.mark.parametrize(
    ("purpose", "content", "expected_code"),
    [
        pytest.param("picture", SVG_WITH_SCRIPT, "invalid_image", id="svg"),
        pytest.param("picture", b"", "invalid_image", id="empty"),
        pytest.param("picture", create_image_bytes()[:900], "invalid_image", id="truncated"),
        pytest.param("panorama", create_image_bytes(), "invalid_panorama", id="flat-photo"),
        pytest.param("document", b"<html></html>", "invalid_pdf", id="html"),
    ],
)
async def test_upload_is_checked_by_content(post_file, purpose, content, expected_code):
    assert (await post_file(purpose, content)).json()["code"] == expected_code


async def test_upload_over_the_byte_limit_is_refused(post_file):
    response = await post_file("picture", bytes(20 * 1024 * 1024 + 1))

    assert response.json()["code"] == "payload_too_large"


async def test_upload_over_the_pixel_limit_is_refused(post_file):
    output = BytesIO()
    Image.new("1", (5000, 5000)).save(output, "PNG")

    assert (await post_file("picture", output.getvalue())).json()["code"] == "image_too_large"


async def test_upload_cannot_serve_another_purpose(post_record, upload_file):
    response = await post_record("news", cover=await upload_file("logo"))

    assert response.json()["code"] == "unknown_file"


async def test_cleanup_deletes_only_old_unreferenced_uploads(
    client, runtime, create_record, upload_file
):
    cover, gallery_image, abandoned = [await upload_file() for _ in range(3)]
    await create_record("news", cover=cover, gallery=[gallery_image], status="draft")

    with time_machine.travel(get_now() + timedelta(days=3)):
        await delete_unreferenced_files(runtime)

    urls = [cover["url"], gallery_image["url"], abandoned["url"], abandoned["thumbnailUrl"]]
    assert [(await client.get(url)).status_code for url in urls] == [200, 200, 404, 404]


async def test_cleanup_works_in_a_process_that_imports_no_router(
    client, settings, session, create_record, upload_file
):
    cover, abandoned = await upload_file(), await upload_file()
    await create_record("news", cover=cover, status="draft")
    await session.execute(update(ContentFile).values(created_at=get_now() - timedelta(days=3)))
    await session.commit()

    with ProcessPoolExecutor(1, multiprocessing.get_context("spawn")) as process:
        process.submit(run_task, settings, delete_unreferenced_files).result()

    urls = [cover["url"], abandoned["url"]]
    assert [(await client.get(url)).status_code for url in urls] == [200, 404]


async def test_cleanup_keeps_the_upload_of_an_open_form(client, runtime, upload_file):
    file = await upload_file()

    await delete_unreferenced_files(runtime)

    assert (await client.get(file["url"])).status_code == 200
