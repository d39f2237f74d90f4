"""Opens a CSV or XLSX file, finds its table and streams the rows as cleaned text."""

import unicodedata
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import IO, NamedTuple

from balcao.spreadsheets.archives import ZIP_SIGNATURE
from balcao.spreadsheets.csv_reader import list_csv_grids
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.grid import Grid
from balcao.spreadsheets.limits import MAX_COLUMN_COUNT, Limits
from balcao.spreadsheets.xlsx_reader import list_xlsx_grids

HEADER_SEARCH_ROW_COUNT = 50
UNSUPPORTED_FORMATS = {
    b"\xd0\xcf\x11\xe0": "uma planilha antiga (XLS) ou protegida por senha",
    b"%PDF": "um PDF",
    b"\x89PNG": "uma imagem",
    b"\xff\xd8\xff": "uma imagem",
    b"<": "uma página HTML ou XML",
}

HeaderPredicate = Callable[[str], bool]


class Row(NamedTuple):
    number: int
    """The row's number as a spreadsheet program shows it, starting at 1."""
    cells: list[str]


@dataclass(frozen=True)
class Table:
    grid: Grid
    header: Row
    skipped_sheet_names: list[str]
    """Other worksheets with recognized headers, whose rows are not read."""

    @property
    def estimated_row_count(self) -> int:
        return self.grid.estimated_row_count - self.header.number

    def read_rows(self) -> Iterator[Row]:
        """Yield the rows below the header, except blank ones and repeats of the header."""
        column_count = len(self.header.cells)
        for number, cells in islice(read_clean_rows(self.grid), self.header.number, None):
            if self.grid.sheet_name is not None:
                # Worksheet cells cannot shift, so text to the right of the table is only a note.
                del cells[column_count:]
            cells += [""] * (column_count - len(cells))
            if any(cells) and cells != self.header.cells:
                yield Row(number, cells)


class HeaderCandidate(NamedTuple):
    grid: Grid
    row: Row
    known_count: int
    text_count: int


@contextmanager
def open_table(path: Path, is_known_header: HeaderPredicate, limits: Limits) -> Iterator[Table]:
    """Open the file by its content, whatever its extension. Raises `SpreadsheetError`."""
    limits.check_file_size(path.stat().st_size)
    with path.open("rb") as file:
        yield find_table(list_grids(path, file, limits), is_known_header)


def list_grids(path: Path, file: IO[bytes], limits: Limits) -> list[Grid]:
    signature = file.read(8)
    if not signature:
        raise SpreadsheetError("O arquivo está vazio.")
    if signature.startswith(ZIP_SIGNATURE):
        return list_xlsx_grids(file, limits)
    for prefix, description in UNSUPPORTED_FORMATS.items():
        if signature.startswith(prefix):
            raise SpreadsheetError(
                f"O arquivo é {description}. Salve os dados como XLSX ou CSV, sem senha."
            )
    return list_csv_grids(path, limits)


def find_table(grids: list[Grid], is_known_header: HeaderPredicate) -> Table:
    """Take as header the first row with the most known column names, then the most text."""
    candidates = [
        score_header(grid, row, is_known_header) for grid in grids for row in read_top_rows(grid)
    ]
    best = max(candidates, key=lambda row: (row.known_count, row.text_count), default=None)
    if best is None or not (best.known_count or has_only_labels(best.row)):
        raise SpreadsheetError(
            "Não encontramos a linha com os nomes das colunas. "
            "Escreva-os acima dos dados, como na planilha modelo."
        )
    if len(best.row.cells) > MAX_COLUMN_COUNT:
        raise SpreadsheetError(f"O arquivo passa do limite de {MAX_COLUMN_COUNT} colunas.")
    skipped_sheet_names = {
        candidate.grid.sheet_name
        for candidate in candidates
        if candidate.grid.sheet_name and candidate.grid != best.grid and candidate.known_count > 1
    }
    return Table(best.grid, best.row, sorted(skipped_sheet_names))


def read_top_rows(grid: Grid) -> Iterator[Row]:
    # A wrong delimiter fails on quoted cells. With the right one, reading the table raises again.
    with suppress(SpreadsheetError):
        yield from islice(read_clean_rows(grid), HEADER_SEARCH_ROW_COUNT)


def score_header(grid: Grid, row: Row, is_known_header: HeaderPredicate) -> HeaderCandidate:
    labels = {cell for cell in row.cells[:MAX_COLUMN_COUNT] if cell[:1].isalpha()}
    return HeaderCandidate(grid, row, sum(map(is_known_header, labels)), len(labels))


def has_only_labels(row: Row) -> bool:
    filled_cells = [cell for cell in row.cells if cell]
    return len(filled_cells) > 1 and not any(cell[0].isdigit() for cell in filled_cells)


def read_clean_rows(grid: Grid) -> Iterator[Row]:
    for number, cells in enumerate(grid.read_rows(), start=1):
        clean = str.strip if is_plain_text("".join(cells)) else clean_cell
        yield Row(number, list(map(clean, cells)))


def is_plain_text(text: str) -> bool:
    """Whether `clean_cell` would only trim. One check per row is much faster than cleaning."""
    has_noise = "  " in text or '="' in text or not text.isprintable()
    return not has_noise and unicodedata.is_normalized("NFC", text)


def clean_cell(text: str) -> str:
    """Compose accents, collapse whitespace, and drop control characters and `="..."` wrappers."""
    text = " ".join(text.split())
    if not text.isprintable():
        text = "".join(filter(str.isprintable, text)).strip()
    if text.startswith('="') and text.endswith('"'):
        text = text[2:-1]
    return unicodedata.normalize("NFC", text)
