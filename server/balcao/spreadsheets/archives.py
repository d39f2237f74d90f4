"""Checks on ZIP archives, made before any entry is decompressed."""

from zipfile import ZipFile

from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.limits import MEGABYTE

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_ENTRY_COUNT = 2_000
# Worksheets and address files compress 5 to 30 times; a zip bomb, about 1,000 times.
MAX_COMPRESSION_RATIO = 100
EXPANSION_MESSAGE = (
    "O conteúdo do arquivo é grande demais depois de descompactado. "
    "Copie só os dados para uma planilha nova ou salve como CSV."
)


def check_archive_size(archive: ZipFile, max_expanded_size: int) -> None:
    """Refuse a zip bomb. `zipfile` never reads past the sizes that are checked here."""
    entries = archive.infolist()
    expanded_size = sum(entry.file_size for entry in entries)
    compressed_size = sum(entry.compress_size for entry in entries)
    size_limit = min(max_expanded_size, MEGABYTE + compressed_size * MAX_COMPRESSION_RATIO)
    if len(entries) > MAX_ENTRY_COUNT or expanded_size > size_limit:
        raise SpreadsheetError(EXPANSION_MESSAGE)
