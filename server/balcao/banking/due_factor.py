"""The barcode's due date: a day count that wraps from 9999 to 1000 (last on 2025-02-22)."""

from datetime import date, timedelta

BASE_DATE = date(1997, 10, 7)
FIRST_FACTOR = 1000
CYCLE_DAYS = 9000


def encode_due_factor(due_date: date) -> int:
    return ((due_date - BASE_DATE).days - FIRST_FACTOR) % CYCLE_DAYS + FIRST_FACTOR


def decode_due_factor(factor: int, reference_date: date) -> date | None:
    """Return the date with `factor` nearest to `reference_date`, or None for an undated slip."""
    if factor < FIRST_FACTOR:
        return None
    half_cycle = CYCLE_DAYS // 2
    offset = (factor - encode_due_factor(reference_date) + half_cycle) % CYCLE_DAYS - half_cycle
    return reference_date + timedelta(days=offset)
