from collections.abc import Callable, Iterator
from dataclasses import dataclass


@dataclass(frozen=True)
class Grid:
    """One candidate reading of a file: a worksheet, or a CSV file split on one delimiter."""

    read_rows: Callable[[], Iterator[list[str]]]
    estimated_row_count: int
    sheet_name: str | None = None
