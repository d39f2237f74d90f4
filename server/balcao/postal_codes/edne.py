"""Presents the Correios e-DNE Básico archive as a table of postal codes."""

import io
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path, PurePosixPath
from typing import NamedTuple
from zipfile import BadZipFile, ZipFile, ZipInfo

from balcao.spreadsheets.archives import check_archive_size
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.grid import Grid
from balcao.spreadsheets.limits import MEGABYTE, Limits
from balcao.spreadsheets.reader import Row, Table

HEADERS = ["CEP", "Logradouro", "Bairro", "Cidade", "UF"]
MAX_EXPANDED_SIZE = 2048 * MEGABYTE
MAX_LOOKUP_FILE_SIZE = 20 * MEGABYTE
MAX_LINE_LENGTH = 2_000
AVERAGE_LINE_LENGTH = 85
LOCALITY_FILE = "LOG_LOCALIDADE"
DISTRICT_FILE = "LOG_BAIRRO"
STREET_FILES = "LOG_LOGRADOURO_"
# Large customers and post offices have postal codes of their own, in files of one layout.
BUILDING_FILES = ("LOG_GRANDE_USUARIO", "LOG_UNID_OPER")


class Locality(NamedTuple):
    state: str
    name: str
    postal_code: str
    parent_id: str


def is_edne_archive(path: Path) -> bool:
    try:
        with ZipFile(path) as archive:
            return any(name.lower().endswith((".txt", ".zip")) for name in archive.namelist())
    except BadZipFile:
        return False


@contextmanager
def open_edne_table(path: Path, limits: Limits) -> Iterator[Table]:
    limits.check_file_size(path.stat().st_size)
    try:
        with ZipFile(path) as download:
            archive = open_inner_archive(download, limits)
            if not all(find_files(archive, name) for name in (LOCALITY_FILE, DISTRICT_FILE)):
                raise SpreadsheetError(
                    f"O ZIP não tem os arquivos {LOCALITY_FILE}.TXT e {DISTRICT_FILE}.TXT. "
                    "Envie o e-DNE Básico completo, como foi baixado dos Correios."
                )
            size = sum(entry.file_size for entry in find_files(archive, STREET_FILES))
            grid = Grid(partial(read_edne_rows, archive), size // AVERAGE_LINE_LENGTH)
            yield Table(grid, Row(1, HEADERS), skipped_sheet_names=[])
    # zipfile raises RuntimeError for an encrypted entry or an unknown compression method.
    except (BadZipFile, zlib.error, EOFError, RuntimeError) as error:
        raise SpreadsheetError("O arquivo ZIP está danificado. Baixe-o de novo.") from error


def open_inner_archive(download: ZipFile, limits: Limits) -> ZipFile:
    """The Correios download holds two archives: the full base and the month's changes."""
    check_archive_size(download, MAX_EXPANDED_SIZE)
    for entry in download.infolist():
        name = PurePosixPath(entry.filename.lower()).name
        if name.startswith("edne_basico") and name.endswith(".zip"):
            limits.check_file_size(entry.file_size)
            archive = ZipFile(io.BytesIO(download.read(entry)))
            check_archive_size(archive, MAX_EXPANDED_SIZE)
            return archive
    return download


def find_files(archive: ZipFile, prefix: str | tuple[str, ...]) -> list[ZipInfo]:
    return [
        entry
        for entry in archive.infolist()
        if PurePosixPath(entry.filename.upper()).name.startswith(prefix)
    ]


def read_records(
    archive: ZipFile, prefix: str | tuple[str, ...], field_count: int
) -> Iterator[list[str]]:
    """Yield the first `field_count` fields of each line of the files that start with `prefix`."""
    for entry in find_files(archive, prefix):
        if prefix in (LOCALITY_FILE, DISTRICT_FILE) and entry.file_size > MAX_LOOKUP_FILE_SIZE:
            raise SpreadsheetError(f"{entry.filename} é grande demais para um arquivo do e-DNE.")
        with io.TextIOWrapper(archive.open(entry), encoding="latin-1") as file:
            for number, line in enumerate(iter(partial(file.readline, MAX_LINE_LENGTH), ""), 1):
                fields = line.rstrip("\n").split("@")
                if len(fields) >= field_count:
                    yield fields[:field_count]
                elif line.strip():
                    raise SpreadsheetError(
                        f"A linha {number} de {entry.filename} não segue o formato do e-DNE."
                    )


def read_edne_rows(archive: ZipFile) -> Iterator[list[str]]:
    localities = {
        locality_id: Locality(state, name, code, parent_id)
        for locality_id, state, name, code, _, _, parent_id in read_records(
            archive, LOCALITY_FILE, 7
        )
    }
    # A village or district is addressed by the name of its municipality.
    cities = {
        locality_id: localities.get(locality.parent_id, locality).name
        for locality_id, locality in localities.items()
    }
    districts = {fields[0]: fields[3] for fields in read_records(archive, DISTRICT_FILE, 4)}

    yield HEADERS
    for fields in read_records(archive, STREET_FILES, 10):
        _, state, city_id, district_id, _, name, _, code, street_type, uses_type = fields
        street = name if uses_type == "N" else f"{street_type} {name}"
        yield [code, street, districts.get(district_id, ""), cities.get(city_id, ""), state]
    for fields in read_records(archive, BUILDING_FILES, 8):
        _, state, city_id, district_id, _, _, address, code = fields
        street = address.partition(",")[0]
        yield [code, street, districts.get(district_id, ""), cities.get(city_id, ""), state]
    for locality_id, locality in localities.items():
        if locality.postal_code:
            district = locality.name if locality.parent_id else ""
            yield [locality.postal_code, "", district, cities[locality_id], locality.state]
