from datetime import timedelta

from balcao.core.clock import get_now
from balcao.partners.keys import add_partner_key
from dev.seed.demo import Demo

PARTNER_NAMES = ["Farmácia Bem-Estar", "Ótica Bela Vista", "Academia Movimento"]


async def seed_partner_keys(demo: Demo) -> None:
    for index, name in enumerate(PARTNER_NAMES, start=1):
        partner_key = add_partner_key(demo.session, demo.runtime.settings, name)
        partner_key.created_at = get_now() - timedelta(days=40 * index)
        partner_key.last_used_at = get_now() - timedelta(hours=23 * index)
