"""Behaviour that every content resource shares."""

import pytest

from balcao.staff.models import StaffRole

MARKUP = '<img src=x onerror="f()">javascript:f()'

TEXT_FIELDS = {
    "news": ["title", "summary"],
    "benefits": ["partnerName", "discount", "description", "conditions", "address"],
    "categories": ["name"],
    "locations": ["name", "hours"],
    "tour-spaces": ["name", "description"],
    "leaders": ["name", "role"],
}


@pytest.mark.parametrize("resource", TEXT_FIELDS)
async def test_markup_in_text_fields_is_stored_as_text(editor, create_record, resource):
    record = await create_record(resource)
    path = f"/staff/{resource}/{record['id']}"

    await editor.put(path, json=record | dict.fromkeys(TEXT_FIELDS[resource], MARKUP))

    saved = (await editor.get(path)).json()
    assert {saved[field] for field in TEXT_FIELDS[resource]} == {MARKUP}


async def test_article_body_is_sanitized_before_it_is_stored(create_record):
    article = await create_record("news", bodyHtml=f'<a href="javascript:f()">Oi</a>{MARKUP}')

    assert article["bodyHtml"] == "<a>Oi</a>javascript:f()"


async def test_client_cannot_choose_an_image_address(create_record, upload_file):
    image = await upload_file()

    article = await create_record("news", cover=image | {"url": "javascript:f()"})

    assert article["cover"] == image


@pytest.mark.parametrize(
    ("resource", "field"),
    [("benefits", "phone"), ("locations", "phone"), ("tour-spaces", "externalUrl")],
)
async def test_fields_that_become_links_refuse_javascript(post_record, resource, field):
    response = await post_record(resource, **{field: "javascript:f()"})

    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("resource", TEXT_FIELDS)
async def test_deleted_record_is_not_found(editor, create_record, resource):
    path = f"/staff/{resource}/{(await create_record(resource))['id']}"

    await editor.delete(path)

    assert (await editor.get(path)).status_code == 404


@pytest.mark.parametrize("resource", ["benefits", "locations", "tour-spaces"])
async def test_only_published_records_are_listed(create_record, list_public_values, resource):
    published = await create_record(resource)
    await create_record(resource, isPublished=False)

    assert await list_public_values(f"/{resource}", "id") == [published["id"]]


@pytest.mark.parametrize("resource", TEXT_FIELDS)
async def test_staff_list_holds_complete_records(editor, create_record, resource):
    record = await create_record(resource)

    assert record in (await editor.get(f"/staff/{resource}")).json()["items"]


async def test_repeated_create_returns_the_first_record(editor, valid_bodies):
    request = {"json": valid_bodies["news"], "headers": {"Idempotency-Key": "key"}}

    first, second = [await editor.post("/staff/news", **request) for _ in range(2)]

    assert (second.status_code, second.json()) == (201, first.json())


async def test_other_departments_are_forbidden(create_staff_client):
    client = await create_staff_client(StaffRole.TREASURY)

    responses = [await client.get(f"/staff/{resource}") for resource in [*TEXT_FIELDS, "pages"]]
    responses.append(await client.post("/staff/content-files"))

    assert {response.status_code for response in responses} == {403}
