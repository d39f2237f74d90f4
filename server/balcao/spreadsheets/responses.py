from balcao.core.responses import AttachmentResponse
from balcao.spreadsheets.writer import XLSX_MEDIA_TYPE


class XlsxResponse(AttachmentResponse):
    media_type = XLSX_MEDIA_TYPE
