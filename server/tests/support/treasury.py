"""Drives the treasury's routes, and plays the bank. The tests' day is 2027-01-20."""

from dataclasses import replace
from datetime import UTC, date, datetime

import pytest
import time_machine

from balcao.core.clock import get_union_today
from balcao.jobs.registry import JOB_KINDS_BY_NAME
from balcao.jobs.runner import run_next_job
from balcao.staff.models import StaffRole
from dev.bank import BankAction, answer_remittance, write_return_file
from dev.fee_factories import configure_treasury, create_fee
from tests.support.imports import ImportDriver

NOW = datetime(2027, 1, 20, 15, tzinfo=UTC)


class TreasuryDriver:
    def __init__(self, client, runtime):
        self.client = client
        self.runtime = runtime
        self.imports = ImportDriver(client, runtime)

    async def get(self, path, **parameters):
        response = await self.client.get(f"/staff{path}", params=parameters)
        assert response.status_code == 200, response.text
        return response.json()

    async def list_items(self, path, **parameters):
        return (await self.get(path, **parameters))["items"]

    async def post(self, path, **body):
        return await self.client.post(f"/staff{path}", json=body)

    async def finish_job(self, response):
        assert response.status_code == 202, response.text
        while await run_next_job(self.runtime, JOB_KINDS_BY_NAME):
            pass
        return await self.get(f"/jobs/{response.json()['id']}")

    async def bill_month(self, month="2027-01"):
        return await self.finish_job(await self.post("/billing/runs", referenceMonth=month))

    async def export_remittance(self):
        """Return the content of the exported file."""
        job = await self.finish_job(await self.post("/remittances"))
        (remittance_id,) = job["result"]["remittanceIds"]
        return (await self.client.get(f"/staff/remittances/{remittance_id}/file")).content

    async def import_return(self, content):
        files = {"file": ("retorno.ret", content)}
        return await self.finish_job(await self.client.post("/staff/return-imports", files=files))

    async def answer(self, remittance, action=BankAction.PAY, **event_values):
        return await self.import_return(build_return(remittance, action, [event_values]))

    async def pay_at_counter(self, fee_id, amount="38.00", **body):
        paid_at = get_union_today().isoformat()
        return await self.post(
            "/payments", feeId=str(fee_id), amount=amount, paidAt=paid_at, **body
        )

    async def list_entries(self, fee_id):
        """Return each entry's kind and amount, the oldest first."""
        entries = (await self.get(f"/fees/{fee_id}"))["entries"]
        return [(entry["kind"], entry["amount"]) for entry in reversed(entries)]

    async def get_fee_status(self, fee_id):
        return (await self.get(f"/fees/{fee_id}"))["status"]

    async def list_slip_statuses(self, fee_id):
        return [slip["status"] for slip in reversed((await self.get(f"/fees/{fee_id}"))["slips"])]

    async def list_review_reasons(self):
        return sorted(payment["reviewReason"] for payment in await self.list_items("/payments"))


def build_return(remittance, action=BankAction.PAY, variations=({},), **file_values):
    """Answer `remittance`, repeating each event with each of `variations` applied."""
    file = answer_remittance(remittance, action, get_union_today())
    events = [replace(event, **values) for event in file.events for values in variations]
    return write_return_file(replace(file, events=events, **file_values))


@pytest.fixture(autouse=True)
def fixed_day():
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
async def treasury(fixed_day, session, runtime, create_staff_client):
    await configure_treasury(session)
    return TreasuryDriver(await create_staff_client(StaffRole.TREASURY), runtime)


@pytest.fixture
async def fee(treasury, session, member):
    """The member's fee of R$ 38,00 for 2027-01, due on 2027-02-15, with a pending slip."""
    due_date = date(2027, 2, 15)
    return await create_fee(session, member, slip_state="preparing", due_date=due_date)


@pytest.fixture
async def remittance(treasury, fee):
    """The content of the remittance with the slip of `fee`."""
    return await treasury.export_remittance()
