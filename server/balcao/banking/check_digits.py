from itertools import cycle

from balcao.brazil.identifiers import compute_check_digit


def compute_modulo_10(digits: str) -> str:
    weighted_digits = zip(reversed(digits), cycle((2, 1)))
    total = sum(sum(divmod(int(digit) * weight, 10)) for digit, weight in weighted_digits)
    return str(-total % 10)


def compute_modulo_11(digits: str) -> str:
    return compute_check_digit(digits, max_weight=9)


def compute_general_digit(digits: str) -> str:
    """Return the check digit of a bank slip's other 43 barcode digits, which is never 0."""
    return compute_modulo_11(digits).replace("0", "1")
