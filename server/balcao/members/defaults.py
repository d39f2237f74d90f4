from datetime import date, timedelta

from balcao.core.clock import get_union_today

CARD_VALIDITY = timedelta(days=365)


def get_default_card_expiry() -> date:
    return get_union_today() + CARD_VALIDITY
