from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import declare_errors
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.treasury.errors import UnionDetailsMissingError
from balcao.treasury.settings import check_beneficiary_details
from balcao.union.schemas import EditableUnionSettings
from balcao.union.service import get_union_settings

router = APIRouter(prefix="/union", tags=["Union"], dependencies=[require_roles()])


@router.get("")
async def get_editable_union_settings(session: TransactionSession) -> EditableUnionSettings:
    return EditableUnionSettings.model_validate(await get_union_settings(session))


@router.put("", status_code=204, responses=declare_errors(UnionDetailsMissingError))
async def update_union_settings(
    values: EditableUnionSettings, staff: CurrentStaff, session: TransactionSession
) -> None:
    union = await get_union_settings(session)
    union.assign_values(values.model_dump(exclude={"address"}))
    union.set_address(values.address)
    await check_beneficiary_details(session)
    record_audit(session, staff, "Alterou os dados do sindicato")
