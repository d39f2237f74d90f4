import asyncio
from io import BytesIO

import pytest
from pypdf import PdfWriter

from balcao.staff.models import StaffRole


def create_pdf():
    output = BytesIO()
    writer = PdfWriter()
    writer.add_blank_page(100, 100)
    writer.write(output)
    return output.getvalue()


async def test_queue_lists_open_requests_oldest_first(clerk_client, submit, started_url):
    await clerk_client.post(f"{started_url}/reject", json={"reason": "Duplicado"})
    for notes in ("primeiro", "segundo"):
        await submit(notes=notes)

    queue = (await clerk_client.get("/staff/declarations?status=open")).json()

    assert [item["notes"] for item in queue["items"]] == ["primeiro", "segundo"]


@pytest.mark.parametrize(("search_text", "expected_total"), [("joana", 1), ("carlos", 0)])
async def test_queue_searches_by_member(clerk_client, request_id, search_text, expected_total):
    response = await clerk_client.get("/staff/declarations", params={"q": search_text})

    assert response.json()["total"] == expected_total


async def test_member_downloads_the_uploaded_file(client, clerk_client, started_url, read_request):
    pdf = create_pdf()

    await clerk_client.put(f"{started_url}/file", files={"file": ("declaracao.pdf", pdf)})

    assert (await client.get((await read_request())["fileUrl"])).content == pdf


async def test_file_that_is_only_named_pdf_is_refused(clerk_client, started_url, read_request):
    upload = {"file": ("declaracao.pdf", b"<html>", "application/pdf")}

    response = await clerk_client.put(f"{started_url}/file", files=upload)

    assert response.json()["code"] == "invalid_pdf"
    assert (await read_request())["status"] == "in_progress"


async def test_member_sees_the_rejection_reason(clerk_client, started_url, read_request):
    await clerk_client.post(f"{started_url}/reject", json={"reason": "Faltou a data."})

    request = await read_request()

    assert (request["status"], request["rejectionReason"]) == ("rejected", "Faltou a data.")


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [("generate", "declaration_ready"), ("reject", "declaration_rejected")],
)
async def test_finishing_pushes_one_notification(
    clerk_client, started_url, push_gateway, action, expected_kind
):
    await clerk_client.post(f"{started_url}/{action}", json={"text": "Texto", "reason": "Motivo"})

    assert [message.kind for message in push_gateway.sent_messages] == [expected_kind]


@pytest.mark.parametrize("action", ["generate", "reject"])
async def test_submitted_request_cannot_skip_in_progress(clerk_client, request_id, action):
    response = await clerk_client.post(
        f"/staff/declarations/{request_id}/{action}", json={"text": "Texto", "reason": "Motivo"}
    )

    assert (response.status_code, response.json()["code"]) == (409, "declaration_status_changed")


async def test_rejected_request_cannot_be_started_again(clerk_client, started_url):
    await clerk_client.post(f"{started_url}/reject", json={"reason": "Motivo"})

    assert (await clerk_client.post(f"{started_url}/start")).status_code == 409


async def test_only_one_of_two_concurrent_clerks_finishes_a_request(
    clerk_client, create_staff_client, started_url, push_gateway
):
    other_client = await create_staff_client(StaffRole.FRONT_DESK)

    responses = await asyncio.gather(
        clerk_client.post(f"{started_url}/generate", json={"text": "Texto"}),
        other_client.post(f"{started_url}/reject", json={"reason": "Motivo"}),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(push_gateway.sent_messages) == 1


async def test_communications_cannot_read_the_queue(create_staff_client):
    editor_client = await create_staff_client(StaffRole.COMMUNICATIONS)

    assert (await editor_client.get("/staff/declarations")).status_code == 403
