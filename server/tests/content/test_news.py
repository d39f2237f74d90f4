from datetime import timedelta

import pytest
import time_machine

from balcao.core.clock import get_now


def format_from_now(**offset):
    return (get_now() + timedelta(**offset)).isoformat()


async def test_published_article_has_blocks_and_an_ordered_gallery(
    client, create_record, upload_file
):
    first, second = await upload_file(), await upload_file()
    article = await create_record("news", bodyHtml="<p>Oi</p>", gallery=[second, first])

    item = (await client.get(f"/news/{article['id']}")).json()

    assert item["body"] == [
        {
            "type": "paragraph",
            "spans": [{"text": "Oi", "bold": False, "italic": False, "href": None}],
        }
    ]
    assert item["galleryUrls"] == [second["url"], first["url"]]


async def test_list_omits_bodies_and_galleries(client, create_record):
    await create_record("news", bodyHtml="<p>Oi</p>")

    (item,) = (await client.get("/news")).json()["items"]

    assert sorted(item) == [
        "category",
        "categoryId",
        "coverUrl",
        "id",
        "publishedAt",
        "summary",
        "thumbnailUrl",
        "title",
    ]


@pytest.mark.parametrize("status", ["draft", "scheduled"])
async def test_unpublished_article_is_invisible(client, create_record, status):
    article = await create_record("news", status=status, publishedAt=format_from_now(hours=1))

    assert (await client.get("/news")).json() == {"items": [], "nextCursor": None}
    assert (await client.get(f"/news/{article['id']}")).status_code == 404


async def test_scheduled_article_appears_at_its_time(create_record, list_public_values):
    await create_record("news", status="scheduled", publishedAt=format_from_now(hours=1))

    with time_machine.travel(get_now() + timedelta(minutes=61)):
        assert await list_public_values("/news", "title") == ["Aviso"]


@pytest.mark.parametrize(
    "published_at", [None, "2020-01-01T10:00:00-03:00", "0001-01-01T00:00:00+14:00"]
)
async def test_schedule_requires_a_future_time(post_record, published_at):
    response = await post_record("news", status="scheduled", publishedAt=published_at)

    assert response.json()["fieldErrors"] == {"publishedAt": "schedule_in_past"}


async def test_editing_keeps_the_publication_time(editor, create_record):
    article = await create_record("news")

    response = await editor.put(f"/staff/news/{article['id']}", json=article | {"title": "Novo"})

    assert response.json() == article | {"title": "Novo"}


async def test_editing_replaces_the_gallery(editor, create_record, upload_file):
    first, second, third = [await upload_file() for _ in range(3)]
    article = await create_record("news", gallery=[first, second])
    path = f"/staff/news/{article['id']}"

    await editor.put(path, json=article | {"gallery": [third, first]})

    assert (await editor.get(path)).json()["gallery"] == [third, first]


async def test_unpublishing_removes_a_cached_article(editor, create_record, list_public_values):
    article = await create_record("news")
    assert await list_public_values("/news", "title") == ["Aviso"]

    await editor.post(f"/staff/news/{article['id']}/unpublish")

    assert await list_public_values("/news", "title") == []


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("FERIAS colonia", ["Colônia"]),
        ("chalé", ["Colônia"]),
        ("strong", []),
        ("%", ["Reajuste de 6%"]),
    ],
)
async def test_search_ignores_accents_case_and_markup(
    create_record, list_public_values, search, expected_titles
):
    await create_record(
        "news", title="Colônia", summary="Férias", bodyHtml="<strong>Chale</strong>"
    )
    await create_record("news", title="Reajuste de 6%")

    assert await list_public_values("/news", "title", search=search) == expected_titles


async def test_list_filters_by_category(create_record, list_public_values, category_ids):
    await create_record("news")
    await create_record("news", title="Piscina", categoryId=category_ids["Clube"])

    assert await list_public_values("/news", "title", categoryId=category_ids["Clube"]) == [
        "Piscina"
    ]


async def test_next_page_is_unaffected_by_a_new_article(client, create_record):
    for title in "ABC":
        await create_record("news", title=title)
    first_page = (await client.get("/news?limit=2")).json()
    await create_record("news", title="D")

    next_page = (await client.get("/news", params={"cursor": first_page["nextCursor"]})).json()

    assert [item["title"] for item in first_page["items"] + next_page["items"]] == ["C", "B", "A"]
    assert next_page["nextCursor"] is None


async def test_paging_covers_articles_published_at_the_same_time(client, create_record):
    with time_machine.travel(get_now(), tick=False):
        for title in "ABC":
            await create_record("news", title=title)
    first_page = (await client.get("/news?limit=2")).json()

    next_page = (await client.get("/news", params={"cursor": first_page["nextCursor"]})).json()

    assert sorted(item["title"] for item in first_page["items"] + next_page["items"]) == list("ABC")


@pytest.mark.parametrize("query", ["cursor=x", "cursor=WzFd", "cursor=ç", "limit=51", "search=%00"])
async def test_invalid_list_parameter_is_refused(client, query):
    assert (await client.get(f"/news?{query}")).status_code == 422


async def test_staff_list_filters_by_status(editor, create_record):
    await create_record("news")
    await create_record("news", title="Ideia", status="draft")

    page = (await editor.get("/staff/news?status=draft")).json()

    assert [item["title"] for item in page["items"]] == ["Ideia"]


async def test_benefit_category_is_refused(post_record, category_ids):
    response = await post_record("news", categoryId=category_ids["Saúde"])

    assert response.json()["code"] == "unknown_category"
