from io import BytesIO

from pypdf import PdfWriter


async def get_first_text(client, slug):
    return (await client.get(f"/pages/{slug}")).json()["body"][0]["spans"][0]["text"]


async def test_new_database_has_only_the_privacy_policy(list_public_values):
    assert await list_public_values("/pages", "slug") == ["privacy"]


async def test_new_database_answers_empty_lists(client):
    paths = ["/news", "/benefits", "/locations", "/tour-spaces", "/categories?kind=news"]

    assert [(await client.get(path)).json()["items"] for path in paths] == [[]] * 5


async def test_staff_replace_the_privacy_policy(client, editor):
    await editor.put(
        "/staff/pages/privacy", json={"bodyHtml": "<p>Nossa.</p>", "isPublished": True}
    )

    assert await get_first_text(client, "privacy") == "Nossa."


async def test_emptied_and_hidden_privacy_policy_shows_the_default(client, editor):
    await editor.put("/staff/pages/privacy", json={"bodyHtml": "<p></p>", "isPublished": False})

    assert (await get_first_text(client, "privacy")).startswith("Esta política explica")


async def test_unpublished_page_is_not_found(client, editor):
    await editor.put("/staff/pages/history", json={"bodyHtml": "<p>1962</p>", "isPublished": False})

    assert (await client.get("/pages/history")).status_code == 404


async def test_page_body_is_sanitized(editor):
    body = {"bodyHtml": "<p>1962<script>f()</script></p>", "isPublished": True}

    response = await editor.put("/staff/pages/history", json=body)

    assert response.json()["bodyHtml"] == "<p>1962</p>"


async def test_leadership_page_lists_leaders_by_position(client, create_record):
    await create_record("leaders", name="Jorge", position=2)
    await create_record("leaders", name="Tereza", position=1)

    page = (await client.get("/pages/leadership")).json()

    assert [leader["name"] for leader in page["leaders"]] == ["Tereza", "Jorge"]


async def test_bylaws_pdf_is_public(client, editor, upload_file):
    writer, output = PdfWriter(), BytesIO()
    writer.add_blank_page(100, 100)
    writer.write(output)
    body = {"bodyHtml": None, "pdf": await upload_file("document", output.getvalue())}
    await editor.put("/staff/pages/bylaws", json=body | {"isPublished": True})

    response = await client.get((await client.get("/pages/bylaws")).json()["pdfUrl"])

    assert response.headers["content-type"] == "application/pdf"
    assert response.content == output.getvalue()
