from fastapi import Response

from balcao.spreadsheets.writer import XLSX_MEDIA_TYPE


class XlsxResponse(Response):
    """A workbook download. Also declare it as the route's `response_class`."""

    media_type = XLSX_MEDIA_TYPE

    def __init__(self, workbook: bytes, file_name: str, status_code: int = 200) -> None:
        headers = {
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        }
        super().__init__(workbook, status_code, headers)
