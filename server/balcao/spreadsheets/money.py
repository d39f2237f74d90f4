import re
from decimal import Decimal

from balcao.banking.amounts import MAX_AMOUNT
from balcao.spreadsheets.errors import CellError

CENT = Decimal("0.01")
AMOUNT_PATTERNS = (
    re.compile(r"(?P<units>\d+)(?:[.,](?P<cents>\d\d?)0*)?"),
    re.compile(r"(?P<units>\d{1,3}(?:\.\d{3})+)(?:,(?P<cents>\d\d?)0*)?"),
    re.compile(r"(?P<units>\d{1,3}(?:,\d{3})+)(?:\.(?P<cents>\d\d?)0*)?"),
    re.compile(r"(?P<units>\d{1,3}(?: \d{3})+)(?:[.,](?P<cents>\d\d?)0*)?"),
)
# One separator before three digits marks thousands in one locale and decimals in another.
AMBIGUOUS_AMOUNT = re.compile(r"\d{1,3}[.,]\d{3}")


def parse_money(text: str) -> Decimal:
    """Parse a non-negative amount such as `R$ 1.234,50`, `38,5` or `38.50`."""
    number = text.upper().removeprefix("R$").strip()
    if AMBIGUOUS_AMOUNT.fullmatch(number):
        raise CellError("pode ser milhar ou centavos; escreva com os centavos, como 1.234,00")
    if re.match(r"[-−(].*\d", number):
        raise CellError("é negativo")
    for pattern in AMOUNT_PATTERNS:
        if match := pattern.fullmatch(number):
            units = re.sub(r"\D", "", match["units"])
            amount = Decimal(f"{units}.{match['cents'] or 0}")
            if amount > MAX_AMOUNT:
                raise CellError("é um valor alto demais")
            return amount.quantize(CENT)
    raise CellError("não é um valor em reais e centavos, como 38,50")
