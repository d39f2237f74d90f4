async def test_benefits_sort_by_partner_ignoring_accents(create_record, list_public_values):
    for name in ["Padaria", "Ótica", "academia"]:
        await create_record("benefits", partnerName=name)

    assert await list_public_values("/benefits", "partnerName") == ["academia", "Ótica", "Padaria"]


async def test_benefit_search_covers_the_description(create_record, list_public_values):
    await create_record("benefits")
    await create_record("benefits", partnerName="Ótica", description="Em lentes.")

    assert await list_public_values("/benefits", "partnerName", search="generico") == ["Drogaria"]


async def test_benefit_detail_has_conditions_and_a_bare_phone(client, create_record):
    benefit = await create_record("benefits", conditions="À vista.", phone="(19) 3555-0141")

    detail = (await client.get(f"/benefits/{benefit['id']}")).json()

    assert (detail["conditions"], detail["phone"]) == ("À vista.", "1935550141")


async def test_hidden_benefit_is_not_found(client, create_record):
    benefit = await create_record("benefits", isPublished=False)

    assert (await client.get(f"/benefits/{benefit['id']}")).status_code == 404


async def test_only_categories_with_published_content_are_listed(
    create_record, list_public_values, category_ids
):
    await create_record("news")
    await create_record("news", categoryId=category_ids["Clube"], status="draft")
    await create_record("benefits")

    assert await list_public_values("/categories", "name", kind="news") == ["Comunicados"]


async def test_category_name_is_unique_ignoring_accents(post_record):
    response = await post_record("categories", name="colonia de ferias")

    assert response.json()["code"] == "duplicate_category"


async def test_category_in_use_cannot_be_deleted(editor, create_record):
    article = await create_record("news")

    response = await editor.delete(f"/staff/categories/{article['categoryId']}")

    assert response.json()["code"] == "category_in_use"
