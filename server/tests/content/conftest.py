import pytest

from balcao.staff.models import StaffRole
from tests.support.images import create_image_bytes


@pytest.fixture
async def editor(create_staff_client):
    return await create_staff_client(StaffRole.COMMUNICATIONS)


@pytest.fixture
async def category_ids(editor):
    response = await editor.get("/staff/categories")
    return {category["name"]: category["id"] for category in response.json()["items"]}


@pytest.fixture
def post_file(editor):
    def post(purpose, content):
        files = {"file": ("foto.jpg", content, "image/jpeg")}
        return editor.post("/staff/content-files", params={"purpose": purpose}, files=files)

    return post


@pytest.fixture
def upload_file(post_file):
    async def upload(purpose="picture", content=None):
        response = await post_file(purpose, content or create_image_bytes())
        return response.raise_for_status().json()

    return upload


@pytest.fixture
def valid_bodies(category_ids):
    """A minimal valid request body for each staff resource."""
    address = {
        "postalCode": "13990-000",
        "street": "Rua do Comércio",
        "number": "450",
        "district": "Centro",
        "city": "Vale Sereno",
        "state": "SP",
    }
    return {
        "news": {
            "categoryId": category_ids["Comunicados"],
            "title": "Aviso",
            "status": "published",
        },
        "benefits": {
            "categoryId": category_ids["Saúde"],
            "partnerName": "Drogaria",
            "discount": "10%",
            "description": "Em genéricos.",
            "isPublished": True,
        },
        "categories": {"kind": "news", "name": "Jurídico", "position": 10},
        "locations": {
            "name": "Sede",
            "kind": "headquarters",
            "address": address,
            "lat": -22.2,
            "lng": -47.4,
            "phone": "1935550100",
            "hours": "Das 8h às 18h",
            "isPublished": True,
        },
        "tour-spaces": {
            "name": "Piscina",
            "externalUrl": "https://example.org/tour",
            "position": 1,
            "isPublished": True,
        },
        "leaders": {"name": "Tereza", "role": "Presidente", "position": 1},
    }


@pytest.fixture
def post_record(editor, valid_bodies):
    def post(resource, **values):
        return editor.post(f"/staff/{resource}", json=valid_bodies[resource] | values)

    return post


@pytest.fixture
def create_record(post_record):
    async def create(resource, **values):
        return (await post_record(resource, **values)).raise_for_status().json()

    return create


@pytest.fixture
def list_public_values(client):
    async def list_values(path, field, **params):
        response = await client.get(path, params=params)
        return [item[field] for item in response.raise_for_status().json()["items"]]

    return list_values
