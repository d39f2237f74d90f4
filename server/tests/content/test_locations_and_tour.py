import pytest

from tests.support.images import create_image_bytes


@pytest.fixture
async def panorama(upload_file):
    return await upload_file("panorama", create_image_bytes((800, 400)))


async def test_headquarters_is_listed_first(create_record, list_public_values):
    for kind in ["leisure", "branch", "headquarters"]:
        await create_record("locations", kind=kind)

    assert await list_public_values("/locations", "kind") == ["headquarters", "branch", "leisure"]


async def test_swapped_coordinates_are_refused(post_record):
    response = await post_record("locations", lat=-47.4, lng=-22.2)

    assert response.json()["fieldErrors"] == {"lat": "outside_brazil", "lng": "outside_brazil"}


async def test_location_links_to_its_first_published_space(create_record, list_public_values):
    location_id = (await create_record("locations"))["id"]
    await create_record(
        "tour-spaces",
        locationId=location_id,
        externalUrl="https://example.org/draft",
        isPublished=False,
    )
    await create_record("tour-spaces", locationId=location_id, position=2)

    assert await list_public_values("/locations", "tourUrl") == ["https://example.org/tour"]


async def test_deleting_a_location_keeps_its_spaces(editor, create_record, list_public_values):
    location_id = (await create_record("locations"))["id"]
    await create_record("tour-spaces", locationId=location_id)

    await editor.delete(f"/staff/locations/{location_id}")

    assert await list_public_values("/tour-spaces", "name") == ["Piscina"]


async def test_uploaded_panorama_opens_in_the_portal_viewer(
    editor, create_record, list_public_values, panorama
):
    space = await create_record("tour-spaces")

    await editor.put(
        f"/staff/tour-spaces/{space['id']}",
        json=space | {"panorama": panorama, "externalUrl": None},
    )

    assert await list_public_values("/tour-spaces", "tourUrl") == [
        f"/portal/tour/?space={space['id']}"
    ]


async def test_space_requires_exactly_one_source(post_record, panorama):
    responses = [
        await post_record("tour-spaces", externalUrl=None),
        await post_record("tour-spaces", panorama=panorama),
    ]

    assert [response.json()["fieldErrors"] for response in responses] == [
        {"externalUrl": "one_tour_source_required"}
    ] * 2


async def test_external_tour_requires_https(post_record):
    response = await post_record("tour-spaces", externalUrl="http://example.org/tour")

    assert response.json()["fieldErrors"] == {"externalUrl": "https_required"}
