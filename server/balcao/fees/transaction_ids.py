"""The Pix transaction id, which leads a receipt back to its fee."""

import re
from datetime import date

TRANSACTION_ID = re.compile(
    r"MENS(?P<year>[12][0-9]{3})(?P<month>0[1-9]|1[0-2])(?P<number>[0-9]{11})"
)


def build_transaction_id(reference_month: date, fee_number: int) -> str:
    return f"MENS{reference_month:%Y%m}{fee_number:011d}"


def parse_transaction_id(transaction_id: str) -> tuple[date, int] | None:
    """Return the fee's reference month and number, or None for an id that is not a fee's."""
    match = TRANSACTION_ID.fullmatch(transaction_id)
    if match is None:
        return None
    return date(int(match["year"]), int(match["month"]), 1), int(match["number"])
