import asyncio
from contextlib import contextmanager
from io import BytesIO

import psutil
import pytest
from PIL import Image
from pypdf import PdfWriter

from balcao.core.models import Base
from dev.clinic_factories import create_practice
from dev.factories import create_dependent
from tests.support.images import create_image_bytes

DEPENDENT = {
    "name": "Ana Lima",
    "birthDate": "1990-01-01",
    "kinship": "spouse",
    "cpf": "52998224725",
}


def create_pdf_bytes():
    writer, output = PdfWriter(), BytesIO()
    writer.add_blank_page(100, 100)
    writer.write(output)
    return output.getvalue()


@contextmanager
def break_media_directory(directory):
    """Put a file at the directory's path, which stops root too, unlike a permission change."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)


@pytest.fixture
async def declaration_url(member_client, staff_client):
    type_id = (await member_client.get("/declaration-types")).json()["items"][0]["id"]
    request = await member_client.post("/declarations", json={"typeId": type_id})
    url = f"/staff/declarations/{request.json()['id']}"
    await staff_client.post(f"{url}/start")
    return url


@pytest.fixture
async def uploads(session, member, member_client, declaration_url):
    """The method, URL and valid content of every upload route."""
    image = create_image_bytes()
    dependent = await create_dependent(session, member)
    professional = (await create_practice(session)).professional
    card_upload = (await member_client.post("/me/photo-upload")).json()
    saved_dependent = (await member_client.post("/dependents", json=DEPENDENT)).json()
    return [
        ("PUT", card_upload["uploadUrl"], image),
        ("PUT", saved_dependent["photoUploadUrl"], image),
        ("PUT", f"/staff/members/{member.id}/photo", image),
        ("PUT", f"/staff/members/{member.id}/dependents/{dependent.id}/photo", image),
        ("PUT", f"/staff/professionals/{professional.id}/photo", image),
        ("POST", "/staff/content-files?purpose=picture", image),
        ("PUT", f"{declaration_url}/file", create_pdf_bytes()),
        ("POST", "/staff/import-kinds/members/imports", b"Nome;CPF\n"),
        ("POST", "/staff/return-imports", b"0" * 240),
    ]


@pytest.fixture
async def responses_without_storage(server, staff_client, uploads):
    await server.wait_for_jobs()
    with break_media_directory(server.runtime.settings.media_directory):
        return [
            await staff_client.request(method, url, files={"file": content})
            for method, url, content in uploads
        ]


async def test_unwritable_directory_is_a_storage_error(responses_without_storage):
    codes = [response.json()["code"] for response in responses_without_storage]

    assert codes == ["storage_unavailable"] * 9


async def test_failed_upload_leaves_no_record_without_its_file(server, responses_without_storage):
    media_paths = [
        media_path
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if column.name.endswith("path")
        for media_path in await server.fetch_column(f"SELECT {column.name} FROM {table}")
        if media_path
    ]

    get_file_path = server.runtime.media.get_file_path
    assert {get_file_path(media_path).is_file() for media_path in media_paths} == {True}


async def test_unreadable_export_is_a_storage_error(server, staff_client):
    job_id = (await staff_client.post("/staff/member-exports", json={})).json()["id"]
    await server.wait_for_jobs()

    with break_media_directory(server.runtime.settings.media_directory):
        response = await staff_client.get(f"/staff/member-exports/{job_id}")

    assert response.json()["code"] == "storage_unavailable"


async def test_image_bomb_is_refused_without_being_decoded(server, staff_client, uploads):
    bomb = BytesIO()
    Image.new("1", (12_000, 12_000)).save(bomb, "PNG")
    process = psutil.Process(server.process.pid)
    initial_bytes = process.memory_info().rss

    responses = [
        await staff_client.request(method, url, files={"file": bomb.getvalue()})
        for method, url, _ in uploads[:6]
    ]

    assert {response.json()["code"] for response in responses} == {"image_too_large"}
    assert process.memory_info().rss - initial_bytes < 50_000_000


async def test_anonymous_upload_is_refused_before_its_body_is_sent(server):
    reader, writer = await asyncio.open_connection("127.0.0.1", server.port)

    writer.write(
        b"POST /staff/return-imports HTTP/1.1\r\nHost: localhost\r\nContent-Length: 100000000\r\n"
        b"Content-Type: multipart/form-data; boundary=x\r\n\r\n"
    )
    status_line = await asyncio.wait_for(reader.readline(), 60)
    writer.close()

    assert status_line == b"HTTP/1.1 401 Unauthorized\r\n"
