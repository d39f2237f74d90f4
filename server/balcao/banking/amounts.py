from decimal import Decimal

ZERO = Decimal("0.00")
# The barcode has ten digits for the cents.
MAX_AMOUNT = Decimal("99999999.99")


def to_cents(amount: Decimal) -> int:
    cents = amount.scaleb(2)
    if cents != cents.to_integral_value():
        raise ValueError(f"amount {amount} has a fraction of a cent")
    return int(cents)


def from_cents(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def format_amount(amount: Decimal) -> str:
    """Return the Brazilian notation without a currency symbol: 1.234,50."""
    return f"{amount:,.2f}".translate(str.maketrans(",.", ".,"))
