from tests.support.treasury import fee, fixed_day, remittance, treasury

__all__ = ["fee", "fixed_day", "remittance", "treasury"]
