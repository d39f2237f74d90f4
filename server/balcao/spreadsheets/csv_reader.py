import csv
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import charset_normalizer

from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.grid import Grid
from balcao.spreadsheets.limits import Limits

DELIMITERS = ";,\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def list_csv_grids(path: Path, limits: Limits) -> list[Grid]:
    """Return one grid per delimiter; header detection picks the one that fits."""
    content = path.read_bytes()
    line_count = max(content.count(b"\n"), content.count(b"\r"))
    limits.check_row_count(line_count - 1)
    encoding = detect_encoding(content)
    return [
        Grid(partial(read_csv_rows, path, encoding, delimiter), line_count)
        for delimiter in DELIMITERS
    ]


def detect_encoding(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0)
    if not matches:
        raise SpreadsheetError(
            "Não foi possível ler o texto do arquivo. Salve-o como XLSX ou como CSV UTF-8."
        )
    # Not best(), which can rank cp1252 above valid UTF-8 in a file of a few rows.
    return min(matches, key=lambda match: "utf_8" not in match.could_be_from_charset).encoding


def read_csv_rows(path: Path, encoding: str, delimiter: str) -> Iterator[list[str]]:
    with path.open(encoding=encoding, newline="") as file:
        if file.read(1) != "\ufeff":
            file.seek(0)
        # Without strict, an unclosed quote would merge all following rows into one cell.
        reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
        row_count = 0
        try:
            for cells in reader:
                row_count += 1
                yield cells
        except csv.Error as error:
            raise SpreadsheetError(
                f"A linha {row_count + 1} tem aspas fora do lugar ou um texto longo demais. "
                "Corrija a linha ou salve o arquivo como XLSX."
            ) from error
