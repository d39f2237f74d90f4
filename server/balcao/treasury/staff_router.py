from typing import Annotated

from fastapi import APIRouter, Query

from balcao.audit.models import AuditAction
from balcao.audit.service import record_audit
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import declare_errors
from balcao.spreadsheets.responses import XlsxResponse
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole
from balcao.treasury import dashboard, settings
from balcao.treasury.errors import UnionDetailsMissingError
from balcao.treasury.schemas import TreasuryDashboard, TreasurySettingsFields, TreasuryWorkload

router = APIRouter(
    prefix="/treasury", tags=["Treasury"], dependencies=[require_roles(StaffRole.TREASURY)]
)

MonthCount = Annotated[int, Query(alias="months", ge=1, le=120)]


@router.get("/settings")
async def get_treasury_settings(session: TransactionSession) -> TreasurySettingsFields:
    return TreasurySettingsFields.model_validate(await settings.get_treasury_settings(session))


@router.put("/settings", responses=declare_errors(UnionDetailsMissingError))
async def save_treasury_settings(
    fields: TreasurySettingsFields, session: TransactionSession, staff: CurrentStaff
) -> TreasurySettingsFields:
    saved_settings = await settings.save_treasury_settings(session, fields)
    record_audit(session, staff, "Alterou as configurações da tesouraria")
    return TreasurySettingsFields.model_validate(saved_settings)


@router.get("/workload")
async def get_treasury_workload(session: TransactionSession) -> TreasuryWorkload:
    return await dashboard.count_workload(session)


@router.get("/dashboard")
async def get_treasury_dashboard(
    session: TransactionSession, month_count: MonthCount = 12
) -> TreasuryDashboard:
    return await dashboard.build_dashboard(session, month_count)


@router.get("/exports/months", response_class=XlsxResponse)
async def export_month_totals(
    session: TransactionSession, staff: CurrentStaff, month_count: MonthCount = 12
) -> XlsxResponse:
    record_audit(session, staff, "Exportou as mensalidades por mês", action=AuditAction.EXPORT)
    workbook = await dashboard.export_month_totals(session, month_count)
    return XlsxResponse(workbook, "mensalidades-por-mes.xlsx")


@router.get("/exports/employers", response_class=XlsxResponse)
async def export_employer_arrears(session: TransactionSession, staff: CurrentStaff) -> XlsxResponse:
    """Export the arrears of every employer."""
    record_audit(session, staff, "Exportou o atraso por empresa", action=AuditAction.EXPORT)
    return XlsxResponse(await dashboard.export_employer_arrears(session), "atraso-por-empresa.xlsx")
