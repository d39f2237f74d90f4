import pytest
from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient

from balcao.production.portal import mount_portal


@pytest.fixture
def portal_client(tmp_path):
    for name in ("index.html", "validar/index.html", "assets/index-a1b2c3.js"):
        (tmp_path / name).parent.mkdir(exist_ok=True)
        (tmp_path / name).write_text(name)
    app = FastAPI()
    mount_portal(app, tmp_path)
    transport = ASGITransport(app)
    return AsyncClient(transport=transport, base_url="http://localhost", follow_redirects=True)


@pytest.mark.parametrize(
    ("path", "file_name"), [("/", "index.html"), ("/portal/validar", "validar/index.html")]
)
async def test_path_leads_to_its_page(portal_client, path, file_name):
    assert (await portal_client.get(path)).text == file_name


async def test_page_is_revalidated(portal_client):
    assert (await portal_client.get("/portal/")).headers["cache-control"] == "no-cache"


async def test_hashed_asset_is_cached_for_a_year(portal_client):
    response = await portal_client.get("/portal/assets/index-a1b2c3.js")

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_page_runs_only_its_own_scripts(portal_client):
    policy = (await portal_client.get("/portal/")).headers["content-security-policy"]

    assert "script-src 'self' 'wasm-unsafe-eval';" in policy
