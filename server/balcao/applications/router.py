from datetime import timedelta

from fastapi import APIRouter

from balcao.applications import errors
from balcao.applications.agreements import get_current_agreement
from balcao.applications.models import MembershipApplication
from balcao.applications.schemas import AgreementDetail, ApplicationInput, ApplicationReceipt
from balcao.applications.submission import submit_application
from balcao.core.dependencies import ClientAddress, ReadSession, TransactionSession
from balcao.core.errors import declare_errors
from balcao.idempotency.dependencies import Idempotency
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.rate_limits.errors import RateLimitedError
from balcao.rate_limits.service import RateLimit, enforce_rate_limit

# Counts every valid form: a limit on members' CPFs alone would itself reveal them.
APPLICATIONS_PER_ADDRESS = RateLimit("application", max_attempts=20, window=timedelta(hours=1))

router = APIRouter(tags=["Applications"])


@router.get("/agreement", dependencies=[PUBLIC_READ])
async def get_agreement(session: ReadSession) -> AgreementDetail:
    return AgreementDetail.model_validate(await get_current_agreement(session))


@router.post(
    "/applications",
    status_code=201,
    responses=declare_errors(
        errors.AlreadyMemberError,
        errors.ApplicationPendingError,
        errors.AgreementOutdatedError,
        RateLimitedError,
    ),
)
async def create_application(
    values: ApplicationInput,
    session: TransactionSession,
    client_address: ClientAddress,
    idempotency: Idempotency,
) -> ApplicationReceipt:
    await enforce_rate_limit(session, APPLICATIONS_PER_ADDRESS, client_address)
    application = await idempotency.create_once(
        MembershipApplication, None, lambda: submit_application(session, values, client_address)
    )
    return ApplicationReceipt.model_validate(application)
