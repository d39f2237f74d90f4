"""The demo: a fictional union in a fictional city, dated relative to the day of seeding."""

import random

from sqlalchemy import exists, select

from balcao.core.runtime import Runtime, open_transaction
from balcao.staff.models import StaffAccount
from dev.seed.applications import seed_applications, seed_deletion_request
from dev.seed.clinic import seed_clinic
from dev.seed.content import seed_content
from dev.seed.declarations import seed_declarations
from dev.seed.demo import Demo
from dev.seed.fees import seed_fees
from dev.seed.members import seed_members
from dev.seed.notifications import seed_notices
from dev.seed.partners import seed_partner_keys
from dev.seed.postal_codes import seed_postal_codes
from dev.seed.union import seed_staff, seed_union

SEED_STEPS = [
    seed_union,
    seed_staff,
    seed_members,
    seed_partner_keys,
    seed_content,
    seed_postal_codes,
    seed_clinic,
    seed_declarations,
    seed_notices,
    seed_fees,
    seed_applications,
    seed_deletion_request,
]


async def seed_demo_once(runtime: Runtime) -> None:
    async with open_transaction(runtime) as session:
        if await session.scalar(select(exists(StaffAccount))):
            return
        demo = Demo(runtime, session, random.Random(1))
        for seed_step in SEED_STEPS:
            await seed_step(demo)
            await session.flush()
