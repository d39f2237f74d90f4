from collections.abc import Iterable

from balcao.imports.rows import ImportRow, RowOutcome
from balcao.imports.schemas import ImportSampleRow
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.limits import format_count
from balcao.spreadsheets.writer import CellValue, write_xlsx

SAMPLE_ROWS_PER_OUTCOME = 50
MAX_SUMMARY_LENGTH = 160
MAX_REJECTED_ROW_COUNT = 100_000
OUTCOME_LABELS = {
    RowOutcome.CREATED: "novos",
    RowOutcome.UPDATED: "atualizados",
    RowOutcome.UNCHANGED: "sem mudança",
    RowOutcome.REVIEW: "para conferir",
    RowOutcome.REJECTED: "recusados",
}


class ImportReport:
    """Counts outcomes, and keeps the first rows of each outcome and every rejected row."""

    def __init__(self, headers: list[str], summary_indexes: list[int]) -> None:
        self.headers = headers
        self.summary_indexes = summary_indexes
        self.counts = dict.fromkeys(RowOutcome, 0)
        self.sample_rows: list[ImportSampleRow] = []
        self.rejected_rows: list[ImportRow] = []

    @property
    def row_count(self) -> int:
        return sum(self.counts.values())

    def add_rows(self, rows: Iterable[ImportRow]) -> None:
        for row in rows:
            self.counts[row.outcome] += 1
            if self.counts[row.outcome] <= SAMPLE_ROWS_PER_OUTCOME:
                self.sample_rows.append(self.build_sample_row(row))
            if row.outcome is RowOutcome.REJECTED:
                row.values.clear()
                self.rejected_rows.append(row)
        if len(self.rejected_rows) > MAX_REJECTED_ROW_COUNT:
            first_row = self.rejected_rows[0]
            raise SpreadsheetError(
                f"Mais de {format_count(MAX_REJECTED_ROW_COUNT)} linhas foram recusadas; "
                f"confira as colunas. Linha {first_row.number}: {first_row.detail}"
            )

    def build_sample_row(self, row: ImportRow) -> ImportSampleRow:
        summary = " · ".join(filter(None, (row.cells[index] for index in self.summary_indexes)))
        return ImportSampleRow(
            row_number=row.number,
            outcome=row.outcome,
            summary=summary[:MAX_SUMMARY_LENGTH],
            detail=row.detail,
        )

    def write_rejected_rows(self) -> bytes:
        """Return a workbook with the file's own columns, which can be corrected and imported."""
        rows: Iterable[list[CellValue]] = (
            [row.number, row.detail, *row.cells] for row in self.rejected_rows
        )
        return write_xlsx("Linhas recusadas", ["Linha", "Motivo", *self.headers], rows)

    def describe_commit(self, title: str) -> str:
        """Return the audit log's sentence."""
        counts = ", ".join(
            f"{OUTCOME_LABELS[outcome]}: {format_count(count)}"
            for outcome, count in self.counts.items()
            if count
        )
        return f"Importou “{title}” ({counts})"
