from dataclasses import dataclass

from balcao.spreadsheets.errors import SpreadsheetError

MEGABYTE = 1024 * 1024
MAX_COLUMN_COUNT = 200


@dataclass(frozen=True)
class Limits:
    max_file_size: int = 100 * MEGABYTE
    max_row_count: int = 500_000

    def check_file_size(self, file_size: int) -> None:
        if file_size > self.max_file_size:
            raise SpreadsheetError(
                f"O arquivo passa do limite de {self.max_file_size // MEGABYTE} MB. "
                "Divida-o em arquivos menores."
            )

    def check_row_count(self, row_count: int) -> None:
        if row_count > self.max_row_count:
            raise SpreadsheetError(
                f"O arquivo passa do limite de {format_count(self.max_row_count)} linhas. "
                "Exclua as linhas vazias do final ou divida-o em arquivos menores."
            )


def format_count(count: int) -> str:
    return f"{count:,}".replace(",", ".")
