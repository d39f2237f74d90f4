import json
import random
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.runtime import Runtime
from balcao.dependents.models import Dependent
from balcao.members.models import Member
from balcao.staff.models import StaffAccount, StaffRole

DEMO_ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "demo-accounts.json"


def read_demo_accounts() -> Any:
    return json.loads(DEMO_ACCOUNTS_PATH.read_text(encoding="utf-8"))


@dataclass
class Demo:
    """The seed's transaction, and the records that earlier steps created for later ones."""

    runtime: Runtime
    session: AsyncSession
    random: random.Random
    staff: dict[StaffRole, StaffAccount] = field(default_factory=dict)
    members_by_scenario: dict[str, Member] = field(default_factory=dict)
    other_members: list[Member] = field(default_factory=list)
    dependents_by_first_name: dict[str, Dependent] = field(default_factory=dict)
