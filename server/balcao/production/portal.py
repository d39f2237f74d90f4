from pathlib import Path

from fastapi import FastAPI
from starlette.responses import RedirectResponse, Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",  # The card check's QR decoder is WebAssembly.
        "style-src 'self' 'unsafe-inline'",  # Material UI and pannellum write inline styles.
        "img-src 'self' data: blob:",
        "font-src 'self' data:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'self'",
    ]
)


class PortalFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        # Vite puts a content hash in the name of every file under assets/.
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if path.startswith("assets/") else "no-cache"
        )
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        return response


async def redirect_to_portal() -> RedirectResponse:
    return RedirectResponse("/portal/")


def mount_portal(app: FastAPI, portal_directory: Path) -> None:
    app.mount("/portal", PortalFiles(directory=portal_directory, html=True))
    app.add_api_route("/", redirect_to_portal, include_in_schema=False)
