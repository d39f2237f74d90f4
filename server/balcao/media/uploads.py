import asyncio
from io import BytesIO

from fastapi import UploadFile
from pypdf import PdfReader

from balcao.core.errors import PayloadTooLargeError
from balcao.media.errors import InvalidPdfError

MAX_PHONE_PHOTO_BYTES = 300 * 1024
MAX_PDF_BYTES = 10 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 120


def get_file_name(upload: UploadFile) -> str:
    """Return the client's file name, printable and shortened at the start, for display."""
    return "".join(filter(str.isprintable, upload.filename or ""))[-MAX_FILE_NAME_LENGTH:]


async def read_upload(upload: UploadFile, max_bytes: int) -> bytes:
    content = await upload.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise PayloadTooLargeError(f"The file exceeds {max_bytes} bytes.")
    return content


def check_pdf(content: bytes) -> None:
    try:
        page_count = len(PdfReader(BytesIO(content)).pages)
    except Exception as error:  # pypdf raises built-in exceptions too on malformed input.
        raise InvalidPdfError from error
    if page_count == 0:
        raise InvalidPdfError


async def read_pdf_upload(upload: UploadFile) -> bytes:
    content = await read_upload(upload, MAX_PDF_BYTES)
    await asyncio.to_thread(check_pdf, content)
    return content
