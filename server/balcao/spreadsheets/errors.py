"""Errors whose text is shown to the clerk as it is, and is therefore in Portuguese."""


class SpreadsheetError(Exception):
    """The file is refused as a whole."""


class CellError(ValueError):
    """One cell cannot be parsed, so its row is rejected."""


class MonthFirstDateError(CellError):
    """The cell is a valid date only when read as month/day/year."""
