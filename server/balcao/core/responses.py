from fastapi import Response


class AttachmentResponse(Response):
    """A file download. Also declare it as the route's `response_class`."""

    media_type = "application/octet-stream"

    def __init__(self, content: bytes, file_name: str, status_code: int = 200) -> None:
        headers = {
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        }
        super().__init__(content, status_code, headers)
