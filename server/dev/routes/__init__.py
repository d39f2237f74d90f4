"""Routes that exist only in development: end-to-end tests create their data through them."""

from fastapi import APIRouter, Depends

from balcao.routers import apply_request_zone
from dev.routes import clinic, fees, mail, members

router = APIRouter(prefix="/dev", dependencies=[Depends(apply_request_zone)])
router.include_router(clinic.router)
router.include_router(fees.router)
router.include_router(mail.router)
router.include_router(members.router)
